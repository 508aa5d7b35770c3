import { addDays } from 'date-fns';

import { loadBundledContent } from '@/content/bundledContent';
import { indexContent } from '@/content/content';
import { applyAnswerToCard, NEW_CARD } from '@/progress/cardBox';

export const NOW = new Date('2027-03-10T10:00:00+01:00');
export const content = indexContent(loadBundledContent());

export function getDate(daysFromNow) {
  return addDays(NOW, daysFromNow);
}

/** A card that was never missed. */
export function createCard(correctStreak, daysAgo) {
  const lastAnsweredAt = getDate(-daysAgo).toISOString();
  return { ...NEW_CARD, level: Math.min(correctStreak, 3), correctStreak, lastAnsweredAt };
}

/** The card after `history`, in which true is a correct answer. */
export function createCardFromHistory(history, daysAgo = 0) {
  return history.reduce((card, isCorrect) => applyAnswerToCard(card, isCorrect, getDate(-daysAgo)), NEW_CARD);
}

export function createCards(getCardForQuestion) {
  return Object.fromEntries(
    content.questions.map((question, index) => [question.id, getCardForQuestion(question, index)]),
  );
}

export function createInput(overrides = {}) {
  return { content, cards: {}, variant: 'full', now: NOW, ...overrides };
}
