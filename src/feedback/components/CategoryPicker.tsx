import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FEEDBACK_CATEGORIES, type FeedbackCategory } from '@/services/backendContract';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { FEEDBACK_CATEGORY_LABELS } from '../categoryLabels';

type CategoryPickerProps = { value: FeedbackCategory; onChange: (category: FeedbackCategory) => void };

/** Wrapping options, because the labels do not fit three equal segments on a small phone or with large text. */
export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Kategorie" style={styles.options}>
      {FEEDBACK_CATEGORIES.map((category) => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            label={FEEDBACK_CATEGORY_LABELS[category]}
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Text
              variant="secondaryStrong"
              color={isSelected ? 'primary' : 'text'}
              isCentered
              maxFontSizeMultiplier={1.5}
            >
              {FEEDBACK_CATEGORY_LABELS[category]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    // The largest padding at which the three options share one row on 360 points.
    paddingHorizontal: 10,
    borderWidth: 2,
    borderColor: colors.surface,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
