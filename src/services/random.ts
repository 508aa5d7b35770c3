/** Fisher-Yates shuffle into a new array. `getRandomNumber` returns a number in [0, 1). */
export function shuffleItems<Item>(items: readonly Item[], getRandomNumber: () => number): Item[] {
  const shuffledItems = [...items];
  for (let index = shuffledItems.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(getRandomNumber() * (index + 1));
    [shuffledItems[index], shuffledItems[swapIndex]] = [shuffledItems[swapIndex], shuffledItems[index]];
  }
  return shuffledItems;
}
