import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

const MAX_HEIGHT_FRACTION = 0.54;

type PartSheetProps = {
  title: string;
  /** Shown in place of `children` while the sheet is collapsed. */
  summary: string;
  isCollapsed: boolean;
  onToggle: () => void;
  children: ReactNode;
};

/** The sheet below the chart. Collapsing it leaves nearly the whole screen to the chart. */
export function PartSheet({ title, summary, isCollapsed, onToggle, children }: PartSheetProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const toggleLabel = isCollapsed ? 'Ausklappen' : 'Mehr Karte';
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.sheet,
        { maxHeight: height * MAX_HEIGHT_FRACTION, paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <Row style={styles.header}>
        <Text variant="bodyStrong" role="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
          {title}
        </Text>
        <Touchable label={toggleLabel} aria-expanded={!isCollapsed} onPress={onToggle} style={styles.toggle}>
          <Text variant="secondaryStrong" color="primary" maxFontSizeMultiplier={1}>
            {toggleLabel}
          </Text>
          <Icon name={isCollapsed ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
        </Touchable>
      </Row>
      {isCollapsed ? (
        <Text variant="secondary" numberOfLines={4} maxFontSizeMultiplier={1.3} style={styles.summary}>
          {summary}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    marginTop: -radius.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.background,
    boxShadow: '0 -4px 16px rgba(7, 16, 29, 0.16)',
  },
  header: { paddingHorizontal: spacing.lg },
  toggle: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.sm },
  summary: { paddingHorizontal: spacing.lg },
}));
