import { addDays } from 'date-fns';

import { loadBundledContent } from '@/content/bundledContent';
import { indexContent } from '@/content/content';
import { NEW_CARD } from '@/progress/cardBox';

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

export function createCards(getCardForQuestion) {
  return Object.fromEntries(content.questions.map((question) => [question.id, getCardForQuestion(question)]));
}

export function createInput(overrides = {}) {
  return { content, cards: {}, variant: 'full', now: NOW, ...overrides };
}
