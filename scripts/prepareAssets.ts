import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { getModelFileName, INPUT_WIDTHS, type ModelVariant } from '@glowstep/core/pose/model';
import { prunePoseModel } from './models/prunePoseModel';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const STAGING_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/assets');
const BROWSER_DIRECTORY = path.join(ROOT_DIRECTORY, 'client/public/runtime');
const PHONE_MODEL_DIRECTORY = path.join(ROOT_DIRECTORY, 'client/assets/models');
const SERVER_MODEL_DIRECTORY = path.join(ROOT_DIRECTORY, 'server/assets/models');

/** LiteRT picks one of these by the browser's support for relaxed SIMD and threads. */
const LITERT_BUILDS = [
  'litert_wasm_internal',
  'litert_wasm_threaded_internal',
  'litert_wasm_compat_internal',
];

function readPackageFile(specifier: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(specifier));
}

/** Leaves a current file untouched, and replaces any other atomically, so that runs may overlap. */
function writeAsset(directory: string, fileName: string, content: Uint8Array): void {
  const filePath = path.join(directory, fileName);
  if (existsSync(filePath) && readFileSync(filePath).equals(content)) return;
  const stagingPath = path.join(STAGING_DIRECTORY, randomUUID());
  mkdirSync(STAGING_DIRECTORY, { recursive: true });
  mkdirSync(directory, { recursive: true });
  writeFileSync(stagingPath, content);
  renameSync(stagingPath, filePath);
}

function writeModel(variant: ModelVariant, directories: string[]): void {
  const publishedModel = readPackageFile(`@mediapipe/pose/pose_landmark_${variant}.tflite`);
  const model = prunePoseModel(publishedModel, INPUT_WIDTHS[variant]);
  for (const directory of directories) writeAsset(directory, getModelFileName(variant), model);
}

function copyForBrowsers(specifier: string): void {
  writeAsset(BROWSER_DIRECTORY, path.basename(specifier), readPackageFile(specifier));
}

writeModel('lite', [BROWSER_DIRECTORY, PHONE_MODEL_DIRECTORY]);
writeModel('full', [BROWSER_DIRECTORY, PHONE_MODEL_DIRECTORY]);
writeModel('heavy', [SERVER_MODEL_DIRECTORY]);
copyForBrowsers('canvaskit-wasm/bin/full/canvaskit.wasm');
for (const build of LITERT_BUILDS) {
  copyForBrowsers(`@litertjs/core/wasm/${build}.js`);
  copyForBrowsers(`@litertjs/core/wasm/${build}.wasm`);
}
