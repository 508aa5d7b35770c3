import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useColors } from './theme';
import type { ColorRole } from './tokens';

/** A share on a track. Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color = 'primary' }: { fraction: number; color?: ColorRole }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${100 * clamp(fraction, 0, 1)}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: { borderRadius: 4, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: 4 },
}));
