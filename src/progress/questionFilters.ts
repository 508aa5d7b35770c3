import type { Question } from '@/content/schema';

import { type Cards, getCard } from './cardBox';

/** The questions of general sessions. For holders of the inland licence, new basic questions are left out. */
export function filterRelevantQuestions(questions: Question[], cards: Cards, holdsInlandLicence: boolean): Question[] {
  if (!holdsInlandLicence) return questions;
  return questions.filter((question) => question.kind === 'specific' || getCard(cards, question.id).level > 0);
}

export function filterWrongList(questions: Question[], cards: Cards): Question[] {
  return questions.filter((question) => getCard(cards, question.id).inWrongList);
}

export function filterBookmarked(questions: Question[], cards: Cards): Question[] {
  return questions.filter((question) => getCard(cards, question.id).bookmarked);
}

export function hasAnsweredAny(questions: Question[], cards: Cards): boolean {
  return questions.some((question) => getCard(cards, question.id).level > 0);
}
