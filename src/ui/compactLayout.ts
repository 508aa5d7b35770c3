import { createContext, use } from 'react';
import type { ScaledSize } from 'react-native';

/** Reached by a 320-point window at the default font scale, and at a font scale of 1.15 on 390 points. */
const MAX_NARROW_WIDTH = 344;
/** Reached at a font scale of 1.25 on 320 points, and of 1.5 on 390 points. */
const MAX_COMPACT_WIDTH = 260;

type WidthClass = 'regular' | 'narrow' | 'compact';

export const WidthClassContext = createContext<WidthClass>('regular');

export function getWidthClass({ width, fontScale }: ScaledSize): WidthClass {
  const scaledWidth = width / fontScale;
  if (scaledWidth <= MAX_COMPACT_WIDTH) return 'compact';
  return scaledWidth <= MAX_NARROW_WIDTH ? 'narrow' : 'regular';
}

/** True if a long word such as "Schwachstellen" does not fit half a row. */
export function useIsNarrowLayout(): boolean {
  return use(WidthClassContext) !== 'regular';
}

/** True if a long word needs the whole row. A compact layout is also narrow. */
export function useIsCompactLayout(): boolean {
  return use(WidthClassContext) === 'compact';
}
