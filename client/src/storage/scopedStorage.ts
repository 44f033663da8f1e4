import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createSerialRunner } from './serialRunner';

export type DeviceStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

export type StorageEntry = [key: string, text: string];

/** The keys under one prefix. Operations run in the order of their calls. */
export interface ScopedStorage {
  readAll(): Promise<StorageEntry[]>;
  /** Removes `removedKeys` only once `entries` are written. */
  update(entries: StorageEntry[], removedKeys: string[]): Promise<void>;
  /** Removes every key, and ignores all later updates. */
  destroy(): Promise<void>;
}

export function createScopedStorage(storage: DeviceStorage, prefix: string): ScopedStorage {
  const runInOrder = createSerialRunner();
  let isDestroyed = false;

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  // AsyncStorage rejects empty lists.
  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  return {
    readAll: () =>
      runInOrder(async () => {
        const keys = await listKeys();
        const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
        return entries.flatMap(([key, text]): StorageEntry[] =>
          text === null ? [] : [[key.slice(prefix.length), text]],
        );
      }),
    update: (entries, removedKeys) =>
      runInOrder(async () => {
        if (isDestroyed) return;
        if (entries.length > 0) await storage.multiSet(entries.map(([key, text]) => [prefix + key, text]));
        await removeKeys(removedKeys.map((key) => prefix + key));
      }),
    destroy() {
      isDestroyed = true;
      return runInOrder(async () => removeKeys(await listKeys()));
    },
  };
}
