const MODULUS = 2 ** 32;

/** A repeatable generator of numbers in [0, 1): a linear congruential generator with Numerical Recipes' constants. */
export function createSeededRandom(seed: number): () => number {
  let state = seed;
  return function getRandomNumber() {
    state = (state * 1664525 + 1013904223) % MODULUS;
    return state / MODULUS;
  };
}
