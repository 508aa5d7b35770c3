import { proxy, useSnapshot } from 'valtio';

type StorageStatus = { hasWriteError: boolean; hasCorruptRecord: boolean };

export const storageStatus = proxy<StorageStatus>({ hasWriteError: false, hasCorruptRecord: false });

export function useStorageStatus(): StorageStatus {
  return useSnapshot(storageStatus);
}

export function dismissCorruptRecordNotice(): void {
  storageStatus.hasCorruptRecord = false;
}
