import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Topic } from '@/content/schema';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

type TopicFilterProps = {
  topics: Topic[];
  /** Undefined selects all topics. */
  selectedTopicId: string | undefined;
  onChange: (topicId: string | undefined) => void;
};

export function TopicFilter({ topics, selectedTopicId, onChange }: TopicFilterProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Thema"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[{ id: undefined, title: 'Alle' }, ...topics].map(({ id, title }) => {
        const isSelected = id === selectedTopicId;
        return (
          <Touchable
            key={title}
            role="radio"
            label={title}
            aria-checked={isSelected}
            onPress={() => onChange(id)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary },
}));
