import type { Question } from '@/content/schema';
import { getCard } from '@/progress/cardBox';

import { getElapsedDays, PEAK_AFTER_CORRECT } from './forgettingCurve';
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
  const weights = getQuestionWeights(input, getProbability);
  return questions
    .map((question) => {
      const card = getCard(input.cards, question.id);
      const isRecent = card.lastAnsweredAt !== null && getElapsedDays(card, input.now) < MIN_REPEAT_GAP_DAYS;
      const gain = (weights.get(question.id) ?? 0) * (PEAK_AFTER_CORRECT - getProbability(question.id));
      return { question, isRecent, gain };
    })
    .sort((first, second) => Number(first.isRecent) - Number(second.isRecent) || second.gain - first.gain)
    .map(({ question }) => question);
}
