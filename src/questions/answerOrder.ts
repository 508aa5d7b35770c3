import { range } from 'es-toolkit/math/range';

import { ANSWER_COUNT } from '@/content/limits';
import { shuffleItems } from '@/services/random';

/** Catalogue answer indices in display order. The catalogue lists the correct answer first. */
export function createAnswerOrder(getRandomNumber: () => number): number[] {
  return shuffleItems(range(ANSWER_COUNT), getRandomNumber);
}
