import { array, number, object, string } from 'yup';
import { getMediaId } from '@glowstep/core/contract/media';
import type { MediaFile, MediaStore } from '../interfaces/MediaStore';
import type { DeviceStorage } from './scopedStorage';
import { createSerialRunner } from './serialRunner';
import { createStoredFormat } from './storedFormat';

export const MAX_STORED_MEDIA_BYTES = 500_000_000;
const STALL_TIMEOUT_MS = 30_000;
const MAX_USAGE_COUNT = 500;
const USAGE_KEY = 'glowstep.mediaUsage';

const usageFormat = createStoredFormat(
  1,
  array(object({ mediaId: string().required(), usedAt: number().required() })).required(),
);

type ProgressListener = (fraction: number) => void;

/** Media by identity: the signature in a URL matters only while the file is being downloaded. */
export interface MediaCache {
  /** Resolves to a local URI, after downloading the file unless it is stored. */
  load(mediaUrl: string, onProgress?: ProgressListener): Promise<string>;
  readText(mediaUrl: string): Promise<string>;
  /** The local URI, or null when the file is not stored. */
  findUri(mediaUrl: string): Promise<string | null>;
  /** Moves the files to the end of the eviction order. */
  markUsed(mediaUrls: string[]): Promise<void>;
  getSizeBytes(): Promise<number>;
  remove(mediaUrl: string): Promise<void>;
  clear(): Promise<void>;
}

interface MediaCacheOptions {
  apiOrigin: string;
  mediaStore: MediaStore;
  storage: DeviceStorage;
}

function sumSizes(files: MediaFile[]): number {
  return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function createMediaCache({ apiOrigin, mediaStore, storage }: MediaCacheOptions): MediaCache {
  const activeLoads = new Map<string, { uri: Promise<string>; listeners: Set<ProgressListener> }>();
  const runInOrder = createSerialRunner();
  /** Saves listing every file after each download. Undefined until the first listing. */
  let estimatedSizeBytes: number | undefined;

  async function readUsage() {
    const [[, text]] = await storage.multiGet([USAGE_KEY]);
    return usageFormat.parse(text) ?? [];
  }

  async function evictLeastRecentlyUsed(addedFile: MediaFile): Promise<void> {
    if (estimatedSizeBytes !== undefined) {
      estimatedSizeBytes += addedFile.sizeBytes;
      if (estimatedSizeBytes <= MAX_STORED_MEDIA_BYTES) return;
    }
    const files = await mediaStore.listFiles();
    const usedAtById = new Map((await readUsage()).map(({ mediaId, usedAt }) => [mediaId, usedAt]));
    const getUsedAt = ({ mediaId, storedAt }: MediaFile) => Math.max(storedAt, usedAtById.get(mediaId) ?? 0);
    estimatedSizeBytes = sumSizes(files);
    for (const file of files.sort((first, second) => getUsedAt(first) - getUsedAt(second))) {
      if (estimatedSizeBytes <= MAX_STORED_MEDIA_BYTES) return;
      if (activeLoads.has(file.mediaId)) continue;
      await mediaStore.remove(file.mediaId);
      estimatedSizeBytes -= file.sizeBytes;
    }
  }

  async function downloadMedia(mediaUrl: string, listeners: Set<ProgressListener>) {
    const controller = new AbortController();
    const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    let stallTimer = startStallTimer();
    try {
      return await mediaStore.download({
        mediaId: getMediaId(mediaUrl),
        url: apiOrigin + mediaUrl,
        signal: controller.signal,
        onProgress(receivedBytes, totalBytes) {
          clearTimeout(stallTimer);
          stallTimer = startStallTimer();
          if (totalBytes > 0)
            for (const listener of listeners) listener(Math.min(receivedBytes / totalBytes, 1));
        },
      });
    } finally {
      clearTimeout(stallTimer);
    }
  }

  async function loadUri(mediaUrl: string, listeners: Set<ProgressListener>) {
    const mediaId = getMediaId(mediaUrl);
    const storedUri = await mediaStore.getUri(mediaId);
    if (storedUri !== null) return storedUri;
    const file = await downloadMedia(mediaUrl, listeners);
    await runInOrder(() => evictLeastRecentlyUsed(file));
    const uri = await mediaStore.getUri(mediaId);
    if (uri === null) throw new Error(`Media ${mediaId} was removed right after its download.`);
    return uri;
  }

  return {
    load(mediaUrl, onProgress) {
      const mediaId = getMediaId(mediaUrl);
      let load = activeLoads.get(mediaId);
      if (!load) {
        const listeners = new Set<ProgressListener>();
        load = { listeners, uri: loadUri(mediaUrl, listeners).finally(() => activeLoads.delete(mediaId)) };
        activeLoads.set(mediaId, load);
      }
      if (onProgress) load.listeners.add(onProgress);
      return load.uri;
    },
    readText: (mediaUrl) => mediaStore.readText(getMediaId(mediaUrl)),
    findUri: (mediaUrl) => mediaStore.getUri(getMediaId(mediaUrl)),
    markUsed: (mediaUrls) =>
      runInOrder(async () => {
        const mediaIds = mediaUrls.map(getMediaId);
        const usage = [
          ...mediaIds.map((mediaId) => ({ mediaId, usedAt: Date.now() })),
          ...(await readUsage()).filter(({ mediaId }) => !mediaIds.includes(mediaId)),
        ];
        await storage.multiSet([[USAGE_KEY, usageFormat.serialize(usage.slice(0, MAX_USAGE_COUNT))]]);
      }),
    getSizeBytes: async () => sumSizes(await mediaStore.listFiles()),
    remove: (mediaUrl) => mediaStore.remove(getMediaId(mediaUrl)),
    clear: () =>
      runInOrder(async () => {
        await Promise.all((await mediaStore.listFiles()).map(({ mediaId }) => mediaStore.remove(mediaId)));
        await storage.multiRemove([USAGE_KEY]);
        estimatedSizeBytes = 0;
      }),
  };
}
