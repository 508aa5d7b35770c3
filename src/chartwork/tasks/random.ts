import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { shuffleItems } from '@/services/random';
import type { Services } from '@/services/services';

export const MAX_SEED = 2 ** 31 - 1;

export type Random = {
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  shuffleItems: <Item>(items: readonly Item[]) => Item[];
};

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const getInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    getInteger,
    pickItem: (items) => {
      const item = items[getInteger(0, Math.max(0, items.length - 1))];
      if (item === undefined) throw new Error(`items has length ${items.length}, expected at least 1`);
      return item;
    },
    shuffleItems: (items) => shuffleItems(items, () => uniformFloat64(generator)),
  };
}

export function createSeed({ getRandomNumber }: Pick<Services, 'getRandomNumber'>): number {
  return Math.floor(getRandomNumber() * MAX_SEED);
}
