import { subDays } from 'date-fns/subDays';
import { getContent } from '@/content/hooks/useContent';
import { updatePreferences } from '@/preferences/hooks/usePreferences';
import { recordPracticeAnswer, resetCardsAndLogs, updateCardFlags } from '@/progress/hooks/useProgress';
import { shuffleItems } from '@/services/random';

import { createSeededRandom } from './seededRandom';

const DAY_COUNT = 24;
const SKIPPED_DAYS_AGO = [5, 12, 13];
const CORRECT_PROBABILITY = 0.9;

/** Replaces the progress with that of a learner who has practised for three weeks. */
export function loadSampleProgress(now: Date): void {
  const getRandomNumber = createSeededRandom(1);
  const questions = shuffleItems(getContent().questions, getRandomNumber).slice(0, 260);
  updatePreferences({ hasCompletedOnboarding: true });
  resetCardsAndLogs(now);

  for (let daysAgo = DAY_COUNT; daysAgo >= 0; daysAgo--) {
    if (SKIPPED_DAYS_AGO.includes(daysAgo)) continue;
    const answerCount = daysAgo === 0 ? 6 : 20 + Math.floor(getRandomNumber() * 35);
    for (const { id: questionId } of shuffleItems(questions, getRandomNumber).slice(0, answerCount)) {
      const isCorrect = getRandomNumber() < CORRECT_PROBABILITY;
      recordPracticeAnswer({ questionId, isCorrect }, false, subDays(now, daysAgo));
    }
  }
  questions.slice(0, 8).forEach((question) => updateCardFlags(question.id, { bookmarked: true }));
}
