import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getQuestionNumber } from '@/content/content';
import type { Question } from '@/content/schema';
import { QuestionRow } from '@/questions/components/QuestionRow';
import { Button } from '@/ui/Button';
import { useIsNarrowLayout } from '@/ui/compactLayout';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

const REMOVAL_SWIPE_DISTANCE = 96;
/** Wider than any screen, so a swipe to the right remains the system's back gesture. */
const RIGHT_SWIPE_ACTIVATION_DISTANCE = 10_000;
const REMOVE_ACTION = { name: 'remove', label: 'Aus der Liste entfernen' };

type RemovableRowProps = { question: Question; level: number; isEditing: boolean; onRemove: () => void };

function SwipeBackground(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.background}>
      <Icon name="trash" color="incorrect" />
      <Text variant="secondaryStrong" color="incorrect" maxFontSizeMultiplier={1.2}>
        Entfernen
      </Text>
    </View>
  );
}

/** A swipe to the left, the screen reader action and, while `isEditing`, a button call `onRemove`. */
export function RemovableRow({ question, level, isEditing, onRemove }: RemovableRowProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsNarrowLayout();
  const removeLabel = `Frage ${getQuestionNumber(question)} entfernen`;
  return (
    <Swipeable
      testID={`swipeable-${question.id}`}
      rightThreshold={REMOVAL_SWIPE_DISTANCE}
      dragOffsetFromLeftEdge={RIGHT_SWIPE_ACTIVATION_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <SwipeBackground />}
      onSwipeableOpen={onRemove}
      childrenContainerStyle={styles.foreground}
    >
      {isEditing && !isStacked && (
        <View style={styles.removeButton}>
          <IconButton
            icon="trash-outline"
            label={removeLabel}
            color="incorrect"
            background="incorrectContainer"
            onPress={onRemove}
          />
        </View>
      )}
      <View style={styles.question}>
        <QuestionRow
          question={question}
          level={level}
          accessibilityActions={[REMOVE_ACTION]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === REMOVE_ACTION.name) onRemove();
          }}
        />
        {isEditing && isStacked && (
          <Button
            label={removeLabel}
            shortLabel="Entfernen"
            icon="trash-outline"
            variant="destructive"
            isCompact
            style={styles.stackedRemoveButton}
            onPress={onRemove}
          />
        )}
      </View>
    </Swipeable>
  );
}

const useStyles = defineStyles((colors) => ({
  foreground: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  question: { flex: 1 },
  removeButton: { paddingLeft: spacing.md },
  stackedRemoveButton: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  background: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    backgroundColor: colors.incorrectContainer,
  },
}));
