import { pick } from 'es-toolkit/object/pick';
import { Mutex } from 'es-toolkit/promise/mutex';
import { proxy, useSnapshot } from 'valtio';

import { type FeedbackMessage, normalizeFeedbackText } from '@/services/backendContract';
import { isOnline, subscribeToReconnect } from '@/services/connectivity';
import { subscribeToForeground } from '@/services/foreground';
import type { Services } from '@/services/services';

import type { FeedbackDraft } from './drafts';
import { addDraft, getQueuedDrafts, updateDraft } from './hooks/useFeedbackDrafts';

const flushMutex = new Mutex();
const flushState = proxy({ pendingFlushCount: 0 });

export function useIsFlushing(): boolean {
  return useSnapshot(flushState, { sync: true }).pendingFlushCount > 0;
}

async function sendDraft({ backend }: Pick<Services, 'backend'>, draft: FeedbackDraft): Promise<void> {
  try {
    const result = await backend.sendFeedback(pick(draft, ['id', 'category', 'text', 'questionId', 'createdAt']));
    updateDraft(
      draft.id,
      result.status === 'accepted' ? { status: 'sent' } : { status: 'failed', rejectedField: result.field },
    );
  } catch {
    // Without a result the draft stays queued. The server is idempotent on its id, so resending is safe.
  }
}

/** Tries each queued draft once, oldest first. A call during a flush runs after it. */
export async function flushFeedbackQueue(services: Pick<Services, 'backend'>): Promise<void> {
  if (!isOnline() || getQueuedDrafts().length === 0) return;
  flushState.pendingFlushCount++;
  await flushMutex.acquire();
  for (const draft of getQueuedDrafts()) await sendDraft(services, draft);
  flushMutex.release();
  flushState.pendingFlushCount--;
}

/** Queues a message, starts a flush and returns the id of the new draft. */
export function submitFeedback(
  services: Pick<Services, 'backend' | 'clock' | 'createUuid'>,
  { category, text, questionId }: Pick<FeedbackMessage, 'category' | 'text' | 'questionId'>,
): string {
  const id = services.createUuid();
  const createdAt = services.clock.getCurrentTime().toISOString();
  addDraft({ id, category, text: normalizeFeedbackText(text), questionId, createdAt, status: 'queued' });
  void flushFeedbackQueue(services);
  return id;
}

/** Flushes now, on each return to the foreground and on each reconnect. Returns a stop function. */
export function startFeedbackDelivery(services: Pick<Services, 'backend'>): () => void {
  const flushQueue = (): void => void flushFeedbackQueue(services);
  flushQueue();
  const unsubscribers = [subscribeToForeground(flushQueue), subscribeToReconnect(flushQueue)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
