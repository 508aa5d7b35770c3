import { createContext, type ReactNode, type Ref, use } from 'react';
import type { View } from 'react-native';

import { AnswerOption, getGradedState } from '@/ui/AnswerOption';

import type { SessionStep } from '../session';

/** The chosen answer of a step. It arrives one render before `step.answer` and re-renders only the options. */
export const SelectedIndexContext = createContext<number | undefined>(undefined);

type GradedOptionsProps = { step: SessionStep; correctOptionRef: Ref<View>; onSelect: (answerIndex: number) => void };

export function GradedOptions({ step, correctOptionRef, onSelect }: GradedOptionsProps): ReactNode {
  const { question, answerOrder, answer } = step;
  const selectedIndex = use(SelectedIndexContext);
  return answerOrder.map((answerIndex, displayIndex) => (
    <AnswerOption
      key={displayIndex}
      ref={answerIndex === question.correctIndex ? correctOptionRef : undefined}
      answerIndex={answerIndex}
      displayIndex={displayIndex}
      text={question.answers[answerIndex]}
      state={getGradedState(answerIndex, question.correctIndex, selectedIndex)}
      isDisabled={answer !== undefined}
      onSelect={onSelect}
    />
  ));
}
