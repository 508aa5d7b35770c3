import { addDays, subDays } from 'date-fns';

import { loadBundledContent } from '@/content/bundledContent';
import { NEW_CARD } from '@/progress/cardBox';
import { formatDayKey } from '@/progress/dailyLog';

import { seedStore } from './support/fixtures';

export const NOW = new Date('2027-03-10T12:00:00+01:00');

export function getDayKey(daysFromNow) {
  return formatDayKey(addDays(NOW, daysFromNow));
}

function createAttempt(specificCorrect, index) {
  const { number, basicIds, specificIds } = loadBundledContent().sheets[index];
  const finishedAt = subDays(NOW, 19 - 3 * index).toISOString();
  return {
    id: `attempt-${index}`,
    sheetNumber: number,
    variant: 'full',
    startedAt: finishedAt,
    finishedAt,
    status: 'submitted',
    answers: Object.fromEntries([...basicIds, ...specificIds].map((questionId) => [questionId, 0])),
    basicCorrect: 6,
    specificCorrect,
    passed: specificCorrect >= 18,
  };
}

/** A learner who has practised for four weeks and written six sheets. */
export async function seedAdvancedLearner(page) {
  const cards = loadBundledContent().questions.map(({ id }, index) => {
    const lastAnsweredAt = subDays(NOW, 1 + (index % 11)).toISOString();
    const correctStreak = 1 + (index % 3);
    const wrongCount = index % 4 === 0 ? 1 : 0;
    const level = Math.min(correctStreak + wrongCount, 3);
    const card = { ...NEW_CARD, level, correctStreak, wrongCount, lastAnsweredAt };
    return [id, index % 17 === 0 ? NEW_CARD : card];
  });
  const dailyLogs = Array.from({ length: 27 }, (_, daysAgo) => [
    getDayKey(-daysAgo),
    { answeredCount: daysAgo % 8 === 5 ? 0 : 12 + ((daysAgo * 17) % 41), freeAnsweredCount: 0 },
  ]);
  await seedStore(page, 'progress', {
    cards: Object.fromEntries(cards),
    dailyLogs: Object.fromEntries(dailyLogs),
    appliedAttemptIds: [],
  });
  await seedStore(page, 'examHistory', { attempts: [7, 12, 11, 18, 16, 21].map(createAttempt) });
}
