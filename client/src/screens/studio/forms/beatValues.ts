import { timelineSchema, type BeatCorrection } from '@glowstep/core/contract/studio';
import { formatTimeText } from '@glowstep/core/contract/timeField';
import { correctBeatGrid, createBeatGrid, getBpm } from '@glowstep/core/studio/beatGrid';
import type { BeatGrid } from '@glowstep/core/timing/types';

const beatSchema = timelineSchema.omit(['chapters']);

/** The text of the two fields that correct a beat. */
export interface BeatValues {
  exactBpm: string;
  firstCountMs: string;
}

export function toBeatValues(grid: BeatGrid | null, formatNumber: (value: number) => string): BeatValues {
  if (!grid) return { exactBpm: '', firstCountMs: '' };
  return {
    exactBpm: formatNumber(Math.round(getBpm(grid) * 100) / 100),
    firstCountMs: formatTimeText(grid.firstCountMs),
  };
}

/** Only edited fields are corrections: the server may have detected another beat since the form showed these. */
export function toBeatCorrection(values: BeatValues, savedValues: BeatValues): BeatCorrection {
  const getEdit = (name: keyof BeatValues) => (values[name] === savedValues[name] ? null : values[name]);
  return beatSchema.cast({ exactBpm: getEdit('exactBpm'), firstCountMs: getEdit('firstCountMs') });
}

/** The beat as the fields describe it, or `savedGrid` while they are invalid. */
export function getEditedBeatGrid(
  savedGrid: BeatGrid | null,
  { exactBpm, firstCountMs }: BeatValues,
): BeatGrid | null {
  const values = { exactBpm, firstCountMs };
  if (!beatSchema.isValidSync(values)) return savedGrid;
  const correction = beatSchema.cast(values);
  const grid = savedGrid ?? (correction.exactBpm ? createBeatGrid(correction.exactBpm) : null);
  return grid && (correctBeatGrid(grid, correction) ?? grid);
}
