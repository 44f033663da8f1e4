import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { createAccountManager } from '../../src/provider/accountManager';
import { buildHistory } from '../../src/services/sessions';
import { changeQueued } from '../../src/store/syncQueueSlice';
import type { Change } from '../../src/sync/changes';
import { createHistoryQuery } from '../../src/sync/syncedQueries';
import { createMemoryStorage } from './memoryStorage';

/** The app's real data layer, on device storage that is kept in memory. */
export async function startDevice(apiOrigin: string, storedValues = new Map<string, string>()) {
  const tokenStore = {
    read: async () => JSON.parse(storedValues.get('credentials') ?? 'null'),
    write: async (credentials) => void storedValues.set('credentials', JSON.stringify(credentials)),
    clear: async () => void storedValues.delete('credentials'),
  };
  let manager;

  async function launchApp() {
    device.storage = createMemoryStorage(storedValues);
    const onStorageError = () => device.storageErrorCount++;
    manager = createAccountManager({ apiOrigin, tokenStore, storage: device.storage, onStorageError });
    await manager.restore();
  }

  const device = {
    storage: createMemoryStorage(storedValues),
    storageErrorCount: 0,
    getScope: () => manager.getScope(),
    getQueue: () => device.getScope().store.getState().syncQueue,
    signIn: ({ token, user }) => manager.signIn({ token, user: { id: user.id } }),
    signOut: () => manager.signOut(device.getScope()),
    queueChange: (change: Change) => device.getScope().store.dispatch(changeQueued(change)),
    saveSession: (session) => device.queueChange({ type: 'saveSession', session }),
    sync: () => device.getScope().sync(),
    fetchHistory() {
      const { api, queryClient } = device.getScope();
      return queryClient.prefetchInfiniteQuery({
        ...createHistoryQuery(api),
        staleTime: 0,
        retry: false,
        pages: 10,
      });
    },
    /** The rows that the Progress screen lists. */
    getHistory() {
      const { api, queryClient } = device.getScope();
      const pages = queryClient.getQueryData(createHistoryQuery(api).queryKey)?.pages ?? [];
      return buildHistory(pages, device.getQueue());
    },
    /** Requests in flight still reach the server, but this instance can no longer write to the device. */
    async kill() {
      await waitForNextTask();
      device.storage.values = new Map();
      device.getScope().stopSync();
      device.getScope().queryClient.clear();
    },
    async restart() {
      await device.kill();
      await launchApp();
    },
  };
  await launchApp();
  return device;
}
