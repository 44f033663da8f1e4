import type { FileUploader } from '../../src/interfaces/FileUploader';

/** The browser streams a picked file from disk by itself. */
export function createFileUploader(): FileUploader {
  return {
    async uploadFile(api, { path, source, signal, onProgress }) {
      const response = await api.put(path, source.file, {
        headers: { 'Content-Type': 'application/octet-stream' },
        timeout: 0,
        signal,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
      return response.data;
    },
  };
}
