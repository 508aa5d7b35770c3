import type { Question } from '@/content/schema';
import { getCard } from '@/progress/cardBox';

import { getElapsedDays } from './forgettingCurve';
import { getThresholdGradient, getThresholdProbability } from './poissonBinomial';
import {
  createProbabilityLookup,
  getSheetParts,
  getSheetPassProbability,
  type ProbabilityLookup,
  type ReadinessInput,
} from './readiness';

/** A question answered more recently waits behind all others, which moves its repeat to another day. */
const MIN_REPEAT_GAP_DAYS = 16 / 24;
/** Scales the probabilities behind the weights, so a mistake still matters on a sheet that looks certain. */
const SAFETY_FACTOR = 0.95;
/** A question above this probability counts as having nothing to gain. */
const SUFFICIENT_PROBABILITY = 0.95;

/**
 * By question id, how strongly the sheets' pass probabilities depend on that question: the derivative of the sum of
 * their square roots. Without the root, the best sheets are polished forever and the others never begun.
 */
function getQuestionWeights(
  { content, variant }: ReadinessInput,
  getProbability: ProbabilityLookup,
): Map<string, number> {
  const weights = new Map<string, number>();
  for (const sheet of content.sheets) {
    const parts = getSheetParts(sheet, variant);
    const sheetWeight = Math.sqrt(getSheetPassProbability(parts, getProbability));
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

/** Orders `questions` by how much practising them now raises readiness. Ties keep their order. */
export function sortByReadinessGain(questions: Question[], input: ReadinessInput): Question[] {
  const getProbability = createProbabilityLookup(input);
  const weights = getQuestionWeights(input, (questionId) => SAFETY_FACTOR * getProbability(questionId));
  return questions
    .map((question) => {
      const card = getCard(input.cards, question.id);
      const isRecent = card.lastAnsweredAt !== null && getElapsedDays(card, input.now) < MIN_REPEAT_GAP_DAYS;
      const probability = getProbability(question.id);
      const gain = (weights.get(question.id) ?? 0) * Math.max(SUFFICIENT_PROBABILITY - probability, 0);
      return { question, isRecent, gain, probability };
    })
    .sort(
      (first, second) =>
        Number(first.isRecent) - Number(second.isRecent) ||
        second.gain - first.gain ||
        first.probability - second.probability,
    )
    .map(({ question }) => question);
}
