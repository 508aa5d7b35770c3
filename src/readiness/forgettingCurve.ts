import { millisecondsInDay } from 'date-fns/constants';

import type { CardState } from '@/progress/cardBox';

const GUESS_PROBABILITY = 0.25;
/** Directly after an answer. Below 1, because learners also misread questions that they know. */
export const PEAK_AFTER_CORRECT = 0.98;
const PEAK_AFTER_MISTAKE = 0.85;

/**
 * Days until half of the lead over guessing is lost, indexed by `correctStreak`. A streak after a mistake is worth
 * less, because it usually starts with the repeat in the same session.
 */
const HALF_LIFE_DAYS = { neverMissed: [0, 9, 35, 85, 180, 360], missed: [4, 7, 16, 36, 80, 180] };
const MAX_STREAK = HALF_LIFE_DAYS.missed.length - 1;

/** The part of a card that determines its forgetting curve. A new question has no streak and no mistake. */
export type MemoryState = { streak: number; wasMissed: boolean };

/** Where a mistake leads once the session has repeated the question. */
export const RELEARNED_STATE: MemoryState = { streak: 1, wasMissed: true };

export function getMemoryState({ correctStreak, wrongCount }: CardState): MemoryState {
  return { streak: Math.min(correctStreak, MAX_STREAK), wasMissed: wrongCount > 0 };
}

export function isNewState({ streak, wasMissed }: MemoryState): boolean {
  return streak === 0 && !wasMissed;
}

export function getStateAfterCorrect({ streak, wasMissed }: MemoryState): MemoryState {
  return { streak: Math.min(streak + 1, MAX_STREAK), wasMissed };
}

/** Days since the last answer. 0 for a new card, and if the device clock was set back. */
export function getElapsedDays({ lastAnsweredAt }: CardState, now: Date): number {
  if (lastAnsweredAt === null) return 0;
  return Math.max(now.getTime() - Date.parse(lastAnsweredAt), 0) / millisecondsInDay;
}

/** Probability of a correct answer `elapsedDays` after the last one. It decays hyperbolically toward guessing. */
export function getCorrectProbability(state: MemoryState, elapsedDays: number): number {
  if (isNewState(state)) return GUESS_PROBABILITY;
  const { streak, wasMissed } = state;
  const halfLifeDays = (wasMissed ? HALF_LIFE_DAYS.missed : HALF_LIFE_DAYS.neverMissed)[streak];
  const peak = streak === 0 ? PEAK_AFTER_MISTAKE : PEAK_AFTER_CORRECT;
  return GUESS_PROBABILITY + ((peak - GUESS_PROBABILITY) * halfLifeDays) / (halfLifeDays + elapsedDays);
}

export function estimateCorrectProbability(card: CardState, now: Date): number {
  return getCorrectProbability(getMemoryState(card), getElapsedDays(card, now));
}
