import type { ReactNode } from 'react';

import { isResourceAllowed } from '@/premium/access';
import { LockedState } from '@/premium/components/LockedState';
import { useAccess } from '@/premium/hooks/useAccess';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { type PracticeOptions, usePracticeSession } from '../hooks/usePracticeSession';
import { getCurrentStep, summarizeSession } from '../session';
import { SessionPager } from './SessionPager';
import { SummaryScreen } from './SummaryScreen';

export function PracticeScreen(options: PracticeOptions): ReactNode {
  const { session, selectAnswer, showNextStep, restartSession } = usePracticeSession(options);
  const access = useAccess();
  const step = getCurrentStep(session);
  // The last free answer keeps its feedback. The lock applies to the step after it.
  const isLocked = step !== undefined && !step.answer && !isResourceAllowed(access, { kind: 'question' });

  if (session.steps.length === 0) return <NotFoundScreen title="Diese Fragen gibt es nicht" />;
  if (isLocked && session.stepIndex === 0) {
    return (
      <Screen header={<ScreenHeader dismiss="close" />}>
        <LockedState kind="question" />
      </Screen>
    );
  }
  if (!step || isLocked) {
    return <SummaryScreen summary={summarizeSession(session)} isLocked={isLocked} onPractise={restartSession} />;
  }

  const answeredCount = session.stepIndex + (step.answer ? 1 : 0);
  const allowedCount = access.isPremium ? Infinity : answeredCount + access.remainingFreeQuestions;
  return (
    <SessionPager
      session={session}
      stepCount={Math.min(session.steps.length, allowedCount)}
      onSelect={selectAnswer}
      onNext={showNextStep}
    />
  );
}
