import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { PROJECT_DIRECTORY } from '../dev/production/buildProductionApp';
import { LOCAL_STORE_NAME } from '../dev/stores/localStoreContract';
import { getSourceMapDirectory } from '../scripts/sourceMaps';
import { generateEmail } from './support/accounts';
import {
  chooseSpeed,
  FIRST_CHAPTER,
  readProgress,
  readSessions,
  RUN_TIMEOUT,
  startWatching,
} from './support/practice';
import { expect, test } from './support/production';

/** The distinct top-level directories of `filePaths`, which are relative to the project. */
function listTopDirectories(filePaths: string[]): string[] {
  return [...new Set(filePaths.map((filePath) => filePath.split('/')[0]))].sort();
}

test('production build: a learner signs in by real SMTP and plays a chapter, cross-origin isolated', async ({
  page,
  production,
}) => {
  const origins = new Set<string>();
  const policyViolations: string[] = [];
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) policyViolations.push(message.text());
  });
  const email = generateEmail();

  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(production.smtp.readSignInCode(email));
  await page.getByRole('radio', { name: 'Some experience' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('checkbox', { name: 'Afro' }).click();
  await page.getByRole('button', { name: 'Start dancing' }).click();
  await expect(page.getByRole('heading', { name: 'New this week' })).toBeVisible();
  await startWatching(page);
  await chooseSpeed(page, 1);

  const [user] = await production.query('SELECT id FROM users WHERE email = $1', [email]);
  await expect.poll(() => readProgress(production, user), RUN_TIMEOUT).toMatchObject([{ stage: 'watched' }]);
  await expect
    .poll(() => readSessions(production, user))
    .toContainEqual(expect.objectContaining({ chapterId: FIRST_CHAPTER.id, mode: 'watch', tempo: 1 }));
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);
  expect([...origins]).toEqual([production.origin]);
  expect(policyViolations).toEqual([]);
});

test('production build: the web app holds no module from dev/', ({ production }) => {
  const sourceMapDirectory = getSourceMapDirectory(production.webDirectory);
  const bundleNames = readdirSync(path.join(production.webDirectory, '_expo/static/js/web')).filter((name) =>
    name.endsWith('.js'),
  );
  const sources: string[] = bundleNames.flatMap(
    (name) => JSON.parse(readFileSync(path.join(sourceMapDirectory, `${name}.map`), 'utf8')).sources,
  );
  // Metro's generated modules have no leading slash.
  const filePaths = sources.filter((source) => source.startsWith('/')).map((source) => source.slice(1));

  expect(listTopDirectories(filePaths)).toEqual(['client', 'core', 'node_modules']);
});

test('production build: the server and the build scripts import no module from dev/', async () => {
  const { metafile } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [
      'server/src/commands/*.ts',
      'server/src/migrations/*.ts',
      'scripts/build.ts',
      'scripts/prepareAssets.ts',
    ],
    alias: { '@glowstep/core': './core/src', '@glowstep/dev': './dev' },
    packages: 'external',
    platform: 'node',
    format: 'esm',
    bundle: true,
    metafile: true,
    outdir: 'unused',
    write: false,
  });

  expect(listTopDirectories(Object.keys(metafile.inputs))).toEqual(['core', 'scripts', 'server']);
});

test('production build: the stand-ins from dev/ do not answer', async ({ request, production }) => {
  const { token, user } = await production.createAccount();
  const headers = { Authorization: `Bearer ${token}` };

  const codeList = await request.get('/dev/sign-in-codes');
  const purchase = await request.post(`/api/v1/stores/${LOCAL_STORE_NAME}/purchases`, {
    headers,
    data: { proof: 'any' },
  });

  expect(await codeList.text()).not.toContain(user.email);
  expect(await purchase.json()).toEqual({ error: { code: 'notFound', message: 'Store not found.' } });
});
