import { expect, test } from 'vitest';
import { getWeeklyMinutes } from './weeklyMinutes';

const FRIDAY = new Date('2027-01-08T12:00');

test('a week runs from Monday to Sunday in local time', () => {
  const sessions = [
    { startedAt: '2027-01-03T23:50', durationSec: 600 },
    { startedAt: '2027-01-04T00:00', durationSec: 90 },
    { startedAt: '2027-01-08T09:00', durationSec: 90 },
  ];
  expect(getWeeklyMinutes(sessions, FRIDAY).map(({ minutes }) => minutes)).toEqual([0, 0, 0, 0, 10, 3]);
});

test('the first week starts five Mondays before the current one', () => {
  expect(getWeeklyMinutes([], FRIDAY)[0].weekStart).toEqual(new Date('2026-11-30T00:00'));
});
