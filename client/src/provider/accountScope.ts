import { nanoid } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { Credentials } from '../interfaces/TokenStore';
import { createApi } from '../services/createApi';
import { createQueryClient } from '../services/queryClient';
import { persistQueryCache } from '../storage/persistQueryCache';
import { createScopedStorage, type DeviceStorage } from '../storage/scopedStorage';
import { createAppStore, type AppStore } from '../store/store';
import { persistQueue } from '../sync/persistQueue';
import { createQueueSender } from '../sync/queueSender';
import { cacheAcceptedChange } from '../sync/syncedQueries';

/** Everything that holds or sends one account's data. No part of it is reused for another account. */
export interface AccountScope {
  /** Unique to this instance. */
  id: string;
  /** Null while nobody is signed in. */
  credentials: Credentials | null;
  api: AxiosInstance;
  queryClient: QueryClient;
  store: AppStore;
  /** Sends every queued change now. Resolves after the attempt, whatever its outcome. */
  sync(): Promise<void>;
  /** Changes that are queued afterwards are still stored. */
  stopSync(): void;
  deleteStoredCache(): Promise<void>;
  deleteStoredQueue(): Promise<void>;
}

interface AccountScopeOptions {
  credentials: Credentials | null;
  apiOrigin: string;
  storage: DeviceStorage;
  onUnauthorized(): void;
  onStorageError(): void;
}

export async function openAccountScope(options: AccountScopeOptions): Promise<AccountScope> {
  const { credentials, apiOrigin, storage, onUnauthorized, onStorageError } = options;
  const keyPrefix = `glowstep.account.${credentials?.userId ?? 'anonymous'}`;
  const cacheStorage = createScopedStorage(storage, `${keyPrefix}.cache.`);
  const queueStorage = createScopedStorage(storage, `${keyPrefix}.queue.`);

  const api = createApi(apiOrigin, credentials?.token ?? null, onUnauthorized);
  const queryClient = createQueryClient();
  const store = createAppStore();
  const queue = persistQueue(store, queueStorage, onStorageError);
  await Promise.all([queue.restore(), persistQueryCache(queryClient, cacheStorage)]).catch(onStorageError);
  const sender = createQueueSender(api, store, (change) => cacheAcceptedChange(api, queryClient, change));

  return {
    id: nanoid(),
    credentials,
    api,
    queryClient,
    store,
    sync: () => queue.restore().catch(onStorageError).then(sender.sendQueue),
    stopSync: sender.stop,
    deleteStoredCache: cacheStorage.destroy,
    deleteStoredQueue: queueStorage.destroy,
  };
}
