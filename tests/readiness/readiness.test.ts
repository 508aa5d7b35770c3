import * as fc from 'fast-check';

import { NEW_CARD, applyAnswerToCard } from '@/progress/cardBox';
import { getThresholdGradient, getThresholdProbability } from '@/readiness/poissonBinomial';
import {
  createProbabilityLookup,
  estimateParts,
  estimateReadiness,
  findMostValuableTopic,
  getPassProbability,
} from '@/readiness/readiness';

import { content, createCard, createCardFromHistory, createCards, createInput, getDate, NOW } from './support';

const PROPERTY_OPTIONS = { seed: 8 };
const probabilitiesArbitrary = fc.array(fc.double({ min: 0.25, max: 1, noNaN: true }), { minLength: 7, maxLength: 7 });

/** The probability of `card` for a learner whose other cards are `otherCards`. */
function estimateCorrectProbability(card, now, otherCards = {}) {
  return createProbabilityLookup({ cards: { ...otherCards, 'S-142': card }, now })('S-142');
}

/** Sums the probability of every passing pattern of correct and wrong answers. */
function enumerateThresholdProbability(probabilities, minCorrect) {
  if (probabilities.length === 0) return minCorrect <= 0 ? 1 : 0;
  const [first, ...rest] = probabilities;
  return (
    first * enumerateThresholdProbability(rest, minCorrect - 1) +
    (1 - first) * enumerateThresholdProbability(rest, minCorrect)
  );
}

describe('the probability of a correct answer', () => {
  it('is 0.25 for a new question', () => {
    expect(estimateCorrectProbability(NEW_CARD, NOW)).toBe(0.25);
  });

  it.each([
    ['a mistake', [false], 0.32],
    ['five mistakes', [false, false, false, false, false], 0.26],
    ['a correct repeat of a mistake', [false, true], 0.45],
    ['a single correct answer', [true], 0.68],
    ['three correct answers', [true, true, true], 0.95],
  ])('after %s, with no other card answered, is as documented', (_description, history, expected) => {
    expect(estimateCorrectProbability(createCardFromHistory(history), NOW)).toBeCloseTo(expected, 2);
  });

  it.each([
    ['wrong', [false, false], 0.37],
    ['correct', [true], 0.97],
  ])('after a single correct answer depends on the other cards being %s', (_description, history, expected) => {
    const otherCards = createCards(() => createCardFromHistory(history));

    expect(estimateCorrectProbability(createCard(1, 0), NOW, otherCards)).toBeCloseTo(expected, 2);
  });

  it('loses half its lead over guessing 12 days after a single correct answer', () => {
    expect(estimateCorrectProbability(createCard(1, 12), NOW)).toBeCloseTo(0.47, 2);
  });

  it('stays at its peak if the device clock was set back', () => {
    expect(estimateCorrectProbability(createCard(1, -30), NOW)).toBeCloseTo(0.68, 2);
  });

  it('is lower after a mistake than after a correct answer, for any history', () => {
    const historyArbitrary = fc.array(fc.boolean(), { maxLength: 12 });
    fc.assert(
      fc.property(historyArbitrary, historyArbitrary, fc.nat(1000), (history, otherHistory, elapsedDays) => {
        const card = createCardFromHistory(history);
        const otherCards = createCards(() => createCardFromHistory(otherHistory));
        const estimateAfter = (isCorrect) =>
          estimateCorrectProbability(applyAnswerToCard(card, isCorrect, NOW), getDate(elapsedDays), otherCards);
        expect(estimateAfter(false)).toBeLessThan(estimateAfter(true));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the threshold probability', () => {
  it('equals the sum over all answer patterns', () => {
    fc.assert(
      fc.property(probabilitiesArbitrary, fc.nat(7), (probabilities, minCorrect) => {
        const expected = enumerateThresholdProbability(probabilities, minCorrect);
        expect(getThresholdProbability(probabilities, minCorrect)).toBeCloseTo(expected, 10);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has a derivative equal to the difference between a certain and an impossible answer', () => {
    fc.assert(
      fc.property(probabilitiesArbitrary, fc.nat(6), (probabilities, index) => {
        const evaluateWith = (value) => enumerateThresholdProbability(probabilities.with(index, value), 5);
        expect(getThresholdGradient(probabilities, 5)[index]).toBeCloseTo(evaluateWith(1) - evaluateWith(0), 10);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('readiness', () => {
  it.each([
    [0.8, 'full', 0.5919],
    [0.8, 'noBasic', 0.6947],
    [0.9, 'full', 0.9523],
    [0.9, 'noBasic', 0.9774],
  ])('with %d on every question in the variant %s is %d', (probability, variant, expected) => {
    expect(getPassProbability(content.sheets, variant, () => probability)).toBeCloseTo(expected, 4);
  });

  it.each(['full', 'noBasic'])('is below 0.01 on a fresh install in the variant %s', (variant) => {
    expect(estimateReadiness(createInput({ variant }))).toBeLessThan(0.01);
  });

  it('is one in fifteen for a learner who knows exactly one sheet', () => {
    const { basicIds, specificIds } = content.sheets[0];
    const knownIds = [...basicIds, ...specificIds];

    expect(getPassProbability(content.sheets, 'full', (id) => Number(knownIds.includes(id)))).toBeCloseTo(1 / 15);
  });

  it('ignores basic questions in the variant without them', () => {
    const cards = createCards(({ kind }) => (kind === 'specific' ? createCard(5, 0) : NEW_CARD));

    expect(estimateReadiness(createInput({ cards, variant: 'noBasic' }))).toBeGreaterThan(0.99);
  });

  it('expects a quarter of the points in each part on a fresh install', () => {
    expect(estimateParts(createInput())).toMatchObject([
      { kind: 'basic', expectedCorrect: 1.75, questionCount: 7, minCorrect: 5 },
      { kind: 'specific', expectedCorrect: 5.75, questionCount: 23, minCorrect: 18 },
    ]);
  });

  it('gives each part its own pass probability', () => {
    expect(estimateParts(createInput())[0].passProbability).toBeCloseTo(0.0129, 4);
  });

  it('gains most from the only topic that is not yet learned', () => {
    const cards = createCards(({ topicId }) => (topicId === 'weather' ? NEW_CARD : createCard(5, 0)));

    expect(findMostValuableTopic(createInput({ cards })).topic.id).toBe('weather');
  });
});
