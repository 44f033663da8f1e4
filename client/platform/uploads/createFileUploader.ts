import { AxiosError, type AxiosAdapter } from 'axios';
import { File } from 'expo-file-system';
import type { FileUpload, FileUploader } from '../../src/interfaces/FileUploader';

/** axios parses the response body, and replaces the error with its own cancellation once `signal` has aborted. */
function createStreamingAdapter(url: string, { source, signal, onProgress }: FileUpload): AxiosAdapter {
  return async (config) => {
    const { status, headers, body } = await new File(source.uri)
      .upload(url, {
        httpMethod: 'PUT',
        headers: {
          Authorization: String(config.headers.Authorization),
          'Content-Type': 'application/octet-stream',
        },
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      })
      .catch((error: Error) => {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      });

    // The native upload resolves for every status.
    const response = { status, statusText: '', headers, data: body, config };
    if (status >= 200 && status < 300) return response;
    throw new AxiosError(
      `The upload got status ${status}.`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  };
}

/** XMLHttpRequest would hold the whole file in memory on iOS, so expo-file-system sends it from disk. */
export function createFileUploader(): FileUploader {
  return {
    async uploadFile(api, upload) {
      const adapter = createStreamingAdapter(api.getUri({ url: upload.path }), upload);
      return (await api.put(upload.path, null, { adapter, signal: upload.signal })).data;
    },
  };
}
