import { getBeatIndex, getBeatTime, getCount } from '../timing/beats';
import type { BeatGrid, TimeRange } from '../timing/types';
import type { ComparedFrame } from './compareRun';
import { computeMatchScore } from './matchScore';
import { clampValue, findMaxBy, listIntegers } from './statistics';
import { FRAME_MS } from './timeline';

const BEATS_PER_PASSAGE = 4;
/** A passage that scores this is not worth drilling. */
const CLEAN_SCORE = 98;

export interface Passage {
  range: TimeRange;
  frames: ComparedFrame[];
}

/** One passage per beat of `range`. Less than half a beat at either end joins its neighbour. */
export function splitIntoBeats({ range, frames }: Passage, grid: BeatGrid): Passage[] {
  const firstBeat = getBeatIndex(grid, range.startMs + grid.beatMs / 2);
  const lastBeat = Math.max(firstBeat, getBeatIndex(grid, range.endMs - grid.beatMs / 2));
  const beats = listIntegers(firstBeat, lastBeat).map((beat): Passage => {
    const startMs = beat === firstBeat ? range.startMs : getBeatTime(grid, beat);
    const endMs = beat === lastBeat ? range.endMs : getBeatTime(grid, beat + 1);
    return { range: { startMs, endMs }, frames: [] };
  });
  for (const frame of frames) {
    const beat = getBeatIndex(grid, range.startMs + frame.index * FRAME_MS);
    beats[clampValue(beat, firstBeat, lastBeat) - firstBeat].frames.push(frame);
  }
  return beats;
}

/** Every four consecutive beats, preferring those within one eight, which can be named as "counts 3–6". */
export function listPassages(beats: Passage[], grid: BeatGrid): Passage[] {
  const passages = listIntegers(0, Math.max(0, beats.length - BEATS_PER_PASSAGE)).map((start) => {
    const parts = beats.slice(start, start + BEATS_PER_PASSAGE);
    return {
      range: { startMs: parts[0].range.startMs, endMs: parts[parts.length - 1].range.endMs },
      frames: parts.flatMap(({ frames }) => frames),
    };
  });
  const withinEight = passages.filter(({ range }) => {
    const { firstCount, lastCount } = getCountSpan(range, grid);
    return firstCount <= lastCount;
  });
  return withinEight.length > 0 ? withinEight : passages;
}

export function getCountSpan(range: TimeRange, grid: BeatGrid): { firstCount: number; lastCount: number } {
  return {
    firstCount: getCount(grid, range.startMs + grid.beatMs / 2),
    lastCount: getCount(grid, range.endMs - grid.beatMs / 2),
  };
}

export function scorePassage({ frames }: Passage): number | null {
  return computeMatchScore(frames.map(({ matches }) => matches));
}

export function findWeakestPassage(passages: Passage[]): TimeRange | null {
  const getShortfall = (passage: Passage) => CLEAN_SCORE - (scorePassage(passage) ?? CLEAN_SCORE);
  const weakest = findMaxBy(passages, getShortfall);
  return getShortfall(weakest) > 0 ? weakest.range : null;
}
