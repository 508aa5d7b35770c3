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
