import { maxBy } from 'es-toolkit/array/maxBy';
import { memoize } from 'es-toolkit/function/memoize';
import { meanBy } from 'es-toolkit/math/meanBy';
import { sum } from 'es-toolkit/math/sum';

import type { Content } from '@/content/content';
import type { ExamSheet, Question, Topic } from '@/content/schema';
import { type Cards, getCard } from '@/progress/cardBox';
import { EXAM_RULES, type ExamVariant } from '@/progress/passRule';

import { getCorrectProbability, KNOWN_PROBABILITY } from './forgettingCurve';
import { estimateLearnerProfile } from './learnerProfile';
import { getElapsedDays, getMemoryState } from './memoryState';
import { getThresholdProbability } from './poissonBinomial';

/** The pass probability at which a learner counts as ready. */
export const TARGET_READINESS = 0.95;
/** The pass probability from which the texts call passing likely. */
export const LIKELY_READINESS = 0.75;

export type ReadinessInput = { content: Content; cards: Cards; variant: ExamVariant; now: Date };

/** Probability of a correct answer by question id. */
export type ProbabilityLookup = (questionId: string) => number;

/** A part of a sheet with its own threshold. */
export type SheetPart = { kind: Question['kind']; questionIds: string[]; minCorrect: number };

export type PartEstimate = Omit<SheetPart, 'questionIds'> & {
  questionCount: number;
  expectedCorrect: number;
  passProbability: number;
};

type TopicPotential = { topic: Topic; readinessIfMastered: number };

export function getSheetParts({ basicIds, specificIds }: ExamSheet, variant: ExamVariant): SheetPart[] {
  const { minBasicCorrect, minSpecificCorrect } = EXAM_RULES[variant];
  const specificPart: SheetPart = { kind: 'specific', questionIds: specificIds, minCorrect: minSpecificCorrect };
  if (variant === 'noBasic') return [specificPart];
  return [{ kind: 'basic', questionIds: basicIds, minCorrect: minBasicCorrect }, specificPart];
}

/** Evaluates each question once, although it appears on several sheets. */
export function createProbabilityLookup({ cards, now }: Pick<ReadinessInput, 'cards' | 'now'>): ProbabilityLookup {
  const profile = estimateLearnerProfile(
    Object.values(cards).map((card) => ({ state: getMemoryState(card), questionCount: 1 })),
  );
  return memoize((questionId: string) => {
    const card = getCard(cards, questionId);
    return getCorrectProbability(getMemoryState(card), profile, getElapsedDays(card, now));
  });
}

export function getSheetPassProbability(parts: SheetPart[], getProbability: ProbabilityLookup): number {
  return parts.reduce(
    (product, { questionIds, minCorrect }) =>
      product * getThresholdProbability(questionIds.map(getProbability), minCorrect),
    1,
  );
}

/** Probability of passing a sheet that is drawn at random. */
export function getPassProbability(
  sheets: ExamSheet[],
  variant: ExamVariant,
  getProbability: ProbabilityLookup,
): number {
  return meanBy(sheets, (sheet) => getSheetPassProbability(getSheetParts(sheet, variant), getProbability));
}

/** Probability of passing the multiple-choice part at `now`. */
export function estimateReadiness(input: ReadinessInput): number {
  return getPassProbability(input.content.sheets, input.variant, createProbabilityLookup(input));
}

/** The expected score and the pass probability of each part of the variant, averaged over the sheets. */
export function estimateParts(input: ReadinessInput): PartEstimate[] {
  const getProbability = createProbabilityLookup(input);
  const partsBySheet = input.content.sheets.map((sheet) => getSheetParts(sheet, input.variant));
  return partsBySheet[0].map(({ kind, questionIds, minCorrect }, partIndex) => ({
    kind,
    minCorrect,
    questionCount: questionIds.length,
    expectedCorrect: meanBy(partsBySheet, (parts) => sum(parts[partIndex].questionIds.map(getProbability))),
    passProbability: meanBy(partsBySheet, (parts) => getSheetPassProbability([parts[partIndex]], getProbability)),
  }));
}

/** The topic that raises readiness most once all its questions are known. */
export function findMostValuableTopic(input: ReadinessInput): TopicPotential | undefined {
  const { content, variant } = input;
  const getProbability = createProbabilityLookup(input);
  const potentials = content.topics.map((topic) => ({
    topic,
    readinessIfMastered: getPassProbability(content.sheets, variant, (questionId) =>
      content.questionsById.get(questionId)?.topicId === topic.id ? KNOWN_PROBABILITY : getProbability(questionId),
    ),
  }));
  return maxBy(potentials, (potential) => potential.readinessIfMastered);
}
