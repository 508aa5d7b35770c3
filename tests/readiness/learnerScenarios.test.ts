import { range } from 'es-toolkit';

import { applyAnswerToCard, getCard } from '@/progress/cardBox';
import { getSheetQuestionIds } from '@/progress/passRule';
import { estimateReadiness } from '@/readiness/readiness';
import { shuffleItems } from '@/services/random';

import { createSeededRandom } from '../../dev/seededRandom';
import { content, createCardFromHistory, createCards, createInput, getDate } from './support';

const SEEDS = range(1, 11);

/** The cards after `roundCount` rounds of all sheets. The last sheet is taken now. */
function takeAllSheets(createOutcomes, { roundCount = 1, daysPerSheet = 0 } = {}) {
  const sheets = range(roundCount).flatMap(() => content.sheets);
  const cards = {};
  sheets.forEach((sheet, sheetIndex) => {
    const outcomes = createOutcomes();
    const date = getDate((sheetIndex + 1 - sheets.length) * daysPerSheet);
    getSheetQuestionIds(sheet, 'full').forEach((questionId, index) => {
      cards[questionId] = applyAnswerToCard(getCard(cards, questionId), outcomes[index], date);
    });
  });
  return cards;
}

describe.each(['full', 'noBasic'])('readiness in the variant %s', (variant) => {
  const estimateFor = (cards) => estimateReadiness(createInput({ cards, variant }));

  it.each([1, 5])('is below 0.01 with every question missed %d times', (wrongCount) => {
    expect(estimateFor(createCards(() => createCardFromHistory(Array(wrongCount).fill(false))))).toBeLessThan(0.01);
  });

  it.each([1, 3])('is below 0.05 after guessing through all sheets %d times', (roundCount) => {
    const estimates = SEEDS.map(createSeededRandom).map((getRandomNumber) =>
      estimateFor(takeAllSheets(() => range(30).map(() => getRandomNumber() < 0.25), { roundCount })),
    );

    expect(Math.max(...estimates)).toBeLessThan(0.05);
  });

  it('is below 0.01 if every question was correct only directly after its solution', () => {
    expect(estimateFor(createCards(() => createCardFromHistory([false, true])))).toBeLessThan(0.01);
  });

  it('is below 0.01 after guessing every question up to level 3', () => {
    const history = [...Array(15).fill(false), true, true];

    expect(estimateFor(createCards(() => createCardFromHistory(history)))).toBeLessThan(0.01);
  });

  it.each([
    ['left wrong', [false]],
    ['repeated correctly', [false, true]],
  ])('is below 0.3 with 65 in 100 correct just now and the rest %s', (_description, missedHistory) => {
    const cards = createCards((_question, index) =>
      createCardFromHistory((index * 7) % 20 < 13 ? [true] : missedHistory),
    );

    expect(estimateFor(cards)).toBeLessThan(0.3);
  });

  it.each([0, 1])('is above 0.75 after 28 of 30 on all sheets, %d days apart', (daysPerSheet) => {
    const outcomes = range(30).map((index) => index < 28);
    const estimates = SEEDS.map(createSeededRandom).map((getRandomNumber) =>
      estimateFor(takeAllSheets(() => shuffleItems(outcomes, getRandomNumber), { daysPerSheet })),
    );

    expect(Math.min(...estimates)).toBeGreaterThan(0.75);
  });

  it.each([
    ['never missed', [true, true, true]],
    ['missed once', [false, true, true]],
    ['missed twice', [false, false, true, true, true]],
  ])('is above 0.95 with every card at level 3, answered yesterday and %s', (_description, history) => {
    expect(estimateFor(createCards(() => createCardFromHistory(history, 1)))).toBeGreaterThan(0.95);
  });
});
