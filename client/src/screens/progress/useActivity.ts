import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { useEffect } from 'react';
import { countStreakDays } from '@glowstep/core/progress/streak';
import { getWeeklyMinutes } from '@glowstep/core/progress/weeklyMinutes';
import type { useSessionHistory } from '../../services/sessions';

/** The streak and the weekly totals. History pages load until they reach past both. */
export function useActivity({
  data: sessions = [],
  hasNextPage,
  isFetching,
  error,
  fetchNextPage,
}: ReturnType<typeof useSessionHistory>) {
  const now = new Date();
  const weeks = getWeeklyMinutes(sessions, now);
  const streakDayCount = countStreakDays(sessions, now);

  // The day that ended the streak must be loaded in full, as more of its sessions could extend the streak.
  const requiredSince = min([weeks[0].weekStart, subDays(now, streakDayCount + 2)]).toISOString();
  const isCovered = sessions.some(({ startedAt, pendingSync }) => !pendingSync && startedAt < requiredSince);
  const isNextPageRequired = hasNextPage && !isCovered && !isFetching && !error;

  useEffect(() => {
    if (isNextPageRequired) void fetchNextPage();
  }, [isNextPageRequired, sessions.length, fetchNextPage]);

  return { weeks, streakDayCount };
}
