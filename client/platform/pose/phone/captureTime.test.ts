import { expect, test } from 'vitest';
import { createCaptureClock, getCaptureTime } from './captureTime';

const EPOCH_MS = 1_800_000_000_000;

/** Each frame is `[timestamp, arrivedAtMs]`; times in and out are relative to `EPOCH_MS`. */
function getCaptureTimes(platform, ...frames) {
  let clock = createCaptureClock(platform);
  return frames.map(([timestamp, arrivedAtMs]) => {
    const result = getCaptureTime(clock, timestamp, EPOCH_MS + arrivedAtMs);
    clock = result.clock;
    return Math.round(result.capturedAtMs - EPOCH_MS);
  });
}

test.each([
  ['ios', 500, 500.1],
  ['android', 500e9, 500.1e9],
])('on %s, a frame that waited keeps its capture time', (platform, firstTimestamp, secondTimestamp) => {
  expect(getCaptureTimes(platform, [firstTimestamp, 0], [secondTimestamp, 160])).toEqual([0, 100]);
});

test('a late first frame does not date the next ones after their arrival', () => {
  expect(getCaptureTimes('ios', [500, 80], [500.1, 100])).toEqual([80, 100]);
});

test('follows a jump of the wall clock', () => {
  expect(getCaptureTimes('ios', [500, 0], [500.1, 60_100], [500.2, 60_230])).toEqual([0, 60_100, 60_200]);
});
