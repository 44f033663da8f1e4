/** The part of AsyncStorage that the app uses. Writes fail while `isFull` is set. */
export function createMemoryStorage(values = new Map<string, string>()) {
  const storage = {
    values,
    isFull: false,
    getAllKeys: async () => [...storage.values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, storage.values.get(key) ?? null]),
    async multiSet(entries) {
      if (storage.isFull) throw new Error('The database or disk is full.');
      for (const [key, text] of entries) storage.values.set(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) storage.values.delete(key);
    },
  };
  return storage;
}
