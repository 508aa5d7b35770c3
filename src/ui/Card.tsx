import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineStyles } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

type TouchableCardProps = Pick<ViewProps, 'style' | 'children'> & { label: string; onPress: () => void };

export function TouchableCard({ style, ...props }: TouchableCardProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...props} />;
}

const useStyles = defineStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, padding: spacing.lg, gap: spacing.sm },
}));
