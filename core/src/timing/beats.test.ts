import { expect, test } from 'vitest';
import { getAdjacentBeatTime, getBeatTime, getCount } from './beats';

const GRID = { beatMs: 500, firstCountMs: 200 };

test.each([
  [0, 8],
  [200, 1],
  [690, 1],
  [700, 2],
  [4190, 8],
  [4200, 1],
])('the count at %i ms is %i', (tMs, expected) => {
  expect(getCount(GRID, tMs)).toBe(expected);
});

test.each([
  [900, 1, 1200],
  [900, -1, 700],
  [700, 1, 1200],
  [700, -1, 200],
] as const)('a step from %i ms in direction %i lands on %i ms', (tMs, direction, expected) => {
  expect(getAdjacentBeatTime(GRID, tMs, direction)).toBe(expected);
});

test('stepping visits every beat of a grid with a fractional beat length', () => {
  const grid = { beatMs: 60_000 / 104, firstCountMs: 0 };
  let tMs = 0;
  for (let step = 0; step < 100; step++) tMs = getAdjacentBeatTime(grid, tMs, 1);
  expect(tMs).toBe(getBeatTime(grid, 100));
});
