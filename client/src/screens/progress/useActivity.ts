import { subDays } from 'date-fns/subDays';
import { useEffect } from 'react';
import { countStreakDays } from '@glowstep/core/progress/streak';
import { getWeeklyMinutes } from '@glowstep/core/progress/weeklyMinutes';
import { useDurationTotals, type useSessionHistory } from '../../services/sessions';

/** The streak and the weekly totals. History pages load until they cover the chart's weeks. */
export function useActivity({
  data: sessions = [],
  hasNextPage,
  isFetching,
  error,
  fetchNextPage,
}: ReturnType<typeof useSessionHistory>) {
  const now = new Date();
  const weeks = getWeeklyMinutes(sessions, now);
  const chartStart = weeks[0].weekStart.toISOString();

  const isChartCovered = sessions.some(
    ({ startedAt, pendingSync }) => !pendingSync && startedAt < chartStart,
  );
  const isNextPageRequired = hasNextPage && !isChartCovered && !isFetching && !error;
  useEffect(() => {
    if (isNextPageRequired) void fetchNextPage();
  }, [isNextPageRequired, sessions.length, fetchNextPage]);

  // A streak that reaches past the chart continues in the server's totals, not through every page of history.
  const loadedStreakDayCount = countStreakDays(sessions, now);
  const isStreakLonger = hasNextPage && subDays(now, loadedStreakDayCount + 1).toISOString() < chartStart;
  const earlier = useDurationTotals(chartStart, isStreakLonger);
  if (!isStreakLonger || !earlier) return { weeks, streakDayCount: loadedStreakDayCount };

  const laterSessions = sessions.filter(({ startedAt }) => startedAt >= earlier.before);
  return { weeks, streakDayCount: countStreakDays([...earlier.totals, ...laterSessions], now) };
}
