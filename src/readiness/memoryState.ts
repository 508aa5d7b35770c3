import { millisecondsInDay } from 'date-fns/constants';

import type { CardState } from '@/progress/cardBox';

/** A longer streak adds no further evidence. */
const MAX_STREAK = 5;

/** The part of a card that the estimate uses. A new question has no streak and no mistake. */
export type MemoryState = { streak: number; wrongCount: number };

export function getMemoryState({ correctStreak, wrongCount }: CardState): MemoryState {
  return { streak: Math.min(correctStreak, MAX_STREAK), wrongCount };
}

export function isNewState({ streak, wrongCount }: MemoryState): boolean {
  return streak === 0 && wrongCount === 0;
}

export function getStateAfterCorrect({ streak, wrongCount }: MemoryState): MemoryState {
  return { streak: Math.min(streak + 1, MAX_STREAK), wrongCount };
}

/** The state after a mistake and a correct repeat in the same session. */
export function getStateAfterRelearning({ wrongCount }: MemoryState): MemoryState {
  return { streak: 1, wrongCount: wrongCount + 1 };
}

/** Days since the last answer. 0 for a new card, and if the device clock was set back. */
export function getElapsedDays({ lastAnsweredAt }: CardState, now: Date): number {
  if (lastAnsweredAt === null) return 0;
  return Math.max(now.getTime() - Date.parse(lastAnsweredAt), 0) / millisecondsInDay;
}
