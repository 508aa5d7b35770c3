import * as v from 'valibot';

import { createRecordSchema } from '@/services/validation';
import { createPersistentStore, getStoreValue, updateStore } from '@/storage/persistentStore';
import { useFocusedStoreValue } from '@/storage/useFocusedStoreValue';

import { applyAnswerToCard, type Cards, cardSchema, type CardState, getCard } from '../cardBox';
import { dailyLogSchema, formatDayKey, getDailyLog, incrementDailyLog } from '../dailyLog';

// One record holds cards, logs and applied attempts, so a single write changes them atomically.
const progressSchema = v.object({
  cards: createRecordSchema(cardSchema),
  dailyLogs: createRecordSchema(dailyLogSchema),
  /** Exam attempts whose answers the cards and logs already include. */
  appliedAttemptIds: v.array(v.string()),
});

export type Progress = v.InferOutput<typeof progressSchema>;
export type GradedAnswer = { questionId: string; isCorrect: boolean };

export const progressStore = createPersistentStore<Progress>({
  name: 'progress',
  version: 1,
  schema: progressSchema,
  initialValue: { cards: {}, dailyLogs: {}, appliedAttemptIds: [] },
});

export function getProgress(): Progress {
  return getStoreValue(progressStore);
}

export function useProgress(): Progress {
  return useFocusedStoreValue(progressStore);
}

function applyAnswers(cards: Cards, answers: GradedAnswer[], now: Date): Cards {
  const nextCards = { ...cards };
  for (const { questionId, isCorrect } of answers) {
    nextCards[questionId] = applyAnswerToCard(getCard(nextCards, questionId), isCorrect, now);
  }
  return nextCards;
}

export function recordPracticeAnswer(answer: GradedAnswer, usesFreeQuota: boolean, now: Date): void {
  const increment = { answeredCount: 1, freeAnsweredCount: usesFreeQuota ? 1 : 0 };
  updateStore(progressStore, (progress) => ({
    ...progress,
    cards: applyAnswers(progress.cards, [answer], now),
    dailyLogs: incrementDailyLog(progress.dailyLogs, now, increment),
  }));
}

/** Idempotent on `attemptId`. */
export function recordExamAnswers(attemptId: string, answers: GradedAnswer[], finishedAt: Date): void {
  if (getProgress().appliedAttemptIds.includes(attemptId)) return;
  const increment = { answeredCount: answers.length, freeAnsweredCount: 0 };
  updateStore(progressStore, (progress) => ({
    cards: applyAnswers(progress.cards, answers, finishedAt),
    dailyLogs: incrementDailyLog(progress.dailyLogs, finishedAt, increment),
    appliedAttemptIds: [...progress.appliedAttemptIds, attemptId],
  }));
}

export function updateCardFlags(
  questionId: string,
  flags: Partial<Pick<CardState, 'bookmarked' | 'inWrongList'>>,
): void {
  updateStore(progressStore, (progress) => ({
    ...progress,
    cards: { ...progress.cards, [questionId]: { ...getCard(progress.cards, questionId), ...flags } },
  }));
}

/** Clears cards and logs. Today's used free quota stays. */
export function resetCardsAndLogs(now: Date): void {
  updateStore(progressStore, (progress) => ({
    ...progress,
    cards: {},
    dailyLogs: { [formatDayKey(now)]: { ...getDailyLog(progress.dailyLogs, now), answeredCount: 0 } },
  }));
}
