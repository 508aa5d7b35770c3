import { type PersistentStore, updateStore } from './persistentStore';
import { getStorageKey, type KeyValueStorage, parseRecord, serializeRecord } from './record';
import { storageStatus } from './storageStatus';

/** Copies a corrupt record to a backup key before it is replaced by the store's initial value. */
async function replaceCorruptRecord(
  storage: KeyValueStorage,
  store: PersistentStore,
  text: string,
  now: Date,
): Promise<void> {
  const key = getStorageKey(store);
  await storage.setItem(`${key}.corrupt.${now.getTime()}`, text);
  await storage.setItem(key, serializeRecord(store, store.initialValue));
}

/** Loads every store. Rejects before any write if a read fails or a record has a newer format. */
export async function hydrateStores(storage: KeyValueStorage, stores: PersistentStore[], now: Date): Promise<void> {
  const records = await Promise.all(
    stores.map(async (store) => {
      const text = await storage.getItem(getStorageKey(store));
      return { store, text, value: text === null ? store.initialValue : parseRecord(store, text) };
    }),
  );

  storageStatus.hasCorruptRecord = records.some(({ value }) => value === undefined);
  for (const { store, text, value } of records) {
    if (text !== null && value === undefined) await replaceCorruptRecord(storage, store, text, now);
    updateStore(store, () => value ?? store.initialValue);
  }
}
