import * as v from 'valibot';

import { nonNegativeIntegerSchema } from '@/services/validation';
import { createPersistentStore, updateStore, useStoreValue } from '@/storage/persistentStore';

import type { FieldResult } from '../answers/grading';
import type { Annotation } from '../chart/annotations';
import { type Attempt, attemptSchema, isAttemptComplete, isAttemptPassed } from '../tasks/attempt';
import { getNextTaskSeed } from '../tasks/createTask';

const chartworkSchema = v.object({
  /** The running attempt, or the last completed one. */
  attempt: v.nullable(attemptSchema),
  completedCount: nonNegativeIntegerSchema,
  passedCount: nonNegativeIntegerSchema,
});
type Chartwork = v.InferOutput<typeof chartworkSchema>;

export const chartworkStore = createPersistentStore<Chartwork>({
  name: 'chartwork',
  version: 1,
  schema: chartworkSchema,
  initialValue: { attempt: null, completedCount: 0, passedCount: 0 },
});

export function useChartwork(): Chartwork {
  return useStoreValue(chartworkStore);
}

function updateAttempt(update: (attempt: Attempt) => Attempt): void {
  updateStore(chartworkStore, (state) => ({ ...state, attempt: state.attempt && update(state.attempt) }));
}

/** Replaces the current attempt. */
export function startAttempt(randomSeed: number): void {
  updateStore(chartworkStore, (state) => ({
    ...state,
    attempt: {
      seed: getNextTaskSeed(randomSeed, state.attempt?.seed),
      partIndex: 0,
      results: [],
      inputs: [],
      annotations: [],
    },
  }));
}

export function setInputs(inputs: string[]): void {
  updateAttempt((attempt) => ({ ...attempt, inputs }));
}

export function setAnnotations(annotations: Annotation[]): void {
  updateAttempt((attempt) => ({ ...attempt, annotations }));
}

/** Records the grading of the part on screen. Does nothing if that part is already graded. */
export function recordPartResults(partResults: FieldResult[]): void {
  updateStore(chartworkStore, (state) => {
    if (!state.attempt || state.attempt.results.length !== state.attempt.partIndex || isAttemptComplete(state.attempt))
      return state;
    const attempt = { ...state.attempt, results: [...state.attempt.results, partResults], inputs: [] };
    if (!isAttemptComplete(attempt)) return { ...state, attempt };
    return {
      attempt,
      completedCount: state.completedCount + 1,
      passedCount: state.passedCount + Number(isAttemptPassed(attempt)),
    };
  });
}

/** Opens the first ungraded part, so it cannot skip one. */
export function advancePart(): void {
  updateAttempt((attempt) => ({ ...attempt, partIndex: attempt.results.length }));
}
