import { loadBundledContent } from '@/content/bundledContent';

/** A stored attempt at sheet 1 that passed with 5 basic and 20 specific answers. */
export function createFinishedAttempt(changes = {}) {
  const { basicIds, specificIds } = loadBundledContent().sheets[0];
  return {
    id: 'attempt-1',
    sheetNumber: 1,
    variant: 'full',
    startedAt: '2027-03-09T18:00:00.000Z',
    finishedAt: '2027-03-09T18:20:00.000Z',
    status: 'submitted',
    answers: Object.fromEntries([...basicIds, ...specificIds].map((questionId) => [questionId, 0])),
    basicCorrect: 5,
    specificCorrect: 20,
    passed: true,
    ...changes,
  };
}
