import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { sumDurationsByPeriod, type TimedSession } from './sumDurations';

const MIN_DAILY_DURATION_SEC = 5 * 60;

/**
 * Consecutive local calendar days with at least five minutes danced. Today extends the streak once it
 * qualifies, and does not break it before then.
 */
export function countStreakDays(sessions: TimedSession[], now: Date): number {
  const getDurationSec = sumDurationsByPeriod(sessions, startOfDay);
  const isQualified = (daysAgo: number) => getDurationSec(subDays(now, daysAgo)) >= MIN_DAILY_DURATION_SEC;

  let earlierDayCount = 0;
  while (isQualified(earlierDayCount + 1)) earlierDayCount++;
  return earlierDayCount + (isQualified(0) ? 1 : 0);
}
