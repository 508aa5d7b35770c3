import * as v from 'valibot';

import { createIntegerSchema, nonNegativeIntegerSchema, utcTimestampSchema } from '@/services/validation';

export const SECURE_LEVEL = 3;
const STREAK_TO_LEAVE_WRONG_LIST = 2;

export const cardSchema = v.object({
  /** 0 means never answered. */
  level: createIntegerSchema(0, SECURE_LEVEL),
  correctStreak: nonNegativeIntegerSchema,
  wrongCount: nonNegativeIntegerSchema,
  lastAnsweredAt: v.nullable(utcTimestampSchema),
  inWrongList: v.boolean(),
  bookmarked: v.boolean(),
});

export type CardState = v.InferOutput<typeof cardSchema>;

/** Card states by question id. A question without an entry is new. */
export type Cards = Record<string, CardState>;

export const NEW_CARD: CardState = {
  level: 0,
  correctStreak: 0,
  wrongCount: 0,
  lastAnsweredAt: null,
  inWrongList: false,
  bookmarked: false,
};

export function getCard(cards: Cards, questionId: string): CardState {
  return cards[questionId] ?? NEW_CARD;
}

export function applyAnswerToCard(card: CardState, isCorrect: boolean, now: Date): CardState {
  const lastAnsweredAt = now.toISOString();
  if (!isCorrect) {
    const level = Math.max(card.level - 1, 1);
    return { ...card, level, correctStreak: 0, wrongCount: card.wrongCount + 1, inWrongList: true, lastAnsweredAt };
  }
  const correctStreak = card.correctStreak + 1;
  return {
    ...card,
    level: Math.min(card.level + 1, SECURE_LEVEL),
    correctStreak,
    inWrongList: card.inWrongList && correctStreak < STREAK_TO_LEAVE_WRONG_LIST,
    lastAnsweredAt,
  };
}
