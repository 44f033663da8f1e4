import type { BeatGrid } from './types';

export const COUNTS_PER_PHRASE = 8;
/** Beat times are rounded to whole milliseconds, so a time this close to a beat is on it. */
const ROUNDING_MS = 1;

/** The index of the beat that contains `tMs`; 0 is the first count, and earlier beats are negative. */
export function getBeatIndex({ beatMs, firstCountMs }: BeatGrid, tMs: number): number {
  return Math.floor((tMs + ROUNDING_MS - firstCountMs) / beatMs);
}

export function getBeatTime({ beatMs, firstCountMs }: BeatGrid, beatIndex: number): number {
  return Math.round(firstCountMs + beatIndex * beatMs);
}

/** The dancer's count, 1–8, at `tMs`. */
export function getCount(grid: BeatGrid, tMs: number): number {
  const remainder = getBeatIndex(grid, tMs) % COUNTS_PER_PHRASE;
  return ((remainder + COUNTS_PER_PHRASE) % COUNTS_PER_PHRASE) + 1;
}

/** The time of the nearest beat after (`direction` 1) or before (`direction` -1) `tMs`. */
export function getAdjacentBeatTime(grid: BeatGrid, tMs: number, direction: 1 | -1): number {
  const beatIndex = getBeatIndex(grid, tMs);
  const isOnBeat = tMs - getBeatTime(grid, beatIndex) <= ROUNDING_MS;
  return getBeatTime(grid, direction === -1 && !isOnBeat ? beatIndex : beatIndex + direction);
}
