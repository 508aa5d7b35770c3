import * as v from 'valibot';

import { getContent } from '@/content/hooks/useContent';
import type { ExamSheet } from '@/content/schema';
import { addToExamHistory, clearExamHistory } from '@/progress/hooks/useExamHistory';
import { recordExamAnswers } from '@/progress/hooks/useProgress';
import type { ExamVariant } from '@/progress/passRule';
import type { Services } from '@/services/services';
import { createPersistentStore, getStoreValue, updateStore } from '@/storage/persistentStore';
import { useFocusedStoreValue } from '@/storage/useFocusedStoreValue';
import { waitForWrites } from '@/storage/writeQueue';

import {
  type AttemptServices,
  createAttempt,
  getRemainingSeconds,
  type RunningAttempt,
  runningAttemptSchema,
  scoreAttempt,
  submissionSchema,
} from '../attempt';

const examSessionSchema = v.object({
  runningAttempt: v.nullable(runningAttemptSchema),
  /** Write-ahead log: a submission stays here until the cards and the history that include it are stored. */
  pendingSubmissions: v.array(submissionSchema),
  /** The finished attempt whose result the learner has not opened yet. */
  unseenAttemptId: v.nullable(v.string()),
});

type ExamSession = v.InferOutput<typeof examSessionSchema>;
type ClockService = Pick<Services, 'clock'>;

export const examSessionStore = createPersistentStore<ExamSession>({
  name: 'examSession',
  version: 1,
  schema: examSessionSchema,
  initialValue: { runningAttempt: null, pendingSubmissions: [], unseenAttemptId: null },
});

export function useExamSession(): ExamSession {
  return useFocusedStoreValue(examSessionStore);
}

export function getExamSession(): ExamSession {
  return getStoreValue(examSessionStore);
}

function updateExamSession(changes: Partial<ExamSession>): void {
  updateStore(examSessionStore, (session) => ({ ...session, ...changes }));
}

/** Does nothing while another attempt is running. */
export function startAttempt(sheet: ExamSheet, variant: ExamVariant, services: AttemptServices): void {
  if (getExamSession().runningAttempt) return;
  updateExamSession({ runningAttempt: createAttempt(getContent(), sheet, variant, services), unseenAttemptId: null });
}

/** Every step is idempotent, so repeating them after a kill changes cards and history exactly once. */
export async function applyPendingSubmissions(): Promise<void> {
  if (getExamSession().pendingSubmissions.length === 0) return;
  getExamSession().pendingSubmissions.forEach(({ attempt }) => addToExamHistory(attempt));
  // Cards change only once the log entry is stored. Otherwise a restart could resume an attempt that they include.
  await waitForWrites();
  const submissions = getExamSession().pendingSubmissions;
  for (const { attempt, gradedAnswers } of submissions) {
    recordExamAnswers(attempt.id, gradedAnswers, new Date(attempt.finishedAt));
  }
  await waitForWrites();
  updateExamSession({
    pendingSubmissions: getExamSession().pendingSubmissions.filter((submission) => !submissions.includes(submission)),
  });
}

export function submitAttempt({ clock }: ClockService): void {
  const { runningAttempt, pendingSubmissions } = getExamSession();
  if (!runningAttempt) return;
  const submission = scoreAttempt(runningAttempt, clock.getCurrentTime());
  updateExamSession({
    runningAttempt: null,
    pendingSubmissions: [...pendingSubmissions, submission],
    unseenAttemptId: runningAttempt.id,
  });
  void applyPendingSubmissions();
}

export function submitAttemptIfExpired({ clock }: ClockService): void {
  const { runningAttempt } = getExamSession();
  if (runningAttempt && getRemainingSeconds(runningAttempt, clock.getCurrentTime()) === 0) submitAttempt({ clock });
}

function updateRunningAttempt(update: (attempt: RunningAttempt) => RunningAttempt): void {
  const { runningAttempt } = getExamSession();
  if (runningAttempt) updateExamSession({ runningAttempt: update(runningAttempt) });
}

/** Answers the current question. An answer after the deadline is rejected. */
export function selectExamAnswer(selectedIndex: number, services: ClockService): void {
  submitAttemptIfExpired(services);
  updateRunningAttempt((attempt) => ({
    ...attempt,
    items: attempt.items.map((item, index) => (index === attempt.currentIndex ? { ...item, selectedIndex } : item)),
  }));
}

export function showExamQuestion(currentIndex: number): void {
  updateRunningAttempt((attempt) => ({ ...attempt, currentIndex }));
}

export function markResultSeen(): void {
  updateExamSession({ unseenAttemptId: null });
}

/** Discards the running attempt and the history. */
export function resetExams(): void {
  updateExamSession(examSessionStore.initialValue);
  clearExamHistory();
}
