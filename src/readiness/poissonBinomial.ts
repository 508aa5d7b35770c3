import { sum } from 'es-toolkit/math/sum';

/** Probabilities of exactly 0 to `maxWrongCount` wrong answers to independent questions. */
function getWrongCountDistribution(probabilities: number[], maxWrongCount: number): number[] {
  const distribution = new Array<number>(maxWrongCount + 1).fill(0);
  distribution[0] = 1;
  for (const probability of probabilities) {
    for (let wrongCount = maxWrongCount; wrongCount > 0; wrongCount--) {
      distribution[wrongCount] =
        distribution[wrongCount] * probability + distribution[wrongCount - 1] * (1 - probability);
    }
    distribution[0] *= probability;
  }
  return distribution;
}

/** Exact probability of at least `minCorrect` correct answers, given each question's probability. */
export function getThresholdProbability(probabilities: number[], minCorrect: number): number {
  return sum(getWrongCountDistribution(probabilities, probabilities.length - minCorrect));
}

/**
 * The derivative of `getThresholdProbability` by each question's probability, which must be above 0. It equals the
 * probability that the other questions use up exactly the allowed mistakes.
 */
export function getThresholdGradient(probabilities: number[], minCorrect: number): number[] {
  const distribution = getWrongCountDistribution(probabilities, probabilities.length - minCorrect);
  // Inverts the question's own step of the recurrence, which avoids one distribution per question.
  return probabilities.map((probability) =>
    distribution.reduce((previousMass, mass) => (mass - previousMass * (1 - probability)) / probability, 0),
  );
}
