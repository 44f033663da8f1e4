import type { BeatGrid, TimeRange } from '../timing/types';
import type { Difficulty, Style } from './enums';

export const CATALOGUE_PAGE_SIZE = 100;

/** An item of GET /routines, which pages published routines, newest first. */
export interface Routine {
  id: string;
  title: string;
  style: Style;
  difficulty: Difficulty;
  songCredit: string;
  /** Does not expire. */
  coverUrl: string | null;
  isFree: boolean;
  publishedAt: string;
  bpm: number;
  metValue: number;
  /** The sum of the chapters' lengths. */
  durationMs: number;
  /** In teaching order. */
  chapterIds: string[];
}

/** `startMs` and `endMs` are on the routine's timeline; the chapter's media and beat grid start at 0. */
export interface Chapter extends TimeRange, BeatGrid {
  id: string;
  routineId: string;
  /** Teaching order, from 1. */
  order: number;
  title: string;
  /** Signed and expiring; null when the routine is locked. */
  videoUrl: string | null;
  poseTrackUrl: string | null;
}

/** A chapter's interval in the joined video. */
export interface JoinedSegment extends TimeRange {
  chapterId: string;
}

/** All chapters in timeline order, as one video and one pose track. */
export interface JoinedMedia {
  videoUrl: string;
  poseTrackUrl: string;
  segments: JoinedSegment[];
}

/** GET /routines/:routineId */
export interface RoutineDetail extends Routine {
  /** In teaching order. */
  chapters: Chapter[];
  /** Null when the routine is locked. */
  joinedMedia: JoinedMedia | null;
}
