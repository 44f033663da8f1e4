export const API_BASE_PATH = '/api/v1';

/**
 * The identity of a media file. Media URLs are relative to the API's origin, end in the file's id and
 * may carry a signature in the query. A file never changes: a new upload gets a new id.
 */
export function getMediaId(mediaUrl: string): string {
  const [path] = mediaUrl.split('?');
  return path.slice(path.lastIndexOf('/') + 1);
}
