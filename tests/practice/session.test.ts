import { countBy, range, uniqBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { loadBundledContent } from '@/content/bundledContent';
import { advanceSession, answerStep, createSession, getCurrentStep, isStepCorrect } from '@/practice/session';
import { createAnswerOrder } from '@/questions/answerOrder';

import { createSeededRandom } from '../../dev/seededRandom';

const { questions } = loadBundledContent();

function createAnswerOrders(orderCount) {
  const getRandomNumber = createSeededRandom(1);
  return range(orderCount).map(() => createAnswerOrder(getRandomNumber));
}

/** The ids asked in a session. An answer is wrong where `mistakes` is true, and correct after it ends. */
function listAskedIds(questionCount, mistakes) {
  const getRandomNumber = createSeededRandom(1);
  let session = createSession(questions.slice(0, questionCount), getRandomNumber);
  while (getCurrentStep(session)) {
    session = advanceSession(
      answerStep(session, { selectedIndex: mistakes[session.stepIndex] ? 1 : 0 }, getRandomNumber),
    );
  }
  return session.steps.map((step) => step.question.id);
}

describe('session', () => {
  it('asks a missed question again after three others', () => {
    expect(listAskedIds(5, [true])).toEqual(['B-1', 'B-2', 'B-3', 'B-4', 'B-1', 'B-5']);
  });

  it('never asks a question twice in a row', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 8 }),
        fc.array(fc.boolean(), { maxLength: 30 }),
        (questionCount, mistakes) =>
          listAskedIds(questionCount, mistakes).every((id, index, ids) => id !== ids[index + 1]),
      ),
      { seed: 1 },
    );
  });

  it('stays on an unanswered step', () => {
    expect(advanceSession(createSession(questions, Math.random)).stepIndex).toBe(0);
  });
});

describe('answer order', () => {
  it('accepts exactly the catalogue’s answer in all 24 orders of every question', () => {
    const answerOrders = uniqBy(createAnswerOrders(1000), String);

    const misgradedQuestions = questions.filter((question) =>
      answerOrders.some((answerOrder) => {
        const acceptedIndices = answerOrder.filter((selectedIndex) =>
          isStepCorrect({ question, answerOrder, answer: { selectedIndex } }),
        );
        return String(acceptedIndices) !== '0';
      }),
    );

    expect(answerOrders).toHaveLength(24);
    expect(misgradedQuestions).toEqual([]);
  });

  it.each([0, 1, 2, 3])('shows the correct answer at position %i in a quarter of the shuffles', (displayIndex) => {
    const counts = countBy(createAnswerOrders(40_000), (answerOrder) => answerOrder.indexOf(0));

    expect(counts[displayIndex] / 40_000).toBeCloseTo(0.25, 2);
  });
});
