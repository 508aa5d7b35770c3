import { summarizeLevels } from '@/progress/levelSummary';

import { createCard } from '../support/cards';

const QUESTIONS = [{ id: 'B-1' }, { id: 'B-2' }, { id: 'B-3' }];

it('divides the sum of levels by three times the question count', () => {
  const cards = { 'B-1': createCard({ level: 3 }), 'B-2': createCard({ level: 1 }) };

  expect(summarizeLevels(QUESTIONS, cards)).toEqual({
    questionCount: 3,
    countByLevel: [1, 1, 0, 1],
    secureCount: 1,
    percent: 44,
  });
});

it('ignores the card of a removed question', () => {
  expect(summarizeLevels(QUESTIONS, { 'S-999': createCard({ level: 3 }) }).percent).toBe(0);
});
