import { getContent, useContent } from '@/content/hooks/useContent';
import type { Question } from '@/content/schema';
import { getPreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { getProgress, useProgress } from '@/progress/hooks/useProgress';
import { getDefaultVariant } from '@/progress/passRule';
import { useCurrentTime } from '@/services/currentTime';

import type { ReadinessInput } from '../readiness';
import { sortByReadinessGain } from '../recommendation';

export function useReadinessInput(): ReadinessInput {
  const content = useContent();
  const { cards } = useProgress();
  const variant = getDefaultVariant(usePreferences().holdsInlandLicence);
  const now = useCurrentTime();
  return { content, cards, variant, now };
}

/** The order of a recommended session for the current learner. */
export function sortRecommendedQuestions(questions: Question[], now: Date): Question[] {
  const variant = getDefaultVariant(getPreferences().holdsInlandLicence);
  return sortByReadinessGain(questions, { content: getContent(), cards: getProgress().cards, variant, now });
}
