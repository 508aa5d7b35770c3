import { getStorageKey, serializeRecord } from '@/storage/record';

/** An in-memory KeyValueStorage. `shouldFailRead` and `shouldFailWrite` inject faults by key. */
export function createMemoryStorage() {
  const storage = {
    items: new Map(),
    shouldFailRead: (_key) => false,
    shouldFailWrite: (_key) => false,
    async getItem(key) {
      if (storage.shouldFailRead(key)) throw new Error(`Simulated read failure for key ${key}`);
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.shouldFailWrite(key)) throw new Error(`Simulated write failure for key ${key}`);
      storage.items.set(key, value);
    },
    /** Stores the store's initial value with `changes` applied. */
    seedStore(store, changes) {
      storage.items.set(getStorageKey(store), serializeRecord(store, { ...store.initialValue, ...changes }));
    },
    readStore(store) {
      const text = storage.items.get(getStorageKey(store));
      return text === undefined ? store.initialValue : JSON.parse(text).value;
    },
  };
  return storage;
}
