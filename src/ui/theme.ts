import { memoize } from 'es-toolkit/function/memoize';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, COLORS_BY_SCHEME, type ColorScheme } from './tokens';

/** The root provides the learner's theme. A subtree, such as a night scene, can provide its own. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
