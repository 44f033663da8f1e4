import { expect, test } from 'vitest';
import { createVideoClock } from './videoClock';

/** Playing at 0.5×, and last reported at 1,050 ms of video and 10,100 ms of real time. */
function createRunningClock() {
  const clock = createVideoClock();
  clock.setRate(0.5);
  clock.reportPosition(1000, 10_000);
  clock.reportPosition(1050, 10_100);
  return clock;
}

test('extrapolates at the playback rate after the last report', () => {
  expect(createRunningClock().getPosition(10_120)).toBe(1060);
});

test('gives the position at a past capture time', () => {
  const clock = createRunningClock();
  clock.reportPosition(1050, 10_400);
  expect(clock.getPosition(10_040)).toBe(1020);
});

test('holds while the player reports a stall', () => {
  const clock = createRunningClock();
  clock.reportPosition(1050, 10_200);
  expect(clock.getPosition(10_300)).toBe(1050);
});

test('stops extrapolating when the reports stop', () => {
  expect(createRunningClock().getPosition(60_000)).toBe(1175);
});

test('rejects a report from before a seek', () => {
  const clock = createRunningClock();
  clock.reportSeek(0, 10_110);
  expect(clock.reportPosition(1060, 10_120)).toBe(false);
  expect(clock.getPosition(10_130)).toBe(0);
});

test('accepts the player’s position when a seek is never confirmed', () => {
  const clock = createRunningClock();
  clock.reportSeek(0, 10_110);
  expect(clock.reportPosition(1600, 11_200)).toBe(true);
});
