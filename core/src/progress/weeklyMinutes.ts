import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';
import { sumDurationsByPeriod, type TimedSession } from './sumDurations';

const WEEK_COUNT = 6;

export interface WeeklyMinutes {
  /** Monday, 00:00 local time. */
  weekStart: Date;
  minutes: number;
}

/** The last six weeks, oldest first, ending with the current one. */
export function getWeeklyMinutes(sessions: TimedSession[], now: Date): WeeklyMinutes[] {
  const getDurationSec = sumDurationsByPeriod(sessions, startOfISOWeek);
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const weekStart = startOfISOWeek(subWeeks(now, WEEK_COUNT - 1 - index));
    return { weekStart, minutes: Math.round(getDurationSec(weekStart) / 60) };
  });
}
