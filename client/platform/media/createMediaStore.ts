import { Directory, File, Paths } from 'expo-file-system';
import type { MediaFile, MediaStore } from '../../src/interfaces/MediaStore';
import { StorageFullError } from '../../src/storage/StorageFullError';

/** Native errors carry no code for a full disk, so a failure with less free space than this counts as one. */
const MIN_FREE_BYTES = 50_000_000;

function describeFile(file: File): MediaFile {
  return { mediaId: file.name, sizeBytes: file.size, storedAt: file.lastModified ?? 0 };
}

/** Names each file by its media id, which ends in the extension that AVPlayer needs for a local file. */
export function createMediaStore(): MediaStore {
  // Resolved at each launch, because an update moves the iOS container.
  const directory = new Directory(Paths.document, 'media-v1');

  function deleteIfExists(file: File): void {
    if (file.exists) file.delete();
  }

  return {
    async listFiles() {
      if (!directory.exists) return [];
      return directory.list().flatMap((entry) => (entry instanceof File ? describeFile(entry) : []));
    },

    async getUri(mediaId) {
      const file = new File(directory, mediaId);
      return file.exists ? file.uri : null;
    },

    readText: (mediaId) => new File(directory, mediaId).text(),

    async download({ mediaId, url, signal, onProgress }) {
      // Android streams into the destination, so a broken download would leave a partial file there.
      const partialFile = new File(Paths.cache, `${mediaId}.partial`);
      const file = new File(directory, mediaId);
      try {
        // `move` rewrites the URI of this returned instance, and leaves that of `partialFile` as it is.
        const downloadedFile = await File.downloadFileAsync(url, partialFile, {
          idempotent: true,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
        });
        directory.create({ idempotent: true });
        await downloadedFile.move(file);
        return describeFile(file);
      } catch (error) {
        throw Paths.availableDiskSpace < MIN_FREE_BYTES
          ? new StorageFullError(mediaId, { cause: error })
          : error;
      } finally {
        deleteIfExists(partialFile);
      }
    },

    remove: async (mediaId) => deleteIfExists(new File(directory, mediaId)),
  };
}
