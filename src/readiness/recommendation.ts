import type { Question } from '@/content/schema';
import { type CardState, getCard } from '@/progress/cardBox';

import { getElapsedDays } from './memoryState';
import { getThresholdGradient, getThresholdProbability } from './poissonBinomial';
import {
  createProbabilityLookup,
  getSheetParts,
  getSheetPassProbability,
  type ProbabilityLookup,
  type ReadinessInput,
} from './readiness';

/** Days until a question is due again, indexed by `correctStreak`. The last entry applies to longer streaks. */
const REPEAT_GAP_DAYS = [1, 2, 4, 7];
/** Lets a morning session count as one day after an evening session. */
const GAP_TOLERANCE_DAYS = 8 / 24;
/** With an exponent of 1, the best sheets are repeated forever and the others never begun. */
const SHEET_EXPONENT = 0.35;
/** Scales the probabilities behind the weights, so a mistake still matters on a sheet that looks certain. */
const SAFETY_FACTOR = 0.95;
/** A question above this probability counts as having nothing to gain. */
const SUFFICIENT_PROBABILITY = 0.95;

/**
 * By question id, how strongly the sheets' pass probabilities depend on that question: the derivative of the sum of
 * these probabilities, each raised to SHEET_EXPONENT.
 */
function getQuestionWeights(
  { content, variant }: ReadinessInput,
  getProbability: ProbabilityLookup,
): Map<string, number> {
  const weights = new Map<string, number>();
  for (const sheet of content.sheets) {
    const parts = getSheetParts(sheet, variant);
    const sheetWeight = getSheetPassProbability(parts, getProbability) ** SHEET_EXPONENT;
    for (const { questionIds, minCorrect } of parts) {
      const probabilities = questionIds.map(getProbability);
      const partWeight = sheetWeight / getThresholdProbability(probabilities, minCorrect);
      getThresholdGradient(probabilities, minCorrect).forEach((derivative, index) => {
        weights.set(questionIds[index], (weights.get(questionIds[index]) ?? 0) + partWeight * derivative);
      });
    }
  }
  return weights;
}

/** 0 if the question is new or due, 1 if it is not yet due, 2 if it was answered within the last day. */
function getDelayRank(card: CardState, now: Date): number {
  if (card.lastAnsweredAt === null) return 0;
  const gapDays = getElapsedDays(card, now) + GAP_TOLERANCE_DAYS;
  if (gapDays < 1) return 2;
  return gapDays < REPEAT_GAP_DAYS[Math.min(card.correctStreak, REPEAT_GAP_DAYS.length - 1)] ? 1 : 0;
}

type Priority = { delayRank: number; gain: number; probability: number };

/** By question id, the keys by which `sortByPriority` orders. */
export function getPriorities(input: ReadinessInput): Record<string, Priority> {
  const getProbability = createProbabilityLookup(input);
  const weights = getQuestionWeights(input, (questionId) => SAFETY_FACTOR * getProbability(questionId));
  return Object.fromEntries(
    input.content.questions.map(({ id }) => {
      const probability = getProbability(id);
      const gain = (weights.get(id) ?? 0) * Math.max(SUFFICIENT_PROBABILITY - probability, 0);
      return [id, { delayRank: getDelayRank(getCard(input.cards, id), input.now), gain, probability }];
    }),
  );
}

/** Orders `questions` by how much practising them now raises readiness. Ties keep their order. */
export function sortByPriority(questions: Question[], priorities: Record<string, Priority>): Question[] {
  return questions
    .map((question) => ({ question, priority: priorities[question.id] }))
    .sort(
      ({ priority: first }, { priority: second }) =>
        first.delayRank - second.delayRank || second.gain - first.gain || first.probability - second.probability,
    )
    .map(({ question }) => question);
}
