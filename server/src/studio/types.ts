import type { Size } from '@glowstep/core/pose/types';
import type { TrackReview } from '@glowstep/core/studio/reviewTrack';
import type { BeatGrid, TimeRange } from '@glowstep/core/timing/types';

/** An upright H.264 file with a constant, whole frame rate. */
export interface VideoFile extends Size {
  mediaId: string;
  durationMs: number;
  fps: number;
  hasAudio: boolean;
}

export interface DraftVideo extends VideoFile {
  /** The upload that it was converted from, whose file is deleted after conversion. */
  uploadId: string;
  beatGrid: BeatGrid | null;
  filmstripMediaId: string | null;
  poseTrackMediaId: string | null;
}

/** An upload replaces `video` only once it has been converted. */
export interface VideoSlot {
  video: DraftVideo | null;
  pendingUploadId: string | null;
}

/** Ties a value to a video, so that it stays in step when the chapter's times change. */
export interface VideoBinding {
  /** Null until the chapter has a video. */
  uploadId: string | null;
  /** The time in that video from which the bound value's own times count. */
  offsetMs: number;
}

/** Its slot holds the chapter's own clip. While that is empty, the chapter is cut from the routine video. */
export interface DraftChapter extends TimeRange, VideoSlot {
  id: string;
  title: string;
  correctedBeatGrid: (VideoBinding & BeatGrid) | null;
  uploadedTrack: (VideoBinding & { mediaId: string; durationMs: number }) | null;
}

/** An interval of a video, with the pose track for it. */
export interface Segment extends TimeRange {
  video: VideoFile;
  /** The track's time 0 is `offsetMs` in the video. */
  track: { mediaId: string; offsetMs: number };
}

/** Segments played back to back, as one video and one pose track that start at 0. */
export interface Rendition extends TrackReview {
  videoMediaId: string;
  poseTrackMediaId: string;
}

/**
 * The editors' working copy of a routine's chapters; its slot holds the routine video.
 * It is stored as JSON, so a change to its shape needs a migration and a new `version`.
 */
export interface Draft extends VideoSlot {
  version: 1;
  /** As the editor typed it. Null takes the tempo from the video. */
  bpm: number | null;
  /** In teaching order. */
  chapters: DraftChapter[];
  /** Keyed by a hash of the segments, so a rendition is never used for other times, videos or tracks. */
  renditions: Partial<Record<string, Rendition>>;
  /** The hash of the release that was last published. */
  publishedHash: string | null;
}

/** `key` identifies the task's input. `chapterId` is null for the routine video and the joined video. */
export type MediaTask = { key: string; chapterId: string | null } & (
  | { step: 'converting'; uploadId: string }
  | { step: 'tracking'; videoMediaId: string }
  | { step: 'cutting' | 'joining'; segments: Segment[] }
);
