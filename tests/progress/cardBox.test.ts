import * as fc from 'fast-check';

import { applyAnswerToCard, NEW_CARD } from '@/progress/cardBox';

const NOW = new Date('2027-03-10T09:00:00Z');

function applyHistory(answers) {
  return answers.reduce((card, isCorrect) => applyAnswerToCard(card, isCorrect, NOW), NEW_CARD);
}

describe('applyAnswerToCard', () => {
  it.each([
    [[true], 1],
    [[false], 1],
    [[true, true], 2],
    [[true, true, true, true], 3],
    [[true, true, false], 1],
    [[true, true, true, false], 2],
    [[true, false, false], 1],
  ])('turns the history %j into level %i', (answers, expectedLevel) => {
    expect(applyHistory(answers).level).toBe(expectedLevel);
  });

  it.each([
    [[true], false],
    [[false], true],
    [[false, true], true],
    [[false, true, true], false],
    [[false, true, false, true], true],
  ])('turns the history %j into inWrongList %s', (answers, expectedFlag) => {
    expect(applyHistory(answers).inWrongList).toBe(expectedFlag);
  });

  it('counts every wrong answer of any history', () => {
    fc.assert(
      fc.property(fc.array(fc.boolean()), (answers) => {
        expect(applyHistory(answers).wrongCount).toBe(answers.filter((isCorrect) => !isCorrect).length);
      }),
      { seed: 1 },
    );
  });

  it('keeps the bookmark', () => {
    expect(applyAnswerToCard({ ...NEW_CARD, bookmarked: true }, false, NOW).bookmarked).toBe(true);
  });
});
