import { subscribe } from 'valtio';

import { acquireContentLock } from '@/content/contentLock';
import type { Services } from '@/services/services';

import {
  applyPendingSubmissions,
  examSessionStore,
  getExamSession,
  submitAttemptIfExpired,
} from './hooks/useExamSession';

const DEADLINE_POLL_INTERVAL_MS = 500;

/**
 * Completes an interrupted submission, submits at the deadline on any screen,
 * and defers content updates while an attempt runs. Returns a stop function.
 */
export function startExamTracking(services: Pick<Services, 'clock'>): () => void {
  let releaseContentLock: (() => void) | undefined;

  function setContentLock(isLocked: boolean): void {
    if (isLocked) {
      releaseContentLock ??= acquireContentLock();
    } else {
      releaseContentLock?.();
      releaseContentLock = undefined;
    }
  }

  function syncContentLock(): void {
    setContentLock(getExamSession().runningAttempt !== null);
  }

  void applyPendingSubmissions();
  submitAttemptIfExpired(services);
  syncContentLock();
  const unsubscribe = subscribe(examSessionStore.state, syncContentLock);
  const interval = setInterval(() => submitAttemptIfExpired(services), DEADLINE_POLL_INTERVAL_MS);

  return function stopExamTracking() {
    clearInterval(interval);
    unsubscribe();
    setContentLock(false);
  };
}
