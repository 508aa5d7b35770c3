import { range } from 'es-toolkit/math/range';

import { MAX_DAILY_GOAL, MIN_DAILY_GOAL } from '@/preferences/hooks/usePreferences';
import { countDaysUntil } from '@/progress/dailyLog';

import { groupIntoCohorts, projectCorrectProbability } from './projection';
import {
  estimateReadiness,
  getPassProbability,
  LIKELY_READINESS,
  type ReadinessInput,
  TARGET_READINESS,
} from './readiness';

/** A later exam is planned as if it were this many days away. */
const MAX_PLANNED_DAYS = 180;
const GOAL_STEP = 5;

/** What practice can achieve by the exam: TARGET_READINESS, only LIKELY_READINESS, or less. */
type Outlook = 'ready' | 'likely' | 'atRisk';

export type StudyPlan =
  | { kind: 'past' }
  | { kind: 'today' }
  | { kind: 'upcoming'; dayCount: number; suggestedGoal: number; outlook: Outlook };

type StudyPlanInput = ReadinessInput & {
  /** Local date as YYYY-MM-DD. */
  examDate: string;
  answeredToday: number;
};

/** Binary search for the first of the ascending `goals` that is sufficient. */
function findLowestGoal(goals: number[], isSufficient: (goal: number) => boolean): number | undefined {
  let lowIndex = 0;
  let highIndex = goals.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isSufficient(goals[middleIndex])) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return goals[lowIndex];
}

/** The lowest daily goal that reaches the target by the exam. It depends only on the present, so missed days raise it. */
export function createStudyPlan(input: StudyPlanInput): StudyPlan {
  const { content, variant, now, examDate, answeredToday } = input;
  const dayCount = countDaysUntil(examDate, now);
  if (dayCount < 0) return { kind: 'past' };
  if (dayCount === 0) return { kind: 'today' };

  const cohorts = groupIntoCohorts(input);
  const projectReadiness = (dailyGoal: number): number => {
    const schedule = { dayCount: Math.min(dayCount, MAX_PLANNED_DAYS), dailyGoal, answeredToday };
    const probability = projectCorrectProbability(cohorts, schedule);
    // With one probability for all questions, every sheet gives the same result.
    return getPassProbability([content.sheets[0]], variant, () => probability);
  };
  const goals = range(MIN_DAILY_GOAL, MAX_DAILY_GOAL + 1, GOAL_STEP);
  const lowestGoal = findLowestGoal(goals, (dailyGoal) => projectReadiness(dailyGoal) >= TARGET_READINESS);
  if (lowestGoal !== undefined) return { kind: 'upcoming', dayCount, suggestedGoal: lowestGoal, outlook: 'ready' };

  // The present estimate counts too, so the advice never contradicts the headline shown beside it.
  const isLikely = Math.max(projectReadiness(MAX_DAILY_GOAL), estimateReadiness(input)) >= LIKELY_READINESS;
  return { kind: 'upcoming', dayCount, suggestedGoal: MAX_DAILY_GOAL, outlook: isLikely ? 'likely' : 'atRisk' };
}
