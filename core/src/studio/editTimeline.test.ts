import fc from 'fast-check';
import { expect, it } from 'vitest';
import { timelineSchema } from '../contract/studio';
import { findOverlap } from './chapterTimes';
import { findInsertionRange, insertChapter, joinWithNext, moveEdge, snapToBeat } from './editTimeline';

const DURATION_MS = 150_000;
const CHAPTERS = [
  { startMs: 0, endMs: 12_000 },
  { startMs: 12_000, endMs: 20_000 },
  { startMs: 30_000, endMs: 80_000 },
];
const [FIRST, SECOND, THIRD] = CHAPTERS;

it('snaps to the nearest beat', () => {
  const grid = { beatMs: 500, firstCountMs: 120 };
  expect([360, 380].map((timeMs) => snapToBeat(grid, timeMs))).toEqual([120, 620]);
});

it('moves a shared edge in both chapters, until one is five seconds long', () => {
  expect(moveEdge(CHAPTERS, { chapter: FIRST, edge: 'endMs', targetMs: 19_000 }, DURATION_MS)).toEqual([
    { startMs: 0, endMs: 15_000 },
    { startMs: 15_000, endMs: 20_000 },
    THIRD,
  ]);
});

it('stops an edge at a neighbour that it did not touch', () => {
  expect(moveEdge(CHAPTERS, { chapter: SECOND, edge: 'endMs', targetMs: 40_000 }, DURATION_MS)).toEqual([
    FIRST,
    { startMs: 12_000, endMs: 30_000 },
    THIRD,
  ]);
});

it.each([
  [6000, { startMs: 6000, endMs: 12_000 }],
  [4000, null],
  [22_000, { startMs: 22_000, endMs: 30_000 }],
  [80_000, { startMs: 80_000, endMs: 140_000 }],
])('gives a chapter that starts at %i ms the range %j', (startMs, expectedRange) => {
  expect(findInsertionRange(CHAPTERS, startMs, DURATION_MS)).toEqual(expectedRange);
});

it('joins a chapter with the next', () => {
  expect(joinWithNext(CHAPTERS, FIRST)).toEqual([{ startMs: 0, endMs: 20_000 }, THIRD]);
});

function applyEdit(chapters, { action, index, timeMs }) {
  const chapter = chapters[index % chapters.length];
  if (action === 'join') return joinWithNext(chapters, chapter) ?? chapters;
  if (action !== 'insert')
    return moveEdge(chapters, { chapter, edge: action, targetMs: timeMs - 10_000 }, DURATION_MS);
  const range = findInsertionRange(chapters, timeMs, DURATION_MS);
  return range ? insertChapter(chapters, range) : chapters;
}

it('leaves a timeline that the server accepts after any edits', () => {
  const edit = fc.record({
    action: fc.constantFrom('startMs', 'endMs', 'insert', 'join'),
    index: fc.nat(),
    timeMs: fc.nat(DURATION_MS + 20_000),
  });
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const chapters = edits.reduce(applyEdit, CHAPTERS).map((range) => ({ ...range, title: 'Part' }));
      timelineSchema.validateSync({ chapters });
      expect(findOverlap(chapters)).toBeNull();
      expect(chapters.at(-1).endMs).toBeLessThanOrEqual(DURATION_MS);
    }),
    { seed: 1 },
  );
});
