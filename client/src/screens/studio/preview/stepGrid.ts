import type { BeatGrid } from '@glowstep/core/timing/types';

const HALF_SECOND_GRID: BeatGrid = { beatMs: 500, firstCountMs: 0 };

/** The grid that stepping and snapping follow: the beats, or half seconds when no beat is known. */
export function getStepGrid(beatGrid: BeatGrid | null): BeatGrid {
  return beatGrid ?? HALF_SECOND_GRID;
}
