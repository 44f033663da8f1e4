export class StorageFullError extends Error {
  constructor(mediaId: string, options: ErrorOptions) {
    super(`The device has no space for media ${mediaId}.`, options);
  }
}
