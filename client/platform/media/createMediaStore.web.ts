import axios from 'axios';
import type { MediaFile, MediaStore } from '../../src/interfaces/MediaStore';
import { StorageFullError } from '../../src/storage/StorageFullError';

const CACHE_NAME = 'glowstep-media-v1';
const METADATA_HEADER = 'X-Media-File';

function getCacheKey(mediaId: string): string {
  return `/stored-media/${mediaId}`;
}

function findResponse(mediaId: string): Promise<Response | undefined> {
  return caches.match(getCacheKey(mediaId), { cacheName: CACHE_NAME });
}

/** Keeps whole responses in Cache Storage, and serves them as object URLs. */
export function createMediaStore(): MediaStore {
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(mediaId: string): void {
    const objectUrl = objectUrls.get(mediaId);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(mediaId);
  }

  return {
    async listFiles() {
      const responses = await (await caches.open(CACHE_NAME)).matchAll();
      return responses.map(({ headers }) => JSON.parse(headers.get(METADATA_HEADER) ?? '') as MediaFile);
    },

    async getUri(mediaId) {
      const blob = await (await findResponse(mediaId))?.blob();
      if (!blob) return null;
      const objectUrl = objectUrls.get(mediaId) ?? URL.createObjectURL(blob);
      objectUrls.set(mediaId, objectUrl);
      return objectUrl;
    },

    async readText(mediaId) {
      const response = await findResponse(mediaId);
      if (!response) throw new Error(`Media ${mediaId} is not stored.`);
      return response.text();
    },

    async download({ mediaId, url, signal, onProgress }) {
      const { data: blob } = await axios.get<Blob>(url, {
        responseType: 'blob',
        signal,
        onDownloadProgress: ({ loaded, total = 0 }) => onProgress(loaded, total),
      });
      const file: MediaFile = { mediaId, sizeBytes: blob.size, storedAt: Date.now() };
      const response = new Response(blob, { headers: { [METADATA_HEADER]: JSON.stringify(file) } });
      try {
        await (await caches.open(CACHE_NAME)).put(getCacheKey(mediaId), response);
      } catch (error) {
        const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
        throw isFull ? new StorageFullError(mediaId, { cause: error }) : error;
      }
      return file;
    },

    async remove(mediaId) {
      await (await caches.open(CACHE_NAME)).delete(getCacheKey(mediaId));
      revokeObjectUrl(mediaId);
    },
  };
}
