import { subDays } from 'date-fns/subDays';
import { getContent } from '@/content/hooks/useContent';
import { updatePreferences } from '@/preferences/hooks/usePreferences';
import { getCard } from '@/progress/cardBox';
import { getProgress, recordPracticeAnswer, resetCardsAndLogs, updateCardFlags } from '@/progress/hooks/useProgress';
import { sortRecommendedQuestions } from '@/readiness/hooks/useReadiness';
import { shuffleItems } from '@/services/random';

import { createSeededRandom } from './seededRandom';

const DAY_COUNT = 24;
const SKIPPED_DAYS_AGO = [5, 12, 13];
const CORRECT_PROBABILITY = { newQuestion: 0.6, answeredQuestion: 0.85 };

/** Replaces the progress with that of a learner who has followed the recommendation for three weeks. */
export function loadSampleProgress(now: Date): void {
  const getRandomNumber = createSeededRandom(1);
  const questions = shuffleItems(getContent().questions, getRandomNumber);
  updatePreferences({ hasCompletedOnboarding: true });
  resetCardsAndLogs(now);

  for (let daysAgo = DAY_COUNT; daysAgo >= 0; daysAgo--) {
    if (SKIPPED_DAYS_AGO.includes(daysAgo)) continue;
    const date = subDays(now, daysAgo);
    const answerCount = daysAgo === 0 ? 6 : 20 + Math.floor(getRandomNumber() * 35);
    for (const { id: questionId } of sortRecommendedQuestions(questions, date).slice(0, answerCount)) {
      const isNew = getCard(getProgress().cards, questionId).level === 0;
      const isCorrect = getRandomNumber() < CORRECT_PROBABILITY[isNew ? 'newQuestion' : 'answeredQuestion'];
      recordPracticeAnswer({ questionId, isCorrect }, false, date);
    }
  }
  questions.slice(0, 8).forEach((question) => updateCardFlags(question.id, { bookmarked: true }));
}
