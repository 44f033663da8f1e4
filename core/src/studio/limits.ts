const MEGABYTE = 1024 * 1024;

export const MAX_UPLOAD_BYTES = {
  video: 2048 * MEGABYTE,
  cover: 25 * MEGABYTE,
  poseTrack: 25 * MEGABYTE,
};
export type UploadKind = keyof typeof MAX_UPLOAD_BYTES;

export const MAX_VIDEO_MS = 10 * 60_000;

export const MIN_CHAPTER_MS = 5000;
export const MAX_CHAPTER_MS = 60_000;

/** A clip or pose track may end this much before its chapter does; the last video frame is then held. */
export const LENGTH_TOLERANCE_MS = 250;

export const MIN_TRACK_FPS = 10;
export const MAX_TRACK_FPS = 60;

export const MIN_BPM = 40;
export const MAX_BPM = 240;
