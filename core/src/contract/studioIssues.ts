import type { TimeRange } from '../timing/types';

/** Why a pose-track file was refused. `frame` counts from 1; `joint` is a name such as `left_wrist`. */
export type PoseTrackIssue =
  | { code: 'notJson' | 'otherFormat' | 'noFrames' | 'invalidFps' | 'invalidSize' }
  | { code: 'missingJoints'; joints: string }
  | { code: 'duplicateJoint'; joint: string }
  | { code: 'invalidFrame'; frame: number }
  | { code: 'pointCount'; frame: number; actual: number; expected: number }
  | { code: 'invalidPoint' | 'invalidConfidence' | 'pixelCoordinates'; frame: number; joint: string }
  | { code: 'timeNotIncreasing'; frame: number; tMs: number; previousMs: number };

/** Why a pose track cannot guide its chapter. Times count from the chapter's start. */
export type TrackDefect =
  | { code: 'poseTrackFps'; fps: number }
  /** The range is the longest one in which the track has no frames. */
  | ({ code: 'poseTrackIncomplete' } & TimeRange)
  /** A whole body shows in only `percent` of the chapter. */
  | { code: 'poseTrackUnscorable'; percent: number };

export type ChapterBlocker =
  | { code: 'missingVideo' | 'missingPoseTrack' | 'processing' | 'processingFailed' }
  /** The video supplies only `availableMs` of the chapter's `requiredMs`. */
  | { code: 'videoEndsEarly'; availableMs: number; requiredMs: number }
  /** The uploaded track runs on after its video has ended, so it was made from another video. */
  | { code: 'poseTrackTooLong' }
  | TrackDefect;

/** A reason why a routine cannot be published. `chapter` is null when it concerns the whole routine. */
export type PublishBlocker =
  | { code: 'noChapters' | 'freeRoutineRequired' | 'processing' | 'processingFailed'; chapter: null }
  | (ChapterBlocker & { chapter: { id: string; order: number; title: string } });

/** A passage to look at before publishing; it does not block. Times count from the chapter's start. */
export interface TrackingWarning extends TimeRange {
  code: 'dancerCutOff' | 'dancerLost';
}

/** `interrupted`: workers died during the job several times in a row. */
export type JobFailure =
  'ffmpegMissing' | 'unreadableVideo' | 'storageFull' | 'timeout' | 'interrupted' | 'internal';

/** A refusal by a Studio route. It is the `details` of the `ApiErrorBody`, whose `code` is the same. */
export type StudioRefusal =
  /** 409. Another editor changed the same part after the request's `revision`. */
  | { code: 'editConflict' }
  /** 409. The only free published routine cannot be locked, or unpublished before the others. */
  | { code: 'lastFreeRoutine' }
  /** 409. Learners' history may refer to the routine, so it can be unpublished but not deleted. */
  | { code: 'wasPublished' }
  /** 409 */
  | { code: 'chapterOverlap'; title: string; otherTitle: string }
  /** 409 */
  | { code: 'publishBlocked'; blockers: PublishBlocker[] }
  /** 413 */
  | { code: 'fileTooLarge'; maxBytes: number }
  /** 422 */
  | { code: 'unreadableVideo' | 'unreadableImage' }
  /** 422 */
  | { code: 'videoTooLong' | 'videoTooShort'; durationMs: number; limitMs: number }
  /** 422 */
  | { code: 'invalidPoseTrack'; issue: PoseTrackIssue }
  /** 503 */
  | { code: 'ffmpegMissing' }
  /** 507 */
  | { code: 'storageFull' };
