import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/ui/BottomSheet';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { countAnsweredItems, type RunningAttempt } from '../attempt';

type QuestionNavigatorProps = { attempt: RunningAttempt; onSelect: (itemIndex: number) => void; onClose: () => void };

export function QuestionNavigator({ attempt, onSelect, onClose }: QuestionNavigatorProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheet title="Übersicht" onClose={onClose}>
      <Text variant="secondary" color="textSecondary" isTabular>
        {`${countAnsweredItems(attempt)} von ${attempt.items.length} beantwortet`}
      </Text>
      <View style={styles.grid}>
        {attempt.items.map(({ questionId, selectedIndex }, index) => {
          const isAnswered = selectedIndex !== null;
          const isCurrent = index === attempt.currentIndex;
          return (
            <View key={questionId} style={styles.slot}>
              <Touchable
                label={`Frage ${index + 1}, ${isAnswered ? 'beantwortet' : 'offen'}${isCurrent ? ', aktuell' : ''}`}
                onPress={() => onSelect(index)}
                style={[styles.cell, isAnswered && styles.answeredCell, isCurrent && styles.currentCell]}
              >
                <Text
                  variant="secondaryStrong"
                  color={isCurrent ? 'onPrimary' : isAnswered ? 'primary' : 'textSecondary'}
                  isTabular
                  maxFontSizeMultiplier={1.5}
                >
                  {index + 1}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </BottomSheet>
  );
}

const useStyles = defineStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  slot: { width: '16.66%', padding: 2 },
  cell: {
    minHeight: MIN_TOUCH_SIZE + 4,
    borderRadius: radius.badge,
    borderWidth: 1.5,
    borderColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  answeredCell: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  currentCell: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
