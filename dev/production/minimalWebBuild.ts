import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { precompressFiles } from '../../scripts/precompressFiles';
import { hideSourceMaps } from '../../scripts/sourceMaps';

export const BUNDLE_PATH = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';

export const WEB_FILES = {
  '/index.html': '<!doctype html><title>Glowstep</title>',
  '/service-worker.js': 'self.skipWaiting();',
  '/runtime/canvaskit.wasm': '\0asm',
  [BUNDLE_PATH]: 'console.log("Glowstep");',
  [`${BUNDLE_PATH}.map`]: '{"sources":[]}',
};

/** A few files in the layout of an Expo export, taken through the build's remaining steps. */
export async function createMinimalWebBuild() {
  const webDirectory = await mkdtemp(path.join(tmpdir(), 'glowstep-web-'));
  for (const [urlPath, content] of Object.entries(WEB_FILES)) {
    await mkdir(path.join(webDirectory, path.dirname(urlPath)), { recursive: true });
    await writeFile(path.join(webDirectory, urlPath), content);
  }
  await hideSourceMaps(webDirectory);
  await precompressFiles(webDirectory);
  return { webDirectory, remove: () => rm(webDirectory, { recursive: true }) };
}
