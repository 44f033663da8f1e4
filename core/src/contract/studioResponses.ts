import type { Size } from '../pose/types';
import type { BeatGrid, TimeRange } from '../timing/types';
import type { RoutineStatus } from './enums';
import type { RoutineDetails } from './studio';
import type { JobFailure, PublishBlocker, TrackingWarning } from './studioIssues';

export const FILMSTRIP_FRAME_COUNT = 24;

export interface StudioStatus {
  /** Without ffmpeg, videos can be neither uploaded nor cut. */
  isFfmpegAvailable: boolean;
}

/** In pipeline order. */
export const JOB_STEPS = ['converting', 'tracking', 'cutting', 'joining'] as const;
export type JobStep = (typeof JOB_STEPS)[number];

/** Unfinished background work. A finished job disappears, and the jobs that it enables appear at once. */
export interface StudioJob {
  id: number;
  step: JobStep;
  /** Null for work on the routine video or the joined video. */
  chapterId: string | null;
  status: 'queued' | 'running' | 'failed';
  /** 0–1 */
  progress: number;
  failure: JobFailure | null;
}

/** A converted upload. Its URLs are signed anew in every response: compare them with `getMediaId`. */
export interface StudioVideo extends Size {
  videoUrl: string;
  durationMs: number;
  /** One image of `FILMSTRIP_FRAME_COUNT` evenly spaced frames, side by side. Null for imported media. */
  filmstripUrl: string | null;
  /** Null until the dancer has been tracked. */
  poseTrackUrl: string | null;
  /** Null when the video has no clear beat. */
  beatGrid: BeatGrid | null;
}

/** `startMs` and `endMs` are on the routine's timeline; the media, beat grid and warnings start at 0. */
export interface StudioChapter extends TimeRange, BeatGrid {
  id: string;
  /** Teaching order, from 1. */
  order: number;
  title: string;
  /** The chapter's own upload, used from its start for the chapter's length. Null: cut from the routine video. */
  clip: StudioVideo | null;
  hasUploadedPoseTrack: boolean;
  /** What learners would get. Null until it has been cut for the current times, video and track. */
  media: { videoUrl: string; poseTrackUrl: string } | null;
  warnings: TrackingWarning[];
}

export interface StudioRoutineSummary extends RoutineDetails {
  id: string;
  /** Sent back with every change: see `revisionQuerySchema`. */
  revision: number;
  status: RoutineStatus;
  /** The first publication. Null for a routine that can still be deleted. */
  publishedAt: string | null;
  coverUrl: string | null;
  chapterCount: number;
  /** The sum of the chapters' lengths. */
  durationMs: number;
  /** The routine is published, and learners still get earlier chapters than these. */
  hasUnpublishedChanges: boolean;
  /** Oldest first. Poll while one is queued or running. */
  jobs: StudioJob[];
}

export interface StudioRoutine extends StudioRoutineSummary {
  /** The tempo that learners see while `bpm` is null. Null when no beat is known. */
  detectedBpm: number | null;
  /** The routine video, whose time is the routine's timeline. */
  video: StudioVideo | null;
  /** In teaching order. */
  chapters: StudioChapter[];
  /** Empty when the routine can be published. */
  blockers: PublishBlocker[];
}
