import { beforeAll, expect, test, vi } from 'vitest';
import { countStreakDays } from './streak';

beforeAll(() => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  return () => vi.unstubAllEnvs();
});

function createSessions(timestamps, durationSec = 300) {
  return timestamps.map((startedAt) => ({ startedAt, durationSec }));
}

test('a streak continues across the spring clock change', () => {
  const sessions = createSessions([
    '2026-03-28T23:30+01:00',
    '2026-03-29T23:30+02:00',
    '2026-03-30T00:10+02:00',
  ]);
  expect(countStreakDays(sessions, new Date('2026-03-30T00:30+02:00'))).toBe(3);
});

test('a streak continues across the autumn clock change', () => {
  const sessions = createSessions([
    '2026-10-24T00:10+02:00',
    '2026-10-25T23:50+01:00',
    '2026-10-26T23:30+01:00',
  ]);
  expect(countStreakDays(sessions, new Date('2026-10-26T23:45+01:00'))).toBe(3);
});

test('a day without dancing so far does not break the streak', () => {
  expect(
    countStreakDays(createSessions(['2026-06-01T10:00', '2026-06-02T10:00']), new Date('2026-06-03T20:00')),
  ).toBe(2);
});

test('a missed day ends the streak', () => {
  expect(
    countStreakDays(createSessions(['2026-06-01T10:00', '2026-06-03T10:00']), new Date('2026-06-03T20:00')),
  ).toBe(1);
});

test('the sessions of one day add up', () => {
  expect(
    countStreakDays(
      createSessions(['2026-06-03T08:00', '2026-06-03T18:00'], 150),
      new Date('2026-06-03T20:00'),
    ),
  ).toBe(1);
});

test('299 seconds do not qualify a day', () => {
  expect(countStreakDays(createSessions(['2026-06-03T08:00'], 299), new Date('2026-06-03T20:00'))).toBe(0);
});
