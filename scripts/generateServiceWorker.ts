import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW, getManifest } from 'workbox-build';
import {
  RUNTIME_CACHE_PREFIX,
  RUNTIME_MANIFEST_PATH,
  SERVICE_WORKER_PATH,
  type RuntimeManifest,
} from '@glowstep/core/contract/serviceWorker';

const MAX_FILE_BYTES = 50_000_000;

/** The files in /runtime/ have fixed names, so their cache is named after their contents. */
async function createRuntimeManifest(webDirectory: string): Promise<RuntimeManifest> {
  const { manifestEntries = [] } = await getManifest({
    globDirectory: webDirectory,
    globPatterns: ['runtime/*'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
  });
  const contentHash = createHash('sha256').update(JSON.stringify(manifestEntries)).digest('hex');
  return { cacheName: RUNTIME_CACHE_PREFIX + contentHash, urls: manifestEntries.map(({ url }) => `/${url}`) };
}

/** Precaches the app and its lazy chunks. Models and wasm are large, and are cached when first used. */
export async function generateServiceWorker(webDirectory: string): Promise<void> {
  const runtimeManifest = await createRuntimeManifest(webDirectory);
  await writeFile(path.join(webDirectory, RUNTIME_MANIFEST_PATH), JSON.stringify(runtimeManifest));

  const { warnings } = await generateSW({
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['runtime/**', 'metadata.json'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    // A name with a content hash is taken from the HTTP cache, so the first visit downloads it once.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    swDest: path.join(webDirectory, SERVICE_WORKER_PATH),
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    runtimeCaching: [
      {
        urlPattern: /\/runtime\/[^/]+$/,
        handler: 'CacheFirst',
        options: { cacheName: runtimeManifest.cacheName },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
}
