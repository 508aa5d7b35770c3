import { subscribe } from 'valtio';

import { getStoreValue, type PersistentStore } from './persistentStore';
import { getStorageKey, type KeyValueStorage, serializeRecord } from './record';
import { storageStatus } from './storageStatus';

const RETRY_DELAY_MS = 2000;

/** Stores whose current value is not in storage, in the order of their first change. */
const dirtyStores = new Set<PersistentStore>();
let idleListeners: (() => void)[] = [];

/** Resolves once every change made so far is in storage. Stays pending while writes fail. */
export function waitForWrites(): Promise<void> {
  return dirtyStores.size === 0 ? Promise.resolve() : new Promise((resolve) => idleListeners.push(resolve));
}

/** Writes each changed store, one record at a time, and retries after a failure. Returns a stop function. */
export function startWriteQueue(storage: KeyValueStorage, stores: PersistentStore[]): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function writeDirtyStores(): Promise<void> {
    // A Set iterator also visits the stores that are added during the loop.
    for (const store of dirtyStores) {
      const value = getStoreValue(store);
      await storage.setItem(getStorageKey(store), serializeRecord(store, value));
      if (isStopped) return;
      dirtyStores.delete(store);
      if (getStoreValue(store) !== value) dirtyStores.add(store);
    }
  }

  async function flushQueue(): Promise<void> {
    const hasSucceeded = await writeDirtyStores().then(
      () => true,
      () => false,
    );
    if (isStopped) return;
    timer = undefined;
    storageStatus.hasWriteError = !hasSucceeded;
    if (dirtyStores.size > 0) return scheduleFlush(hasSucceeded ? 0 : RETRY_DELAY_MS);
    idleListeners.splice(0).forEach((resolve) => resolve());
  }

  function scheduleFlush(delayMs: number): void {
    timer ??= setTimeout(flushQueue, delayMs);
  }

  function markDirty(store: PersistentStore): void {
    dirtyStores.add(store);
    // Serialisation runs in its own task, so it does not delay the frame that shows the change.
    scheduleFlush(0);
  }

  const unsubscribers = stores.map((store) => subscribe(store.state, () => markDirty(store), true));

  return function stopWriteQueue() {
    isStopped = true;
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    dirtyStores.clear();
    idleListeners = [];
    storageStatus.hasWriteError = false;
  };
}
