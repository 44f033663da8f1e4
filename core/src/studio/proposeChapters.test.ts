import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createBeatGrid, shiftBeatGrid } from './beatGrid';
import { findOverlap, getLengthMs } from './chapterTimes';
import { MAX_BPM, MAX_CHAPTER_MS, MAX_VIDEO_MS, MIN_BPM, MIN_CHAPTER_MS } from './limits';
import { proposeChapters } from './proposeChapters';

const beatGrids = fc
  .tuple(fc.integer({ min: MIN_BPM * 100, max: MAX_BPM * 100 }), fc.nat(20_000))
  .map(([centiBpm, firstCountMs]) => createBeatGrid(centiBpm / 100, firstCountMs));

it('starts at the first beat and adds a short ending to the last chapter', () => {
  expect(proposeChapters(20_000, createBeatGrid(120, 1500))).toEqual([
    { startMs: 1500, endMs: 9500 },
    { startMs: 9500, endMs: 20_000 },
  ]);
});

it('splits evenly without a beat', () => {
  expect(proposeChapters(27_000, null).map(getLengthMs)).toEqual([9000, 9000, 9000]);
});

it('proposes valid chapters up to the end of any video', () => {
  const durations = fc.oneof(
    fc.integer({ min: MIN_CHAPTER_MS, max: 30_000 }),
    fc.integer({ min: 30_000, max: MAX_VIDEO_MS }),
  );
  fc.assert(
    fc.property(durations, fc.option(beatGrids), (durationMs, grid) => {
      const chapters = proposeChapters(durationMs, grid);
      expect(findOverlap(chapters)).toBeNull();
      expect(chapters.at(-1).endMs).toBe(durationMs);
      expect(Math.min(...chapters.map(getLengthMs))).toBeGreaterThanOrEqual(MIN_CHAPTER_MS);
      expect(Math.max(...chapters.map(getLengthMs))).toBeLessThanOrEqual(MAX_CHAPTER_MS);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('starts every chapter on count 1', () => {
  fc.assert(
    fc.property(beatGrids, (grid) =>
      proposeChapters(120_000, grid).every(({ startMs }) => shiftBeatGrid(grid, startMs).firstCountMs === 0),
    ),
    { seed: 1 },
  );
});
