import { indexContent } from '@/content/content';
import { loadBundledContent } from '@/content/bundledContent';
import { createAttempt, getRemainingSeconds, scoreAttempt } from '@/exam/attempt';
import { describeFailure, findBestAttempts } from '@/exam/results';

import { createSeededRandom } from '../../dev/seededRandom';

const content = indexContent(loadBundledContent());
const attempt = createAttempt(content, content.sheets[0], 'full', {
  clock: { getCurrentTime: () => new Date('2027-03-10T09:00:00Z') },
  createUuid: () => 'attempt-1',
  getRandomNumber: createSeededRandom(1),
});

describe('getRemainingSeconds', () => {
  it.each([
    ['2027-03-10T09:00:00Z', 3600],
    ['2027-03-10T09:59:59.999Z', 1],
    ['2027-03-10T10:00:00Z', 0],
    ['2027-03-11T09:00:00Z', 0],
    ['2027-03-10T08:00:00Z', 3600],
  ])('at %s is %i', (time, expectedSeconds) => {
    expect(getRemainingSeconds(attempt, new Date(time))).toBe(expectedSeconds);
  });
});

describe('scoreAttempt', () => {
  const nextDay = new Date('2027-03-11T09:00:00Z');

  it('passes an expired attempt with enough correct answers', () => {
    const items = attempt.items.map((item) => ({ ...item, selectedIndex: 0 }));

    expect(scoreAttempt({ ...attempt, items }, nextDay).attempt).toMatchObject({ status: 'expired', passed: true });
  });

  it('dates an expired attempt at its deadline', () => {
    expect(scoreAttempt(attempt, nextDay).attempt.finishedAt).toBe('2027-03-10T10:00:00.000Z');
  });

  it('grades no card for an unanswered question', () => {
    expect(scoreAttempt(attempt, nextDay).gradedAnswers).toEqual([]);
  });
});

describe('findBestAttempts', () => {
  const passed = { id: 'passed', sheetNumber: 1, variant: 'full', basicCorrect: 5, specificCorrect: 18, passed: true };

  it('ranks a pass above a fail with a higher total', () => {
    const failed = { ...passed, id: 'failed', basicCorrect: 4, specificCorrect: 23, passed: false };

    expect(findBestAttempts([passed, failed], 'full').get(1).id).toBe('passed');
  });

  it('keeps the variants apart', () => {
    expect(findBestAttempts([passed], 'noBasic').size).toBe(0);
  });
});

it('names both parts when both miss their threshold', () => {
  expect(describeFailure({ variant: 'full', basicCorrect: 4, specificCorrect: 15 })).toBe(
    'Dir fehlen 1 Punkt bei den Basisfragen und 3 Punkte bei den spezifischen Fragen.',
  );
});
