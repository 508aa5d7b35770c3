import { FREE_QUESTIONS_PER_DAY } from '@/premium/access';
import { formatPercent } from '@/ui/format';

import { LIKELY_READINESS, TARGET_READINESS } from './readiness';
import type { StudyPlan } from './studyPlan';

/** Rounds down, so the display never promises more than the estimate. */
export function formatReadiness(readiness: number): string {
  const percent = Math.floor(100 * readiness);
  return percent < 1 ? `<\u00A0${formatPercent(1)}` : formatPercent(Math.min(percent, 99));
}

/** "5,9". Rounds down like `formatReadiness`. */
export function formatExpectedScore(expectedCorrect: number): string {
  return (Math.floor(10 * expectedCorrect) / 10).toFixed(1).replace('.', ',');
}

export function describeReadiness(readiness: number): string {
  if (readiness >= TARGET_READINESS) return 'Du bist seeklar';
  if (readiness >= LIKELY_READINESS) return 'Land in Sicht';
  if (readiness >= 0.25) return 'Du kommst voran';
  return 'Du nimmst Fahrt auf';
}

export function formatCountdown(plan: StudyPlan): string {
  if (plan.kind === 'past') return 'Dein Termin ist vorbei';
  if (plan.kind === 'today') return 'Heute ist Prüfung';
  return plan.dayCount === 1 ? 'Morgen ist Prüfung' : `Noch ${plan.dayCount} Tage bis zur Prüfung`;
}

export type PlanAdvice = {
  message: string;
  action?: { kind: 'chooseDate' } | { kind: 'showPremium' } | { kind: 'setGoal'; dailyGoal: number };
};

function describeEffort({ outlook, suggestedGoal }: Extract<StudyPlan, { kind: 'upcoming' }>): string {
  switch (outlook) {
    case 'ready':
      return `Mit etwa ${suggestedGoal} Fragen am Tag bist du rechtzeitig bereit.`;
    case 'likely':
      return `Mit ${suggestedGoal} Fragen am Tag hast du gute Chancen, ganz sicher ist es aber nicht.`;
    case 'atRisk':
      return `Das wird knapp, selbst mit ${suggestedGoal} Fragen am Tag. Jede Frage, die du lernst, erhöht aber deine Chance.`;
  }
}

export function getPlanAdvice(plan: StudyPlan, learner: { dailyGoal: number; isPremium: boolean }): PlanAdvice {
  if (plan.kind === 'past') {
    return {
      message: 'Hoffentlich hat es geklappt! Falls nicht, planen wir den nächsten Anlauf.',
      action: { kind: 'chooseDate' },
    };
  }
  if (plan.kind === 'today') return { message: 'Lies jede Frage in Ruhe zu Ende. Mast- und Schotbruch!' };

  const effort = describeEffort(plan);
  if (!learner.isPremium && plan.suggestedGoal > FREE_QUESTIONS_PER_DAY) {
    return {
      message: `${effort} Die ${FREE_QUESTIONS_PER_DAY} Gratisfragen am Tag reichen dafür wohl nicht.`,
      action: { kind: 'showPremium' },
    };
  }
  if (plan.suggestedGoal > learner.dailyGoal) {
    return { message: effort, action: { kind: 'setGoal', dailyGoal: plan.suggestedGoal } };
  }
  return { message: plan.outlook === 'ready' ? `Dein Tagesziel reicht. ${effort}` : effort };
}
