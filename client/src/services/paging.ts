import type { AxiosInstance } from 'axios';
import type { Page } from '@glowstep/core/contract/paging';

/** The infinite-query options of a cursor-paged API list. */
export function createPagingOptions<Item>(api: AxiosInstance, path: string) {
  return {
    queryFn: async ({ pageParam }: { pageParam: string | null }) =>
      (await api.get<Page<Item>>(path, { params: { cursor: pageParam } })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
  };
}
