import { useEffect, useState } from 'react';
import { proxy, ref, useSnapshot } from 'valtio';

import { acquireContentLock } from '@/content/contentLock';
import { getContent } from '@/content/hooks/useContent';
import type { Question } from '@/content/schema';
import { getPreferences } from '@/preferences/hooks/usePreferences';
import { isResourceAllowed } from '@/premium/access';
import { getAccess } from '@/premium/hooks/useAccess';
import { openPaywall } from '@/premium/openPaywall';
import { getCard } from '@/progress/cardBox';
import { getProgress, recordPracticeAnswer } from '@/progress/hooks/useProgress';
import type { Services } from '@/services/services';
import { useServices } from '@/services/ServicesContext';
import { announceOutcome } from '@/ui/outcome';

import { type PracticeSource, selectSessionQuestions } from '../practiceSource';
import { advanceSession, answerStep, createSession, getCurrentStep, type Session } from '../session';

type SessionState = { session: Session };
type SessionServices = Pick<Services, 'clock' | 'getRandomNumber'>;

export type PracticeOptions = {
  source: PracticeSource;
  /** Orders a recommended session. The route supplies it, because practice does not import readiness. */
  sortRecommended: (questions: Question[], now: Date) => Question[];
};

type PracticeSession = {
  session: Session;
  selectAnswer: (answerIndex: number) => void;
  showNextStep: () => void;
  restartSession: (questions: Question[]) => void;
};

function createSessionState(
  { source, sortRecommended }: PracticeOptions,
  { clock, getRandomNumber }: SessionServices,
): SessionState {
  const questions = selectSessionQuestions(source, {
    content: getContent(),
    cards: getProgress().cards,
    holdsInlandLicence: getPreferences().holdsInlandLicence,
    getRandomNumber,
    sortRecommended: (candidates) => sortRecommended(candidates, clock.getCurrentTime()),
  });
  return proxy({ session: ref(createSession(questions, getRandomNumber)) });
}

function setSession(state: SessionState, session: Session): void {
  state.session = ref(session);
}

function submitAnswer(state: SessionState, selectedIndex: number, { clock, getRandomNumber }: SessionServices): void {
  const step = getCurrentStep(state.session);
  if (!step || step.answer) return;
  const now = clock.getCurrentTime();
  const access = getAccess(now);
  if (!isResourceAllowed(access, { kind: 'question' })) return openPaywall('question');

  const { id: questionId, answers, correctIndex, explanation } = step.question;
  const isCorrect = selectedIndex === correctIndex;
  const levelBefore = getCard(getProgress().cards, questionId).level;
  recordPracticeAnswer({ questionId, isCorrect }, !access.isPremium, now);
  const levelAfter = getCard(getProgress().cards, questionId).level;
  setSession(state, answerStep(state.session, { selectedIndex, levelBefore, levelAfter }, getRandomNumber));
  announceOutcome(
    isCorrect,
    isCorrect ? `Richtig. ${explanation}` : `Leider falsch. Richtig ist: ${answers[correctIndex]}`,
  );
}

/** Each practice screen owns its session, because an article can open a second one above it. */
export function usePracticeSession(options: PracticeOptions): PracticeSession {
  const services = useServices();
  const [state] = useState(() => createSessionState(options, services));
  useEffect(() => acquireContentLock(), []);
  return {
    session: useSnapshot(state, { sync: true }).session as Session,
    selectAnswer: (answerIndex) => submitAnswer(state, answerIndex, services),
    showNextStep: () => setSession(state, advanceSession(state.session)),
    restartSession: (questions) => setSession(state, createSession(questions, services.getRandomNumber)),
  };
}
