import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMediaCache, MAX_STORED_MEDIA_BYTES } from '../src/storage/mediaCache';
import { createMemoryStorage } from './support/memoryStorage';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

/** A cache over a store in which two files fill the size cap, and each download takes a second. */
function createTestCache() {
  const files = new Map();
  const mediaStore = {
    listFiles: async () => [...files.values()],
    getUri: async (mediaId) => (files.has(mediaId) ? `file:///${mediaId}` : null),
    remove: async (mediaId) => void files.delete(mediaId),
    download: vi.fn(async ({ mediaId }) => {
      files.set(mediaId, { mediaId, sizeBytes: MAX_STORED_MEDIA_BYTES / 2, storedAt: Date.now() });
      vi.advanceTimersByTime(1000);
      return files.get(mediaId);
    }),
  };
  const options = { apiOrigin: 'https://glowstep.test', mediaStore, storage: createMemoryStorage() };
  return {
    files,
    mediaStore,
    cache: createMediaCache(options),
    restartCache: () => createMediaCache(options),
  };
}

test('a new signature for a stored file causes no download', async () => {
  const { cache, mediaStore } = createTestCache();
  await cache.load('/media/a.mp4?signature=first');
  expect(await cache.load('/media/a.mp4?signature=second')).toBe('file:///a.mp4');
  expect(mediaStore.download).toHaveBeenCalledOnce();
});

test('concurrent loads of one file share a download', async () => {
  const { cache, mediaStore } = createTestCache();
  await Promise.all([cache.load('/media/a.mp4'), cache.load('/media/a.mp4')]);
  expect(mediaStore.download).toHaveBeenCalledOnce();
});

test('past the size cap, the least recently used file is evicted, also after a restart', async () => {
  const { cache, files, restartCache } = createTestCache();
  await cache.load('/media/a.mp4');
  await cache.load('/media/b.mp4');
  await cache.markUsed(['/media/a.mp4']);

  await restartCache().load('/media/c.mp4');

  expect([...files.keys()]).toEqual(['a.mp4', 'c.mp4']);
});

test('a failed download is attempted again by the next load', async () => {
  const { cache, mediaStore } = createTestCache();
  mediaStore.download.mockRejectedValueOnce(new Error('Connection reset'));
  await expect(cache.load('/media/a.mp4')).rejects.toThrow('Connection reset');
  expect(await cache.load('/media/a.mp4')).toBe('file:///a.mp4');
});

test('a download is aborted after 30 s without progress, however long it has run', async () => {
  const { cache, mediaStore } = createTestCache();
  mediaStore.download.mockReturnValueOnce(new Promise(() => {}));
  void cache.load('/media/a.mp4');
  await vi.advanceTimersByTimeAsync(29_000);
  const [{ signal, onProgress }] = mediaStore.download.mock.lastCall;

  onProgress(1, 100);
  await vi.advanceTimersByTimeAsync(29_000);
  expect(signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(1000);
  expect(signal.aborted).toBe(true);
});
