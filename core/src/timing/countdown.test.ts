import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getCountdownTicks } from './countdown';

const GRID = { beatMs: 500, firstCountMs: 0 };

test.each([
  [1, [0, 500, 1000, 1500, 2000, 2500]],
  [0.75, [333, 1000, 1667, 2333]],
  [0.5, [0, 1000, 2000]],
  [0.25, [0, 1000, 2000]],
])('at %f× the ticks lead into the first beat at that speed', (tempo, expected) => {
  expect(getCountdownTicks(GRID, 0, tempo).map(({ delayMs }) => Math.round(delayMs))).toEqual(expected);
});

test('a run that resumes between two beats is counted in on the beats', () => {
  expect(getCountdownTicks(GRID, 2100, 0.5).map(({ delayMs }) => delayMs)).toEqual([800, 1800, 2800]);
});

test('every countdown shows 2 and 1, and never more than 3', () => {
  const countdown = fc.record({
    bpm: fc.integer({ min: 40, max: 220 }),
    startMs: fc.nat(60_000),
    tempo: fc.constantFrom(0.25, 0.5, 0.75, 0.9, 1),
  });
  const property = fc.property(countdown, ({ bpm, startMs, tempo }) => {
    const ticks = getCountdownTicks({ beatMs: 60_000 / bpm, firstCountMs: 0 }, startMs, tempo);
    expect([...new Set([3, ...ticks.map(({ secondsLeft }) => secondsLeft)])]).toEqual([3, 2, 1]);
  });
  fc.assert(property, { seed: 1 });
});
