import type { BeatCorrection } from '../contract/studio';
import { COUNTS_PER_PHRASE } from '../timing/beats';
import type { BeatGrid } from '../timing/types';

/** Forms show the tempo to two decimals, so a smaller difference is rounding and not a correction. */
const BPM_ROUNDING = 0.0051;

export function getBpm({ beatMs }: BeatGrid): number {
  return 60_000 / beatMs;
}

export function createBeatGrid(bpm: number, firstCountMs = 0): BeatGrid {
  return { beatMs: 60_000 / bpm, firstCountMs };
}

/** The same beats for a clip that starts at `startMs`: `firstCountMs` is the clip's first count 1. */
export function shiftBeatGrid({ beatMs, firstCountMs }: BeatGrid, startMs: number): BeatGrid {
  const phraseMs = COUNTS_PER_PHRASE * beatMs;
  // `startMs` is rounded, so a count 1 up to a millisecond before it still opens the clip.
  const phraseIndex = Math.ceil((startMs - 1 - firstCountMs) / phraseMs);
  return { beatMs, firstCountMs: Math.max(0, Math.round(firstCountMs + phraseIndex * phraseMs - startMs)) };
}

/** `grid` with an editor's correction applied, or null when the correction changes nothing. */
export function correctBeatGrid(grid: BeatGrid, correction: BeatCorrection): BeatGrid | null {
  const bpm = correction.exactBpm ?? getBpm(grid);
  const firstCountMs = correction.firstCountMs ?? grid.firstCountMs;
  if (Math.abs(bpm - getBpm(grid)) > BPM_ROUNDING) return createBeatGrid(bpm, firstCountMs);
  return firstCountMs === grid.firstCountMs ? null : { beatMs: grid.beatMs, firstCountMs };
}
