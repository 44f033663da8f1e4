import type { AxiosInstance } from 'axios';

/** A file as the image and document pickers return it. */
export interface PickedFile {
  uri: string;
  /** Present in browsers only. */
  file?: Blob;
}

export interface FileUpload {
  /** Relative to the API's base path, with its query. */
  path: string;
  source: PickedFile;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export interface FileUploader {
  /**
   * Sends the file as the body of a PUT, without loading it into memory. The request goes through `api`,
   * so it carries the token, fails with axios errors, and signs the account out on a 401.
   */
  uploadFile<Data>(api: AxiosInstance, upload: FileUpload): Promise<Data>;
}
