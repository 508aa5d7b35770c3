import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getCard } from '@/progress/cardBox';
import { getSheetQuestionIds } from '@/progress/passRule';

import { getCorrectProbability } from './forgettingCurve';
import { estimateLearnerProfile, type LearnerProfile } from './learnerProfile';
import {
  getElapsedDays,
  getMemoryState,
  getStateAfterCorrect,
  getStateAfterRelearning,
  isNewState,
  type MemoryState,
} from './memoryState';
import type { ReadinessInput } from './readiness';

/** Bounds the cost of a projection. Beyond it, one step covers several days. */
const MAX_STEP_COUNT = 24;
/** The recommendation keeps begun questions at about this probability before it starts new ones. */
const MAINTAINED_PROBABILITY = 0.85;
/** The plan assumes attentive practice, which raises a lower `learningRate` toward this value. */
const ASSUMED_LEARNING_RATE = 0.75;
/** Number of planned answers that close half of the gap to ASSUMED_LEARNING_RATE. */
const HALF_GAP_ANSWER_COUNT = 300;

/** Questions with the same streak and a similar age. Projecting cohorts makes the cost independent of the catalogue. */
type Cohort = {
  /** `wrongCount` is the mean. Questions that were never missed have their own cohorts. */
  state: MemoryState;
  /** Days from now, negative in the past. */
  lastAnswerDay: number;
  /** Fractional, because the projection follows expected values. */
  questionCount: number;
  /** How often these questions appear on the sheets in total. */
  appearanceCount: number;
};

type Schedule = { dayCount: number; dailyGoal: number; answeredToday: number };

/** Adds `cohort` to the entry with its state and age class, or creates that entry. */
function mergeCohort(cohortsByKey: Map<number, Cohort>, cohort: Cohort, ageClass = 0): void {
  const key = ageClass * 100 + cohort.state.streak * 2 + Number(cohort.state.wrongCount > 0);
  const existingCohort = cohortsByKey.get(key);
  if (!existingCohort) {
    cohortsByKey.set(key, cohort);
    return;
  }
  existingCohort.questionCount += cohort.questionCount;
  existingCohort.appearanceCount += cohort.appearanceCount;
  const share = cohort.questionCount / existingCohort.questionCount;
  existingCohort.lastAnswerDay += (cohort.lastAnswerDay - existingCohort.lastAnswerDay) * share;
  const { streak, wrongCount } = existingCohort.state;
  existingCohort.state = { streak, wrongCount: wrongCount + (cohort.state.wrongCount - wrongCount) * share };
}

export function groupIntoCohorts({ content, cards, variant, now }: ReadinessInput): Cohort[] {
  const appearanceCounts = new Map<string, number>();
  for (const sheet of content.sheets) {
    for (const questionId of getSheetQuestionIds(sheet, variant)) {
      appearanceCounts.set(questionId, (appearanceCounts.get(questionId) ?? 0) + 1);
    }
  }
  const cohortsByKey = new Map<number, Cohort>();
  appearanceCounts.forEach((appearanceCount, questionId) => {
    const card = getCard(cards, questionId);
    const elapsedDays = getElapsedDays(card, now);
    const cohort = { state: getMemoryState(card), lastAnswerDay: -elapsedDays, questionCount: 1, appearanceCount };
    mergeCohort(cohortsByKey, cohort, Math.round(Math.log2(1 + elapsedDays)));
  });
  return [...cohortsByKey.values()];
}

function getCohortProbability({ state, lastAnswerDay }: Cohort, profile: LearnerProfile, day: number): number {
  return getCorrectProbability(state, profile, day - lastAnswerDay);
}

function scaleCohort(cohort: Cohort, share: number, state: MemoryState, lastAnswerDay: number): Cohort {
  const { questionCount, appearanceCount } = cohort;
  return { state, lastAnswerDay, questionCount: questionCount * share, appearanceCount: appearanceCount * share };
}

/** The cohorts after `answerCount` answers on `day`, spent on the weakest begun questions and then on new ones. */
function projectPractice(cohorts: Cohort[], profile: LearnerProfile, day: number, answerCount: number): Cohort[] {
  const rankedCohorts = cohorts
    .map((cohort) => {
      const probability = getCohortProbability(cohort, profile, day);
      return { cohort, probability, rank: isNewState(cohort.state) ? MAINTAINED_PROBABILITY : probability };
    })
    .sort((first, second) => first.rank - second.rank);
  const waitingCohorts: Cohort[] = [];
  const practisedCohorts = new Map<number, Cohort>();
  let remainingAnswers = answerCount;
  for (const { cohort, probability } of rankedCohorts) {
    if (remainingAnswers <= 0) {
      waitingCohorts.push(cohort);
      continue;
    }
    // A mistake costs a second answer, because the session repeats the question.
    const cohortAnswers = cohort.questionCount * (2 - probability);
    const share = Math.min(remainingAnswers / cohortAnswers, 1);
    remainingAnswers -= cohortAnswers;
    mergeCohort(practisedCohorts, scaleCohort(cohort, share * probability, getStateAfterCorrect(cohort.state), day));
    mergeCohort(
      practisedCohorts,
      scaleCohort(cohort, share * (1 - probability), getStateAfterRelearning(cohort.state), day),
    );
    if (share < 1) waitingCohorts.push(scaleCohort(cohort, 1 - share, cohort.state, cohort.lastAnswerDay));
  }
  return [...waitingCohorts, ...practisedCohorts.values()];
}

/** The profile after `answerCount` planned answers. Without any, the projection agrees with the estimate. */
function projectProfile(profile: LearnerProfile, answerCount: number): LearnerProfile {
  const gap = Math.max(ASSUMED_LEARNING_RATE - profile.learningRate, 0);
  return {
    ...profile,
    learningRate: profile.learningRate + (gap * answerCount) / (answerCount + HALF_GAP_ANSWER_COUNT),
  };
}

/** The first day of each step, then the exam day. Steps shrink toward the exam, where a day matters most. */
function getStepBoundaries(dayCount: number): number[] {
  const stepCount = Math.min(dayCount, MAX_STEP_COUNT);
  return range(stepCount + 1).map(
    (stepIndex) => stepIndex + (dayCount - stepCount) * (1 - (1 - stepIndex / stepCount) ** 2),
  );
}

/** Mean probability of a correct answer in an exam `dayCount` days from now, if the goal is met on each day before. */
export function projectCorrectProbability(cohorts: Cohort[], { dayCount, dailyGoal, answeredToday }: Schedule): number {
  const boundaries = getStepBoundaries(dayCount);
  const currentProfile = estimateLearnerProfile(cohorts);
  let profile = currentProfile;
  let projectedCohorts = cohorts;
  let totalAnswerCount = 0;
  for (let stepIndex = 0; stepIndex < boundaries.length - 1; stepIndex++) {
    const stepDays = boundaries[stepIndex + 1] - boundaries[stepIndex];
    const middleDay = boundaries[stepIndex] + (stepDays - 1) / 2;
    const usedAnswers = stepIndex === 0 ? Math.min(answeredToday, dailyGoal) : 0;
    const answerCount = dailyGoal * stepDays - usedAnswers;
    projectedCohorts = projectPractice(projectedCohorts, profile, middleDay, answerCount);
    totalAnswerCount += answerCount;
    profile = projectProfile(currentProfile, totalAnswerCount);
  }
  const expectedCorrect = sumBy(
    projectedCohorts,
    (cohort) => cohort.appearanceCount * getCohortProbability(cohort, profile, dayCount),
  );
  return expectedCorrect / sumBy(cohorts, (cohort) => cohort.appearanceCount);
}
