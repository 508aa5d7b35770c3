import { applyAnswerToCard, NEW_CARD } from '@/progress/cardBox';
import { getPriorities, sortByPriority } from '@/readiness/recommendation';

import { content, createCard, createCards, createInput, getDate, NOW } from './support';

const secureCards = createCards(() => createCard(5, 1));

function getRecommendedIds(overrides) {
  return sortByPriority(content.questions, getPriorities(createInput(overrides))).map((question) => question.id);
}

function countAppearances(questionId) {
  return content.sheets.filter((sheet) => sheet.specificIds.includes(questionId)).length;
}

describe('the recommendation', () => {
  it('starts with the one question that has faded', () => {
    const cards = { ...secureCards, 'S-142': createCard(1, 30) };

    expect(getRecommendedIds({ cards })[0]).toBe('S-142');
  });

  it('prefers a question on three sheets to a question on one', () => {
    const [rareId, frequentId] = [1, 3].map(
      (count) => content.questions.find(({ id }) => countAppearances(id) === count).id,
    );
    const cards = { ...secureCards, [rareId]: NEW_CARD, [frequentId]: NEW_CARD };

    expect(getRecommendedIds({ cards })[0]).toBe(frequentId);
  });

  it('puts a question that was just missed last', () => {
    const cards = { ...secureCards, 'S-142': applyAnswerToCard(NEW_CARD, false, NOW) };

    expect(getRecommendedIds({ cards }).at(-1)).toBe('S-142');
  });

  it('puts that question first on the next day', () => {
    const cards = { ...secureCards, 'S-142': applyAnswerToCard(NEW_CARD, false, NOW) };

    expect(getRecommendedIds({ cards, now: getDate(1) })[0]).toBe('S-142');
  });

  it.each([
    [3, 'S-100'],
    [4, 'S-142'],
  ])('%d days after a second correct answer starts with %s', (daysAgo, expectedId) => {
    const cards = { ...secureCards, 'S-100': createCard(5, 7), 'S-142': { ...createCard(2, daysAgo), wrongCount: 3 } };

    expect(getRecommendedIds({ cards })[0]).toBe(expectedId);
  });

  it('puts all specific questions first in the variant without basic questions', () => {
    expect(getRecommendedIds({ variant: 'noBasic' }).findIndex((id) => id.startsWith('B-'))).toBe(213);
  });

  it('still offers every question when all were just answered', () => {
    expect(getRecommendedIds({ cards: createCards(() => createCard(5, 0)) })).toHaveLength(285);
  });
});
