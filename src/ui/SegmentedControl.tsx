import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from './compactLayout';
import { Text } from './Text';
import { defineStyles } from './theme';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** The segments have equal widths. In the narrow layout each fits its label, and they wrap. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isNarrow && styles.equalSegment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'text' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: MIN_TOUCH_SIZE / 2 + TRACK_PADDING,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    justifyContent: 'center',
  },
  equalSegment: { flexBasis: 0 },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px rgba(7, 16, 29, 0.12)' },
}));
