import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';

/** Whole periods that last at least `minSeconds` in total. */
export function repeatPhases(phaseSeconds: readonly number[], minSeconds: number): number[] {
  return range(Math.ceil(minSeconds / sum(phaseSeconds))).flatMap(() => phaseSeconds);
}

/** Whether the light shines `seconds` into its period. `phaseSeconds` alternates light and dark, starting with light. */
export function isLightOn(phaseSeconds: readonly number[], seconds: number): boolean {
  'worklet';
  let phaseEnd = 0;
  for (let phaseIndex = 0; phaseIndex < phaseSeconds.length; phaseIndex++) {
    phaseEnd += phaseSeconds[phaseIndex];
    if (seconds < phaseEnd) return phaseIndex % 2 === 0;
  }
  return false;
}
