import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { getQuestionNumber } from '@/content/content';
import type { Question } from '@/content/schema';
import { QuestionRow } from '@/questions/components/QuestionRow';
import { Button } from '@/ui/Button';
import { useIsNarrowLayout } from '@/ui/compactLayout';
import { IconButton } from '@/ui/IconButton';
import { defineStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { IsInteractiveContext } from '@/ui/Touchable';

import { SwipeToRemove } from './SwipeToRemove';

const REMOVE_ACTION = { name: 'remove', label: 'Aus der Liste entfernen' };

type RemovableRowProps = { question: Question; level: number; isEditing: boolean; onRemove: () => void };

/** A swipe to the left, the screen reader action and, while `isEditing`, a button call `onRemove`. */
export function RemovableRow({ question, level, isEditing, onRemove }: RemovableRowProps): ReactNode {
  const styles = useStyles();
  const isInteractive = use(IsInteractiveContext);
  const isStacked = useIsNarrowLayout();
  const removeLabel = `Frage ${getQuestionNumber(question)} entfernen`;
  const row = (
    <View style={styles.foreground}>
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
    </View>
  );
  if (!isInteractive) return row;
  return (
    <SwipeToRemove testID={`swipeable-${question.id}`} onRemove={onRemove}>
      {row}
    </SwipeToRemove>
  );
}

const useStyles = defineStyles((colors) => ({
  foreground: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  question: { flex: 1 },
  removeButton: { paddingLeft: spacing.lg },
  stackedRemoveButton: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}));
