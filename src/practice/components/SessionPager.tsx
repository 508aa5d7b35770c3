import { type ReactNode, useDeferredValue } from 'react';

import { Pager } from '@/ui/Pager';

import type { Session } from '../session';
import { SelectedIndexContext } from './GradedOptions';
import { QuestionScreen } from './QuestionScreen';

type SessionPagerProps = {
  session: Session;
  /** The number of steps that the learner may answer. */
  stepCount: number;
  onSelect: (answerIndex: number) => void;
  onNext: () => void;
};

export function SessionPager({ session, stepCount, onSelect, onNext }: SessionPagerProps): ReactNode {
  // An answer colours its options in the first frame. The explanation and the progress follow in a background render.
  const deferredSteps = useDeferredValue(session.steps);
  const deferredStepCount = useDeferredValue(stepCount);
  return (
    <Pager
      index={session.stepIndex}
      pageCount={deferredStepCount}
      renderPage={(stepIndex) => (
        <SelectedIndexContext value={session.steps[stepIndex].answer?.selectedIndex}>
          <QuestionScreen
            step={deferredSteps[stepIndex]}
            stepIndex={stepIndex}
            stepCount={deferredStepCount}
            onSelect={onSelect}
            onNext={onNext}
          />
        </SelectedIndexContext>
      )}
    />
  );
}
