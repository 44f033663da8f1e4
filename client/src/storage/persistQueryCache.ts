import type { InfiniteData, Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { mixed, number, object, string, type InferType } from 'yup';
import type { Page } from '@glowstep/core/contract/paging';
import type { ScopedStorage, StorageEntry } from './scopedStorage';
import { createStoredFormat } from './storedFormat';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's data on the device. A paged query keeps the leading pages that fit. */
      maxStoredLength?: number;
    };
  }
}

/** A query's data, or one page of it: no value grows with a list, and a change rewrites only its page. */
const recordSchema = object({
  queryKey: mixed<QueryKey>(Array.isArray).required(),
  updatedAt: number().required(),
  data: mixed().nullable().defined(),
  page: object({ index: number().required(), cursor: string().nullable().defined() }).nullable(),
});
type CacheRecord = InferType<typeof recordSchema>;
const recordFormat = createStoredFormat(1, recordSchema);

export type PagedData<Item> = InfiniteData<Page<Item>, string | null>;

function isPagedData(data: unknown): data is PagedData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function splitIntoRecords({ queryKey, state: { data, dataUpdatedAt: updatedAt } }: Query): CacheRecord[] {
  if (!isPagedData(data)) return [{ queryKey, updatedAt, data: data ?? null, page: null }];
  return data.pages.map((pageData, index) => ({
    queryKey,
    updatedAt,
    data: pageData,
    page: { index, cursor: data.pageParams[index] },
  }));
}

function restoreRecord(queryClient: QueryClient, { queryKey, updatedAt, data, page }: CacheRecord): void {
  if (!page) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
    return;
  }
  const { pages = [], pageParams = [] } = queryClient.getQueryData<PagedData<unknown>>(queryKey) ?? {};
  // Another browser tab may have written pages of a different fetch.
  const isContiguous = page.index === pages.length && page.cursor === (pages.at(-1)?.nextCursor ?? null);
  if (!isContiguous) return;
  queryClient.setQueryData(
    queryKey,
    { pages: [...pages, data], pageParams: [...pageParams, page.cursor] },
    { updatedAt },
  );
}

/** Restores the stored queries as stale data, then stores every query that has `meta.maxStoredLength`. */
export async function persistQueryCache(queryClient: QueryClient, storage: ScopedStorage): Promise<void> {
  const storedRecords = new Map<string, { data: unknown; length: number }>();

  function storeRecords({ queryHash, meta }: Query, records: CacheRecord[]): void {
    const obsoleteKeys = new Set([...storedRecords.keys()].filter((key) => key.startsWith(`${queryHash}.`)));
    const entries: StorageEntry[] = [];
    let remainingLength = meta?.maxStoredLength ?? 0;
    for (const [index, record] of records.entries()) {
      const key = `${queryHash}.${index}`;
      const stored = storedRecords.get(key);
      const text = stored?.data === record.data ? null : recordFormat.serialize(record);
      const length = text?.length ?? stored?.length ?? 0;
      remainingLength -= length;
      if (remainingLength < 0) break;
      if (text !== null) entries.push([key, text]);
      storedRecords.set(key, { data: record.data, length });
      obsoleteKeys.delete(key);
    }
    for (const key of obsoleteKeys) storedRecords.delete(key);
    // The server has this data, so a failed write is only repeated after the next fetch.
    storage.update(entries, [...obsoleteKeys]).catch(() => {
      for (const [key] of entries) storedRecords.set(key, { data: undefined, length: 0 });
    });
  }

  const records = (await storage.readAll()).flatMap(([key, text]) => {
    const record = recordFormat.parse(text);
    storedRecords.set(key, { data: record?.data, length: text.length });
    return record ?? [];
  });
  records.sort((first, second) => (first.page?.index ?? 0) - (second.page?.index ?? 0));
  for (const record of records) restoreRecord(queryClient, record);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  queryClient.getQueryCache().subscribe((event) => {
    const query: Query = event.query;
    if (query.meta?.maxStoredLength === undefined) return;
    if (event.type === 'removed') storeRecords(query, []);
    if (event.type === 'updated' && event.action.type === 'success')
      storeRecords(query, splitIntoRecords(query));
  });
}
