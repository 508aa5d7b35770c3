import type { Question } from '@/content/schema';

import { type Cards, getCard, SECURE_LEVEL } from './cardBox';

export type LevelSummary = {
  questionCount: number;
  /** Number of questions, indexed by level. */
  countByLevel: number[];
  secureCount: number;
  /** Sum of levels over 3 x questionCount. Rounded down, so 100 means that every question is secure. */
  percent: number;
};

export function summarizeLevels(questions: readonly Question[], cards: Cards): LevelSummary {
  const countByLevel = [0, 0, 0, 0];
  let levelSum = 0;
  for (const question of questions) {
    const { level } = getCard(cards, question.id);
    countByLevel[level]++;
    levelSum += level;
  }
  return {
    questionCount: questions.length,
    countByLevel,
    secureCount: countByLevel[SECURE_LEVEL],
    percent: levelSum === 0 ? 0 : Math.floor((100 * levelSum) / (SECURE_LEVEL * questions.length)),
  };
}
