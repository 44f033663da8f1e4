import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useEffect, useMemo } from 'react';
import type { Routine, RoutineDetail } from '@glowstep/core/contract/routines';
import { useApi } from '../provider/AccountContext';
import type { MediaCache } from '../storage/mediaCache';
import type { PagedData } from '../storage/persistQueryCache';
import { getApiError } from './apiErrors';
import { useCoverPrefetch } from './coverDownloads';
import { createPagingOptions } from './paging';
import { STALE_TIME_MS } from './queryClient';

const CATALOGUE_KEY = ['catalogue'];
const ROUTINE_KEY = ['routine'];
const RECENT_DETAIL_COUNT = 50;

/** Every published routine, newest first. The first page shows at once, and the others follow. */
export function useCatalogue() {
  const api = useApi();
  const { data, error, isPaused, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: CATALOGUE_KEY,
    ...createPagingOptions<Routine>(api, '/routines'),
  });

  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage({ cancelRefetch: false });
  }, [data, hasNextPage, isFetching, error, fetchNextPage]);

  useCoverPrefetch(data?.pages[0].items);

  const routines = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return { data: routines, error, isPaused, isFetching: isFetching || (hasNextPage && !error), refetch };
}

/** A routine as the cached catalogue lists it, for use until its detail arrives. */
export function useCachedRoutineSummary(routineId: string): Routine | undefined {
  const catalogue = useQueryClient().getQueryData<PagedData<Routine>>(CATALOGUE_KEY);
  return catalogue?.pages.flatMap(({ items }) => items).find(({ id }) => id === routineId);
}

/** False when the routine was locked at the time of the request. */
export function hasMediaUrls(routine: RoutineDetail): boolean {
  return routine.chapters.some(({ videoUrl }) => videoUrl !== null);
}

export function createRoutineQuery(api: AxiosInstance, routineId: string) {
  return queryOptions({
    queryKey: [...ROUTINE_KEY, routineId],
    queryFn: async () => (await api.get<RoutineDetail>(`/routines/${encodeURIComponent(routineId)}`)).data,
    // A subscription may unlock the routine at any moment.
    staleTime: ({ state }) => (state.data && hasMediaUrls(state.data) ? STALE_TIME_MS : 0),
  });
}

export function useRoutine(routineId: string) {
  const { data, error, isPaused, isFetching, refetch } = useQuery(createRoutineQuery(useApi(), routineId));
  const isUnpublished = getApiError(error)?.code === 'notFound';
  return { data: isUnpublished ? undefined : data, error, isPaused, isFetching, refetch };
}

/** Call after anything that changes what learners see, such as publishing. */
export async function invalidateRoutines(queryClient: QueryClient): Promise<void> {
  await Promise.all(
    [CATALOGUE_KEY, ROUTINE_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

/** Drops cached details, except the most recent ones and those that a stored video needs. */
export async function pruneRoutineDetails(queryClient: QueryClient, mediaCache: MediaCache): Promise<void> {
  const olderQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: ROUTINE_KEY })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(RECENT_DETAIL_COUNT);
  for (const { queryKey } of olderQueries) {
    const { chapters = [], joinedMedia } = queryClient.getQueryData<RoutineDetail>(queryKey) ?? {};
    const videoUrls = [...chapters, joinedMedia].flatMap((media) => media?.videoUrl ?? []);
    const storedUris = await Promise.all(videoUrls.map(mediaCache.findUri));
    if (storedUris.every((uri) => uri === null)) queryClient.removeQueries({ queryKey, type: 'inactive' });
  }
}
