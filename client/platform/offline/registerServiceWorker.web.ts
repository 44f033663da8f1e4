import {
  RUNTIME_CACHE_PREFIX,
  RUNTIME_MANIFEST_PATH,
  SERVICE_WORKER_PATH,
  type RuntimeManifest,
} from '@glowstep/core/contract/serviceWorker';
import { createMediaStore } from '../media/createMediaStore.web';

async function hasStoredVideo(): Promise<boolean> {
  return (await createMediaStore().listFiles()).some(({ mediaId }) => mediaId.endsWith('.mp4'));
}

/**
 * Watch loads the model and wasm, and the service worker caches them on the way. This covers the chapters
 * that were watched before it took control, or before a release replaced those files.
 */
async function backfillRuntimeCache(wasControlled: boolean): Promise<void> {
  const { cacheName, urls } = (await (await fetch(RUNTIME_MANIFEST_PATH)).json()) as RuntimeManifest;
  const obsoleteNames = (await caches.keys()).filter(
    (name) => name.startsWith(RUNTIME_CACHE_PREFIX) && name !== cacheName,
  );
  if ((!wasControlled || obsoleteNames.length > 0) && (await hasStoredVideo())) {
    const cache = await caches.open(cacheName);
    for (const url of urls) {
      if (!(await cache.match(url))) await cache.add(url);
    }
  }
  await Promise.all(obsoleteNames.map((name) => caches.delete(name)));
}

async function installServiceWorker(): Promise<void> {
  const wasControlled = navigator.serviceWorker.controller !== null;
  await navigator.serviceWorker.register(SERVICE_WORKER_PATH);
  await navigator.serviceWorker.ready;
  await backfillRuntimeCache(wasControlled);
}

/** Waits for the page to load, so that precaching does not compete with the first screen. */
export function registerServiceWorker(): void {
  // Offline, or in a private window without service workers, the app runs on; the next load tries again.
  window.addEventListener('load', () => void installServiceWorker().catch(() => undefined));
}
