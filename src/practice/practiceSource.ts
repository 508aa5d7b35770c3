import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import { type Content, findQuestions } from '@/content/content';
import type { Question } from '@/content/schema';
import { type Cards, getCard } from '@/progress/cardBox';
import { filterRelevantQuestions } from '@/progress/questionFilters';
import { shuffleItems } from '@/services/random';

export const SESSION_SIZE = 20;

export type PracticeSource =
  | { kind: 'recommended' }
  | { kind: 'weakSpots' }
  | { kind: 'topic'; topicId: string }
  | { kind: 'selection'; questionIds: string[] };

type SelectionInput = {
  content: Content;
  cards: Cards;
  holdsInlandLicence: boolean;
  getRandomNumber: () => number;
  /** Orders the candidates of a recommended session. */
  sortRecommended: (questions: Question[]) => Question[];
};

/** Reads the route parameters `ids`, `topicId` and `mode`. */
export function parsePracticeSource({
  ids,
  topicId,
  mode,
}: Record<string, string | string[] | undefined>): PracticeSource {
  if (ids !== undefined) return { kind: 'selection', questionIds: uniq(String(ids).split(',')) };
  if (topicId !== undefined) return { kind: 'topic', topicId: String(topicId) };
  return { kind: mode === 'weakSpots' ? 'weakSpots' : 'recommended' };
}

/** Wrong list first, then the lowest level, then the longest unseen. Ties keep their order. */
function sortByWeakness(questions: Question[], cards: Cards): Question[] {
  return sortBy(questions, [
    ({ id }) => (getCard(cards, id).inWrongList ? 0 : 1),
    ({ id }) => getCard(cards, id).level,
    ({ id }) => getCard(cards, id).lastAnsweredAt ?? '',
  ]);
}

/** The questions of a new session, in the order they are asked. */
export function selectSessionQuestions(source: PracticeSource, input: SelectionInput): Question[] {
  const { content, cards, holdsInlandLicence, getRandomNumber, sortRecommended } = input;
  if (source.kind === 'selection') return findQuestions(content, source.questionIds);

  const candidates =
    source.kind === 'topic'
      ? content.questions.filter((question) => question.topicId === source.topicId)
      : filterRelevantQuestions(content.questions, cards, holdsInlandLicence);
  // Neighbours in the catalogue give each other away, so ties are broken at random.
  const shuffledCandidates = shuffleItems(candidates, getRandomNumber);
  const sortedCandidates =
    source.kind === 'recommended' ? sortRecommended(shuffledCandidates) : sortByWeakness(shuffledCandidates, cards);
  return sortedCandidates.slice(0, SESSION_SIZE);
}
