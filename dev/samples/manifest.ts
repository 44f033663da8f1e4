import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Difficulty, Style } from '@glowstep/core/contract/enums';
import type { PoseTrack } from '@glowstep/core/pose/types';
import type { BeatGrid, TimeRange } from '@glowstep/core/timing/types';

export const SAMPLE_DIRECTORY = path.join(import.meta.dirname, 'output');

/** File names are relative to `SAMPLE_DIRECTORY`. */
export interface SampleMedia {
  videoFile: string;
  poseTrackFile: string;
}

export interface SampleChapter extends SampleMedia, TimeRange, BeatGrid {
  title: string;
}

export interface SampleRoutine {
  slug: string;
  title: string;
  style: Style;
  difficulty: Difficulty;
  songCredit: string;
  isFree: boolean;
  bpm: number;
  metValue: number;
  coverFile: string;
  /** Contiguous from 0, so each chapter's range is also its segment of `joinedMedia`. */
  chapters: SampleChapter[];
  joinedMedia: SampleMedia;
}

export function getSamplePath(fileName: string): string {
  return path.join(SAMPLE_DIRECTORY, fileName);
}

export function readSampleRoutines(): SampleRoutine[] {
  return JSON.parse(readFileSync(getSamplePath('manifest.json'), 'utf8')) as SampleRoutine[];
}

export function readSampleTrack({ poseTrackFile }: SampleMedia): PoseTrack {
  return JSON.parse(readFileSync(getSamplePath(poseTrackFile), 'utf8')) as PoseTrack;
}
