import type { ReactNode } from 'react';

import { isResourceAllowed } from '@/premium/access';
import { LockedState } from '@/premium/components/LockedState';
import { useAccess } from '@/premium/hooks/useAccess';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { type PracticeOptions, usePracticeSession } from '../hooks/usePracticeSession';
import { getCurrentStep, summarizeSession } from '../session';
import { QuestionScreen } from './QuestionScreen';
import { SummaryScreen } from './SummaryScreen';

export function PracticeScreen(options: PracticeOptions): ReactNode {
  const { session, selectAnswer, showNextStep, restartSession } = usePracticeSession(options);
  const isQuestionAllowed = isResourceAllowed(useAccess(), { kind: 'question' });
  const step = getCurrentStep(session);

  if (session.steps.length === 0) return <NotFoundScreen title="Diese Fragen gibt es nicht" />;
  if (!step) return <SummaryScreen summary={summarizeSession(session)} onPractise={restartSession} />;
  // The last free answer keeps its feedback. The lock applies to the step after it.
  if (!step.answer && !isQuestionAllowed) {
    return (
      <Screen header={<ScreenHeader dismiss="close" />}>
        <LockedState kind="question" />
      </Screen>
    );
  }
  return (
    <QuestionScreen
      step={step}
      stepIndex={session.stepIndex}
      stepCount={session.steps.length}
      onSelect={selectAnswer}
      onNext={showNextStep}
    />
  );
}
