import memoizeOne from 'memoize-one';

import type { Content } from '@/content/content';
import { getContent, useContent } from '@/content/hooks/useContent';
import type { Question } from '@/content/schema';
import { getPreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import type { Cards } from '@/progress/cardBox';
import { getProgress, useProgress } from '@/progress/hooks/useProgress';
import { type ExamVariant, getDefaultVariant } from '@/progress/passRule';
import { useCurrentTime } from '@/services/currentTime';

import { estimateReadiness, type ReadinessInput } from '../readiness';
import { sortByReadinessGain } from '../recommendation';

// Home and the progress screen show the same estimate. Equal values give one input object, which keys the results.
const getSharedInput = memoizeOne(
  (content: Content, cards: Cards, variant: ExamVariant, now: Date): ReadinessInput => ({
    content,
    cards,
    variant,
    now,
  }),
);
const getSharedReadiness = memoizeOne(estimateReadiness);

export function useReadinessInput(): ReadinessInput {
  const content = useContent();
  const { cards } = useProgress();
  const variant = getDefaultVariant(usePreferences().holdsInlandLicence);
  const now = useCurrentTime();
  return getSharedInput(content, cards, variant, now);
}

export function useReadiness(): number {
  return getSharedReadiness(useReadinessInput());
}

/** The order of a recommended session for the current learner. */
export function sortRecommendedQuestions(questions: Question[], now: Date): Question[] {
  const variant = getDefaultVariant(getPreferences().holdsInlandLicence);
  return sortByReadinessGain(questions, { content: getContent(), cards: getProgress().cards, variant, now });
}
