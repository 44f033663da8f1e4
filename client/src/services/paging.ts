import type { AxiosInstance } from 'axios';
import type { Page } from '@glowstep/core/contract/paging';
import { STALE_TIME_MS } from './queryClient';

/** The infinite-query options of a cursor-paged API list. */
export function createPagingOptions<Item>(api: AxiosInstance, path: string) {
  return {
    queryFn: async ({ pageParam }: { pageParam: string | null }) =>
      (await api.get<Page<Item>>(path, { params: { cursor: pageParam } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    // A refetch requests every loaded page again, so longer lists are refetched less often.
    staleTime: ({ state }: { state: { data?: { pages: unknown[] } } }) =>
      STALE_TIME_MS * (state.data?.pages.length ?? 1),
  };
}
