import { useEffect } from 'react';
import type { Routine } from '@glowstep/core/contract/routines';
import { useAccount } from '../provider/AccountContext';
import type { MediaCache } from '../storage/mediaCache';
import { createSerialRunner } from '../storage/serialRunner';
import { useIsOnline } from './connectivity';

/** Leaves connections free for the API and for a chapter's download. */
const MAX_CONCURRENT_DOWNLOAD_COUNT = 3;

const downloadRunners = Array.from({ length: MAX_CONCURRENT_DOWNLOAD_COUNT }, createSerialRunner);
let downloadCount = 0;

/** Resolves to a local URI. The download is skipped if `signal` aborts first, as a cover scrolls away. */
export async function loadCover(
  mediaCache: MediaCache,
  coverUrl: string,
  signal: AbortSignal,
): Promise<string> {
  const storedUri = await mediaCache.findUri(coverUrl);
  if (storedUri !== null) return storedUri;
  const runInOrder = downloadRunners[downloadCount++ % downloadRunners.length];
  return runInOrder(async () => {
    if (signal.aborted) throw new Error('The cover download was aborted before it started.');
    return mediaCache.load(coverUrl);
  });
}

async function storeCovers(mediaCache: MediaCache, routines: Routine[], signal: AbortSignal): Promise<void> {
  for (const { coverUrl } of routines) {
    if (coverUrl) await loadCover(mediaCache, coverUrl, signal);
  }
}

/** Stores covers one at a time, so that those not yet scrolled to also show offline. */
export function useCoverPrefetch(routines: Routine[] | undefined): void {
  const { mediaCache } = useAccount();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline || !routines) return;
    const controller = new AbortController();
    // A cover that fails here is requested again when it is shown.
    storeCovers(mediaCache, routines, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [isOnline, mediaCache, routines]);
}
