import type { ReactNode, Ref } from 'react';
import type { View } from 'react-native';

import { getQuestionNumber } from '@/content/content';
import { useContent } from '@/content/hooks/useContent';
import { QuestionPrompt } from '@/questions/components/QuestionPrompt';
import { AnswerOption, getGradedState } from '@/ui/AnswerOption';

import type { SessionStep } from '../session';

type StepContentProps = {
  step: SessionStep;
  selectedIndex: number | undefined;
  correctOptionRef: Ref<View>;
  onSelect: (answerIndex: number) => void;
};

export function StepContent({ step, selectedIndex, correctOptionRef, onSelect }: StepContentProps): ReactNode {
  const { question, answerOrder, answer } = step;
  const topicTitle = useContent().topicsById.get(question.topicId)?.title;
  return (
    <>
      <QuestionPrompt question={question} caption={`Frage ${getQuestionNumber(question)} · ${topicTitle}`} />
      {answerOrder.map((answerIndex, displayIndex) => (
        <AnswerOption
          key={displayIndex}
          ref={answerIndex === question.correctIndex ? correctOptionRef : undefined}
          displayIndex={displayIndex}
          text={question.answers[answerIndex]}
          state={getGradedState(answerIndex, question.correctIndex, selectedIndex)}
          isDisabled={answer !== undefined}
          onPress={() => onSelect(answerIndex)}
        />
      ))}
    </>
  );
}
