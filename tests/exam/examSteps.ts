import { addMinutes } from 'date-fns';

import { loadBundledContent } from '@/content/bundledContent';

import { createLearnerServices, launchApp, pressButton, pressElement } from '../support/app';
import { getAnswerButton, getQuestion } from '../support/questions';

export const { basicIds, specificIds } = loadBundledContent().sheets[0];

export async function startSheet(services = createLearnerServices()) {
  await launchApp('/exams', services);
  await pressButton(/^Bogen 1,/);
  await pressButton('Prüfung starten');
  return services;
}

export async function answerCurrentQuestion(questionId, answerIndex = 0) {
  await pressElement(getAnswerButton(getQuestion(questionId), answerIndex));
}

export async function submitSheet() {
  await pressButton('Abgeben');
  await pressButton('Jetzt abgeben');
}

export function skipMinutes(services, minuteCount) {
  services.clock.setTime(addMinutes(services.clock.getCurrentTime(), minuteCount));
}
