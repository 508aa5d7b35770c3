import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { insertNoBreakSpaces } from './noBreakSpaces';
import { Text } from './Text';
import { defineStyles } from './theme';
import { radius, spacing } from './tokens';
import { Touchable } from './Touchable';

export type AnswerState = 'idle' | 'selected' | 'correct' | 'incorrect';

type AnswerOptionProps = {
  /** Passed to `onSelect`, so all options share one callback and an unchanged option skips its render. */
  answerIndex: number;
  /** Position on screen. It determines the letter. */
  displayIndex: number;
  text: string;
  state: AnswerState;
  isDisabled?: boolean;
  onSelect: (answerIndex: number) => void;
  ref?: Ref<View>;
};

const STATE_SUFFIXES: Record<AnswerState, string> = {
  idle: '',
  selected: ' Ausgewählt.',
  correct: ' Richtige Antwort.',
  incorrect: ' Falsche Antwort.',
};

/** The state of an option under immediate feedback. `selectedIndex` is undefined until the learner answers. */
export function getGradedState(
  optionIndex: number,
  correctIndex: number,
  selectedIndex: number | undefined,
): AnswerState {
  if (selectedIndex === undefined) return 'idle';
  if (optionIndex === correctIndex) return 'correct';
  return optionIndex === selectedIndex ? 'incorrect' : 'idle';
}

export function AnswerOption({
  answerIndex,
  displayIndex,
  text,
  state,
  isDisabled,
  onSelect,
  ref,
}: AnswerOptionProps): ReactNode {
  const styles = useStyles();
  const letter = 'ABCD'[displayIndex];
  return (
    <Touchable
      label={`${letter}: ${text}${STATE_SUFFIXES[state]}`}
      disabled={isDisabled}
      onPress={() => onSelect(answerIndex)}
      ref={ref}
      style={[styles.option, styles[state]]}
    >
      {state === 'correct' || state === 'incorrect' ? (
        <Icon name={state === 'correct' ? 'checkmark-circle' : 'close-circle'} size={28} color={state} />
      ) : (
        <View style={[styles.letter, state === 'selected' && styles.selectedLetter]}>
          <Text
            variant="secondaryStrong"
            color={state === 'selected' ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1.2}
          >
            {letter}
          </Text>
        </View>
      )}
      <Text variant="answer" style={styles.text}>
        {insertNoBreakSpaces(text)}
      </Text>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  option: {
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.answer,
    borderWidth: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  idle: { backgroundColor: colors.surface, borderColor: colors.surface },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  correct: { backgroundColor: colors.correctContainer, borderColor: colors.correct },
  incorrect: { backgroundColor: colors.incorrectContainer, borderColor: colors.incorrect },
  letter: {
    width: 28,
    height: 28,
    borderRadius: 14,
    backgroundColor: colors.track,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedLetter: { backgroundColor: colors.primary },
  text: { flex: 1, minWidth: 0 },
}));
