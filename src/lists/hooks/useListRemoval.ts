import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getQuestionNumber } from '@/content/content';
import type { Question } from '@/content/schema';
import { updateCardFlags } from '@/progress/hooks/useProgress';

import { LIST_DEFINITIONS, type ListKind } from '../listDefinitions';

type ListRemoval = {
  /** Names the removal that `undoRemoval` reverts. Undefined if there is none. */
  removalMessage: string | undefined;
  removeQuestion: (question: Question) => void;
  undoRemoval: () => void;
};

function formatRemoval(question: Question): string {
  return `Frage ${getQuestionNumber(question)} entfernt`;
}

/** Removals change only the list's flag and are undone in reverse order. */
export function useListRemoval(kind: ListKind): ListRemoval {
  const { flag } = LIST_DEFINITIONS[kind];
  const [removedQuestions, setRemovedQuestions] = useState<Record<ListKind, Question[]>>({ bookmarked: [], wrong: [] });
  const lastRemovedQuestion = removedQuestions[kind].at(-1);

  function removeQuestion(question: Question): void {
    updateCardFlags(question.id, { [flag]: false });
    setRemovedQuestions((removed) => ({ ...removed, [kind]: [...removed[kind], question] }));
    AccessibilityInfo.announceForAccessibility(formatRemoval(question));
  }

  function undoRemoval(): void {
    if (!lastRemovedQuestion) return;
    updateCardFlags(lastRemovedQuestion.id, { [flag]: true });
    setRemovedQuestions((removed) => ({ ...removed, [kind]: removed[kind].slice(0, -1) }));
  }

  return { removalMessage: lastRemovedQuestion && formatRemoval(lastRemovedQuestion), removeQuestion, undoRemoval };
}
