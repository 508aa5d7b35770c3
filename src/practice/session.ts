import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';

import type { Question } from '@/content/schema';
import { createAnswerOrder } from '@/questions/answerOrder';

/** Number of other questions before a missed one returns. */
const RETRY_GAP = 3;

export type SessionAnswer = { selectedIndex: number; levelBefore: number; levelAfter: number };

export type SessionStep = { question: Question; answerOrder: number[]; answer?: SessionAnswer };

/** Finished when `stepIndex` equals the number of steps. */
export type Session = { steps: SessionStep[]; stepIndex: number };

export type SessionSummary = { answeredCount: number; correctCount: number; missedQuestions: Question[] };

function createStep(question: Question, getRandomNumber: () => number): SessionStep {
  return { question, answerOrder: createAnswerOrder(getRandomNumber) };
}

export function createSession(questions: Question[], getRandomNumber: () => number): Session {
  return { steps: questions.map((question) => createStep(question, getRandomNumber)), stepIndex: 0 };
}

export function getCurrentStep(session: Session): SessionStep | undefined {
  return session.steps[session.stepIndex];
}

export function isStepCorrect({ question, answer }: SessionStep): boolean {
  return answer?.selectedIndex === question.correctIndex;
}

/** Stores the answer. A missed question is queued again, unless it would follow itself directly. */
export function answerStep(session: Session, answer: SessionAnswer, getRandomNumber: () => number): Session {
  const answeredStep = { ...session.steps[session.stepIndex], answer };
  const upcomingSteps = session.steps.slice(session.stepIndex + 1);
  if (!isStepCorrect(answeredStep) && upcomingSteps.length > 0) {
    upcomingSteps.splice(RETRY_GAP, 0, createStep(answeredStep.question, getRandomNumber));
  }
  return { ...session, steps: [...session.steps.slice(0, session.stepIndex), answeredStep, ...upcomingSteps] };
}

/** Moves on only from an answered step, so a repeated call skips nothing. */
export function advanceSession(session: Session): Session {
  return getCurrentStep(session)?.answer ? { ...session, stepIndex: session.stepIndex + 1 } : session;
}

export function summarizeSession({ steps }: Session): SessionSummary {
  const [correctSteps, missedSteps] = partition(
    steps.filter((step) => step.answer),
    isStepCorrect,
  );
  return {
    answeredCount: correctSteps.length + missedSteps.length,
    correctCount: correctSteps.length,
    missedQuestions: uniq(missedSteps.map((step) => step.question)),
  };
}
