import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { User } from '@glowstep/core/contract/profile';
import type { DurationTotals, Session } from '@glowstep/core/contract/sessions';
import { useAccount, useApi } from '../provider/AccountContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { changeQueued, type QueueEntry } from '../store/syncQueueSlice';
import { applyToSessions } from '../sync/changes';
import { createHistoryQuery, DURATION_TOTALS_KEY } from '../sync/syncedQueries';
import { PROFILE_KEY } from './profile';

export interface HistorySession extends Session {
  pendingSync: boolean;
  /** The server refused the session, so it exists on this device only. */
  isRefused: boolean;
}

/** The server's sessions with the queued changes applied, newest first. */
export function buildHistory(pages: { items: Session[] }[], queue: QueueEntry[]): HistorySession[] {
  const entriesBySessionId = new Map(
    queue.flatMap((entry) => (entry.change.type === 'saveSession' ? [[entry.change.session.id, entry]] : [])),
  );
  const sessions = applyToSessions(
    pages.flatMap(({ items }) => items),
    queue.map(({ change }) => change),
  );
  return sessions.map((session) => {
    const entry = entriesBySessionId.get(session.id);
    return { ...session, pendingSync: entry !== undefined, isRefused: entry?.isRefused ?? false };
  });
}

export function useSessionHistory() {
  const { data, error, isPaused, isFetching, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery(createHistoryQuery(useApi()));
  const queue = useAppSelector((state) => state.syncQueue);
  const history = useMemo(() => {
    const sessions = buildHistory(data?.pages ?? [], queue);
    return data || sessions.length > 0 ? sessions : undefined;
  }, [data, queue]);
  return {
    data: history,
    error,
    isPaused,
    isFetching,
    isFetchingNextPage,
    hasNextPage,
    fetchNextPage,
    refetch,
  };
}

/** A cached result may be for an earlier `before`, which it names. */
export function useDurationTotals(before: string, isEnabled: boolean): DurationTotals | undefined {
  const api = useApi();
  return useQuery({
    queryKey: DURATION_TOTALS_KEY,
    queryFn: async () => (await api.get<DurationTotals>('/sessions/durations', { params: { before } })).data,
    enabled: isEnabled,
  }).data;
}

/** Call the result again as the session grows. It stores nothing while history is off. */
export function useRecordSession(): (session: Session) => void {
  const { queryClient, store } = useAccount().scope;
  return useCallback(
    (session) => {
      if (queryClient.getQueryData<User>(PROFILE_KEY)?.saveHistory === false) return;
      store.dispatch(changeQueued({ type: 'saveSession', session }));
    },
    [queryClient, store],
  );
}

export function useDeleteSession(): (sessionId: string) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (sessionId) => void dispatch(changeQueued({ type: 'deleteSession', sessionId })),
    [dispatch],
  );
}

export function useDeleteHistory(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(
    () => void dispatch(changeQueued({ type: 'deleteHistory', until: new Date().toISOString() })),
    [dispatch],
  );
}
