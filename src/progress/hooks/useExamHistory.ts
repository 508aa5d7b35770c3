import { z } from 'zod';

import { createPersistentStore, updateStore, useStoreValue } from '@/storage/persistentStore';

import { type FinishedAttempt, finishedAttemptSchema } from '../finishedAttempt';

export const examHistoryStore = createPersistentStore<{ attempts: FinishedAttempt[] }>({
  name: 'examHistory',
  version: 1,
  schema: z.object({ attempts: z.array(finishedAttemptSchema) }),
  initialValue: { attempts: [] },
});

/** Finished attempts, oldest first. */
export function useExamHistory(): FinishedAttempt[] {
  return useStoreValue(examHistoryStore).attempts;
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
