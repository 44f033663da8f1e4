import { expect, test } from 'vitest';
import { getCountSpan, listPassages, splitIntoBeats } from './passages';

const GRID = { beatMs: 500, firstCountMs: 100 };

const splitRange = (startMs, endMs) => splitIntoBeats({ range: { startMs, endMs }, frames: [] }, GRID);

test('less than half a beat at either end joins its neighbour', () => {
  expect(splitRange(0, 1700).map(({ range }) => range)).toEqual([
    { startMs: 0, endMs: 600 },
    { startMs: 600, endMs: 1100 },
    { startMs: 1100, endMs: 1700 },
  ]);
});

test('a range shorter than a beat is one beat', () => {
  expect(splitRange(550, 700).map(({ range }) => range)).toEqual([{ startMs: 550, endMs: 700 }]);
});

test('passages stay within one eight', () => {
  const firstCounts = listPassages(splitRange(100, 6100), GRID).map(
    ({ range }) => getCountSpan(range, GRID).firstCount,
  );
  expect(firstCounts).toEqual([1, 2, 3, 4, 5, 1]);
});
