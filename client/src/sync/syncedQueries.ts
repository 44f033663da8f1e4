import { infiniteQueryOptions, queryOptions, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { ChapterProgress } from '@glowstep/core/contract/progress';
import type { DurationTotals, Session } from '@glowstep/core/contract/sessions';
import { createPagingOptions } from '../services/paging';
import type { PagedData } from '../storage/persistQueryCache';
import { applyToProgress, applyToSessions, compareNewestFirst, isDeletedBy, type Change } from './changes';

const PROGRESS_KEY = ['progress'];
const HISTORY_KEY = ['sessions'];
export const DURATION_TOTALS_KEY = ['durationTotals'];

export function createProgressQuery(api: AxiosInstance) {
  return queryOptions({
    queryKey: PROGRESS_KEY,
    queryFn: async () => (await api.get<ChapterProgress[]>('/progress')).data,
  });
}

export function createHistoryQuery(api: AxiosInstance) {
  return infiniteQueryOptions({ queryKey: HISTORY_KEY, ...createPagingOptions<Session>(api, '/sessions') });
}

/** The index of the page whose range holds `session`, or -1 when that page is not loaded. */
function findPageIndex({ pages }: PagedData<Session>, session: Session): number {
  return pages.findIndex(({ items, nextCursor }, index) => {
    const oldestSession = items.at(-1);
    if (!oldestSession) return index === pages.length - 1;
    return nextCursor === null || compareNewestFirst(session, oldestSession) <= 0;
  });
}

function applyToHistory(history: PagedData<Session>, change: Change): PagedData<Session> {
  const savedPageIndex = change.type === 'saveSession' ? findPageIndex(history, change.session) : -1;
  const pages = history.pages.map((page, index) =>
    index === savedPageIndex || page.items.some((session) => isDeletedBy(session, change))
      ? { ...page, items: applyToSessions(page.items, [change]) }
      : page,
  );
  return { ...history, pages };
}

/** Resolves to true when the query has to be fetched again. */
async function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): Promise<boolean> {
  // A response in flight may predate the change, and would overwrite it.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  if (wasFetching) await queryClient.cancelQueries({ queryKey });
  const { data, dataUpdatedAt, isInvalidated } = queryClient.getQueryState<Data>(queryKey) ?? {};
  if (data) queryClient.setQueryData(queryKey, update(data), { updatedAt: dataUpdatedAt });
  // `setQueryData` clears the invalidation, but the rest of the data is no fresher than before.
  if (wasFetching || isInvalidated) await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  return wasFetching || !data;
}

function changesEarlierTotals(queryClient: QueryClient, change: Change): boolean {
  const { before = '' } = queryClient.getQueryData<DurationTotals>(DURATION_TOTALS_KEY) ?? {};
  return change.type !== 'saveSession' || change.session.startedAt < before;
}

/** Writes a change that the server has accepted into the cached server state. */
export async function cacheAcceptedChange(
  api: AxiosInstance,
  queryClient: QueryClient,
  change: Change,
): Promise<void> {
  if (change.type === 'saveProgress') {
    const update = (records: ChapterProgress[]) => applyToProgress(records, [change]);
    const needsFetch = await updateQueryData(queryClient, PROGRESS_KEY, update);
    if (needsFetch) void queryClient.prefetchQuery(createProgressQuery(api));
  } else {
    const update = (history: PagedData<Session>) => applyToHistory(history, change);
    const needsFetch = await updateQueryData(queryClient, HISTORY_KEY, update);
    if (needsFetch) void queryClient.prefetchInfiniteQuery(createHistoryQuery(api));
    if (changesEarlierTotals(queryClient, change))
      void queryClient.invalidateQueries({ queryKey: DURATION_TOTALS_KEY });
  }
}
