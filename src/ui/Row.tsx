import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './tokens';

type RowProps = ViewProps & {
  /** Pushes the children to both ends, and wraps them when large text needs the room. */
  isSpread?: boolean;
};

/** A horizontal, vertically centred layout. */
export function Row({ isSpread = false, style, ...props }: RowProps): ReactNode {
  return <View style={[styles.row, isSpread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap' },
});
