import * as v from 'valibot';

import { createIntegerSchema } from '@/services/validation';

import { areAllCorrect, fieldResultSchema } from '../answers/grading';
import { annotationSchema } from '../chart/annotations';
import type { Position } from '../navigation/rhumbLine';
import { MAX_SEED } from './random';
import type { SolutionDrawing, Task } from './types';

export const PART_COUNT = 9;
export const REQUIRED_CORRECT_COUNT = 7;

export const attemptSchema = v.object({
  seed: createIntegerSchema(0, MAX_SEED),
  /** The part on screen; `PART_COUNT` once the learner has moved on to the result. */
  partIndex: createIntegerSchema(0, PART_COUNT),
  /** One entry per graded part. */
  results: v.pipe(v.array(v.array(fieldResultSchema)), v.maxLength(PART_COUNT)),
  /** Ungraded input of the part on screen, one entry per field. */
  inputs: v.array(v.string()),
  annotations: v.array(annotationSchema),
});
export type Attempt = v.InferOutput<typeof attemptSchema>;

export function isAttemptComplete({ results }: Pick<Attempt, 'results'>): boolean {
  return results.length === PART_COUNT;
}

export function getCorrectCount({ results }: Pick<Attempt, 'results'>): number {
  return results.filter(areAllCorrect).length;
}

export function isAttemptPassed(attempt: Pick<Attempt, 'results'>): boolean {
  return getCorrectCount(attempt) >= REQUIRED_CORRECT_COUNT;
}

/** Solutions up to the part at `partIndex`. Lines of earlier parts lose their labels, which would crowd the chart. */
export function getRevealedDrawings(task: Task, partIndex: number, isGraded: boolean): SolutionDrawing[] {
  const earlierDrawings = task.parts
    .slice(0, partIndex)
    .flatMap(({ drawings }) => drawings)
    .map((drawing) => ('position' in drawing ? drawing : { ...drawing, label: undefined }));
  return isGraded ? [...earlierDrawings, ...task.parts[partIndex].drawings] : earlierDrawings;
}

/** The positions of the point drawings, which the tools snap to. */
export function getSolutionPositions(drawings: SolutionDrawing[]): Position[] {
  return drawings.flatMap((drawing) => ('position' in drawing ? [drawing.position] : []));
}
