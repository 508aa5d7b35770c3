import { clamp } from 'es-toolkit/math/clamp';

import { isNewState, type MemoryState } from './memoryState';

export const GUESS_PROBABILITY = 0.25;

/** Both rates start at PRIOR_RATE, which has the weight of PRIOR_WEIGHT observations. */
const PRIOR_RATE = 0.2;
const PRIOR_WEIGHT = 10;
/** The bounds let a card's own answers outweigh the profile. */
const MIN_RATE = 0.05;
const MAX_RATE = 0.95;

/** What all cards together show about the learner. Both rates are near 0 for someone who guesses. */
export type LearnerProfile = {
  /** Share of the answered questions that were never missed, beyond the share that guessing explains. */
  knowledgeRate: number;
  /** Share of the answers after a correction that show that it was learned. */
  learningRate: number;
};

export type StateCount = { state: MemoryState; questionCount: number };

function estimateRate(successCount: number, trialCount: number): number {
  return clamp((successCount + PRIOR_RATE * PRIOR_WEIGHT) / (trialCount + PRIOR_WEIGHT), MIN_RATE, MAX_RATE);
}

export function estimateLearnerProfile(stateCounts: StateCount[]): LearnerProfile {
  let answeredCount = 0;
  let neverMissedCount = 0;
  let retainedCount = 0;
  let repeatedMistakeCount = 0;
  for (const { state, questionCount } of stateCounts) {
    if (isNewState(state)) continue;
    answeredCount += questionCount;
    if (state.wrongCount === 0) {
      neverMissedCount += questionCount;
    } else {
      // The first correct answer is excluded, because it usually follows the solution within a minute.
      retainedCount += questionCount * Math.max(state.streak - 1, 0);
      repeatedMistakeCount += questionCount * (state.wrongCount - 1);
    }
  }
  const knownCount = (neverMissedCount - GUESS_PROBABILITY * answeredCount) / (1 - GUESS_PROBABILITY);
  return {
    knowledgeRate: estimateRate(knownCount, answeredCount),
    learningRate: estimateRate(retainedCount, retainedCount + repeatedMistakeCount),
  };
}
