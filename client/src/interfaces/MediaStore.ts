export interface MediaFile {
  mediaId: string;
  sizeBytes: number;
  /** Milliseconds since the epoch. */
  storedAt: number;
}

export interface MediaDownload {
  mediaId: string;
  url: string;
  signal: AbortSignal;
  /** `totalBytes` is not positive when the response states no length. */
  onProgress(receivedBytes: number, totalBytes: number): void;
}

/** Immutable media files on the device, keyed by media id. */
export interface MediaStore {
  listFiles(): Promise<MediaFile[]>;
  /** A URI that a player or an image can load offline, or null when the file is not stored. */
  getUri(mediaId: string): Promise<string | null>;
  readText(mediaId: string): Promise<string>;
  /** Stores the whole file, or stores nothing and rejects: with `StorageFullError` when space ran out. */
  download(download: MediaDownload): Promise<MediaFile>;
  remove(mediaId: string): Promise<void>;
}
