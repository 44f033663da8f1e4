import { expect, test } from 'vitest';
import { mergeProgress } from './mergeProgress';

const MOVED = { stage: 'moved', bestScore: 72, highestTempo: 1, updatedAt: '2026-03-28T10:00:00.000Z' };
const MATCHED_LATER = {
  stage: 'matched',
  bestScore: 90,
  highestTempo: 0,
  updatedAt: '2026-03-29T10:00:00.000Z',
};

test.each([
  [MOVED, MATCHED_LATER],
  [MATCHED_LATER, MOVED],
])('each field keeps its maximum when the stored stage is $stage', (stored, update) => {
  expect(mergeProgress(stored, update)).toEqual({
    ...MOVED,
    bestScore: 90,
    updatedAt: MATCHED_LATER.updatedAt,
  });
});
