import { useWindowDimensions } from 'react-native';

/** Reached by a 320-point window at the default font scale, and at a font scale of 1.15 on 390 points. */
const MAX_NARROW_WIDTH = 344;
/** Reached at a font scale of 1.25 on 320 points, and of 1.5 on 390 points. */
const MAX_COMPACT_WIDTH = 260;

function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True if a long word such as "Schwachstellen" does not fit half a row. */
export function useIsNarrowLayout(): boolean {
  return useScaledWindowWidth() <= MAX_NARROW_WIDTH;
}

/** True if a long word needs the whole row. A compact layout is also narrow. */
export function useIsCompactLayout(): boolean {
  return useScaledWindowWidth() <= MAX_COMPACT_WIDTH;
}
