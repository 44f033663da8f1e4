import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { getModelFileName } from '@glowstep/core/pose/model';
import { runExpo } from '../../../scripts/expoCli';
import { PROJECT_DIRECTORY } from '../../production/buildProductionApp';
import { TEST_LOGINS } from '../../testLogins';
import type { Platform } from './platforms';

const CLIENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'client');
const OUTPUT_DIRECTORY = path.join(CLIENT_DIRECTORY, '.cache/phones');

/** Hermes ships no compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Source paths are relative to the repository's root. */
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|scripts|server)\/|^\/client\/.*\.(web|test)\.tsx?$|\/node_modules\/(@litertjs|react-native-web)\//;

interface ExportedFiles {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readExportedFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

async function exportBundle(platform: Platform): Promise<ExportedFiles> {
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  await runExpo(CLIENT_DIRECTORY, args, { stdio: ['ignore', 'ignore', 'inherit'] });
  const metadata = JSON.parse(readExportedFile('metadata.json').toString()) as {
    fileMetadata: Record<Platform, ExportedFiles>;
  };
  return metadata.fileMetadata[platform];
}

function readSourceMap(bundle: string): { sources: string[]; sourcesContent: string[] } {
  return JSON.parse(readExportedFile(`${bundle}.map`).toString());
}

function assertProductionSources({ bundle }: ExportedFiles): void {
  const { sources } = readSourceMap(bundle);
  assert.ok(sources.includes('/client/index.ts'), `The source map of ${bundle} lacks /client/index.ts.`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.equal(forbiddenSources.length, 0, `${bundle} contains ${forbiddenSources.join(', ')}.`);
}

/** Without its compiled styles the app still bundles, and every class name is ignored. */
function assertCompiledStyles({ bundle }: ExportedFiles): void {
  const hasRule = readSourceMap(bundle).sourcesContent.some((content) => content.includes('"bg-page":'));
  assert.ok(hasRule, `${bundle} lacks NativeWind's rule for bg-page.`);
}

function assertNoTestLogins({ bundle }: ExportedFiles): void {
  const code = readExportedFile(bundle);
  for (const { email } of Object.values(TEST_LOGINS))
    assert.ok(!code.includes(email), `${bundle} contains the test login ${email}.`);
}

function assertBundledModels({ bundle, assets }: ExportedFiles): void {
  const models = assets.filter(({ ext }) => ext === 'tflite').map((asset) => readExportedFile(asset.path));
  const fileNames = [getModelFileName('full'), getModelFileName('lite')];
  assert.equal(models.length, fileNames.length, `${bundle} has ${models.length} models.`);
  for (const fileName of fileNames) {
    const expectedModel = readFileSync(path.join(CLIENT_DIRECTORY, 'assets/models', fileName));
    assert.ok(
      models.some((model) => model.equals(expectedModel)),
      `${bundle} lacks the model ${fileName}.`,
    );
  }
}

/** Exports the production entry for `platform`, and asserts what the bundle contains. */
export async function checkBundle(platform: Platform): Promise<void> {
  console.log(`Exporting the ${platform} bundle. The first export takes a few minutes.`);
  const files = await exportBundle(platform);
  assert.equal(path.extname(files.bundle), HAS_HERMES_COMPILER ? '.hbc' : '.js');
  assertProductionSources(files);
  assertCompiledStyles(files);
  assertNoTestLogins(files);
  assertBundledModels(files);
  rmSync(OUTPUT_DIRECTORY, { recursive: true });
  console.log(`Passed: ${platform} bundle, as ${HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript'}`);
}
