import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from './ProgressBar';
import { defineStyles } from './theme';
import type { ColorRole } from './tokens';

type ThresholdBarProps = { fraction: number; thresholdFraction: number; color: ColorRole };

/** A progress bar with a marker at the share that is required. */
export function ThresholdBar({ fraction, thresholdFraction, color }: ThresholdBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <ProgressBar fraction={fraction} color={color} />
      <View style={[styles.marker, { left: `${100 * thresholdFraction}%` }]} />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  marker: {
    position: 'absolute',
    top: -4,
    width: 3,
    height: 16,
    marginLeft: -1.5,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));
