import type { ReactNode } from 'react';

import type { Question } from '@/content/schema';
import { useServices } from '@/services/ServicesContext';
import { AnswerOption } from '@/ui/AnswerOption';

import { selectExamAnswer, useExamSession } from '../hooks/useExamSession';

/** Reads the selection from the store, so an answer does not re-render the page around the options. */
export function ExamOptions({ question, itemIndex }: { question: Question; itemIndex: number }): ReactNode {
  const services = useServices();
  const item = useExamSession().runningAttempt?.items[itemIndex];
  const selectAnswer = (answerIndex: number): void => selectExamAnswer(answerIndex, services);
  return item?.answerOrder.map((answerIndex, displayIndex) => (
    <AnswerOption
      key={displayIndex}
      answerIndex={answerIndex}
      displayIndex={displayIndex}
      text={question.answers[answerIndex]}
      state={answerIndex === item.selectedIndex ? 'selected' : 'idle'}
      onSelect={selectAnswer}
    />
  ));
}
