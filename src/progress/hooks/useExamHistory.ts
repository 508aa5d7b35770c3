import * as v from 'valibot';

import { createPersistentStore, updateStore } from '@/storage/persistentStore';
import { useFocusedStoreValue } from '@/storage/useFocusedStoreValue';

import { type FinishedAttempt, finishedAttemptSchema } from '../finishedAttempt';

export const examHistoryStore = createPersistentStore<{ attempts: FinishedAttempt[] }>({
  name: 'examHistory',
  version: 1,
  schema: v.object({ attempts: v.array(finishedAttemptSchema) }),
  initialValue: { attempts: [] },
});

/** Finished attempts, oldest first. */
export function useExamHistory(): FinishedAttempt[] {
  return useFocusedStoreValue(examHistoryStore).attempts;
}

/** Idempotent on the attempt's id. */
export function addToExamHistory(attempt: FinishedAttempt): void {
  updateStore(examHistoryStore, ({ attempts }) => ({
    attempts: [...attempts.filter(({ id }) => id !== attempt.id), attempt],
  }));
}

export function clearExamHistory(): void {
  updateStore(examHistoryStore, () => examHistoryStore.initialValue);
}
