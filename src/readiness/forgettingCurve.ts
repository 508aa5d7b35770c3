import { GUESS_PROBABILITY, type LearnerProfile } from './learnerProfile';
import { isNewState, type MemoryState } from './memoryState';

/** Probability of a correct answer to a known question. Below 1, because learners also misread. */
export const KNOWN_PROBABILITY = 0.98;

/** A correct answer multiplies the odds of knowing the question by this factor. */
const CORRECT_LIKELIHOOD_RATIO = KNOWN_PROBABILITY / GUESS_PROBABILITY;
/** The smaller factor of the first correct answer after a mistake, which is usually the repeat in the same session. */
const REPEAT_LIKELIHOOD_RATIO = 1.5;
/** The share of `learningRate` that counts while the last answer is a mistake. */
const UNCONFIRMED_SHARE = 0.5;

/** Days until half of the lead over guessing is lost, indexed by `streak`. */
const HALF_LIFE_DAYS = { neverMissed: [0, 9, 35, 85, 180, 360], missed: [4, 7, 24, 54, 120, 270] };
/** Scales how far `knowledgeRate` extends the half-life of a question that was never missed. */
const DURABLE_SHARE = 0.9;

/** Bayes' rule in odds form. */
function getPosterior(prior: number, likelihoodRatio: number): number {
  return (prior * likelihoodRatio) / (prior * likelihoodRatio + 1 - prior);
}

/** Probability that the learner knew the question directly after its last answer. */
function getKnowledgeProbability({ streak, wrongCount }: MemoryState, profile: LearnerProfile): number {
  const { knowledgeRate, learningRate } = profile;
  if (wrongCount === 0) return getPosterior(Math.max(knowledgeRate, learningRate), CORRECT_LIKELIHOOD_RATIO ** streak);
  if (streak === 0) return (UNCONFIRMED_SHARE * learningRate) / wrongCount;
  const streakRatio = REPEAT_LIKELIHOOD_RATIO * CORRECT_LIKELIHOOD_RATIO ** (streak - 1);
  return getPosterior(learningRate, streakRatio / Math.sqrt(wrongCount));
}

function getHalfLifeDays({ streak, wrongCount }: MemoryState, { knowledgeRate }: LearnerProfile): number {
  if (wrongCount > 0) return HALF_LIFE_DAYS.missed[streak];
  return HALF_LIFE_DAYS.neverMissed[streak] / (1 - DURABLE_SHARE * knowledgeRate);
}

/** Probability of a correct answer `elapsedDays` after the last one. It decays hyperbolically toward guessing. */
export function getCorrectProbability(state: MemoryState, profile: LearnerProfile, elapsedDays: number): number {
  if (isNewState(state)) return GUESS_PROBABILITY;
  const halfLifeDays = getHalfLifeDays(state, profile);
  const recallProbability = (getKnowledgeProbability(state, profile) * halfLifeDays) / (halfLifeDays + elapsedDays);
  return GUESS_PROBABILITY + (KNOWN_PROBABILITY - GUESS_PROBABILITY) * recallProbability;
}
