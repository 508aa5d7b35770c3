import { startOfMinute } from 'date-fns/startOfMinute';
import memoizeOne from 'memoize-one';

import type { Content } from '@/content/content';
import { getContent, useContent } from '@/content/hooks/useContent';
import type { Question } from '@/content/schema';
import { getPreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import type { Cards } from '@/progress/cardBox';
import { getProgress, useProgress } from '@/progress/hooks/useProgress';
import { type ExamVariant, getDefaultVariant } from '@/progress/passRule';
import { useCurrentTime } from '@/services/currentTime';
import { useIdleCallback } from '@/ui/useIdleCallback';

import { estimateReadiness, type ReadinessInput } from '../readiness';
import { getPriorities, sortByPriority } from '../recommendation';

// Home, the progress screen and a new session use the same estimate. Equal values within one minute give one input
// object, which keys the results.
const createSharedInput = memoizeOne(
  (content: Content, cards: Cards, variant: ExamVariant, minuteStartMs: number): ReadinessInput => ({
    content,
    cards,
    variant,
    now: new Date(minuteStartMs),
  }),
);
const getSharedReadiness = memoizeOne(estimateReadiness);
const getSharedPriorities = memoizeOne(getPriorities);

function getSharedInput({ content, cards, variant, now }: ReadinessInput): ReadinessInput {
  return createSharedInput(content, cards, variant, startOfMinute(now).getTime());
}

export function useReadinessInput(): ReadinessInput {
  const content = useContent();
  const { cards } = useProgress();
  const variant = getDefaultVariant(usePreferences().holdsInlandLicence);
  const now = useCurrentTime();
  return getSharedInput({ content, cards, variant, now });
}

export function useReadiness(): number {
  return getSharedReadiness(useReadinessInput());
}

/** Computes the priorities of the next recommended session while the app is idle. */
export function usePreparedRecommendation(): void {
  const input = useReadinessInput();
  useIdleCallback(() => getSharedPriorities(input));
}

/** The order of a recommended session for the current learner. */
export function sortRecommendedQuestions(questions: Question[], now: Date): Question[] {
  const variant = getDefaultVariant(getPreferences().holdsInlandLicence);
  const input = getSharedInput({ content: getContent(), cards: getProgress().cards, variant, now });
  return sortByPriority(questions, getSharedPriorities(input));
}
