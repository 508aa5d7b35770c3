import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type FeedbackCategory, getFeedbackLengthError } from '@/services/backendContract';
import { Button } from '@/ui/Button';
import { announceOutcome } from '@/ui/outcome';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { spacing } from '@/ui/tokens';

import type { FeedbackInput } from '../drafts';
import { useFieldScroll } from '../hooks/useFieldScroll';
import { formatLengthCounter, formatLengthError } from '../lengthMessages';
import { AttachedQuestion } from './AttachedQuestion';
import { CategoryPicker } from './CategoryPicker';

// Far above the valid length, so pasted text can be shortened by hand, yet the stored input stays small.
const MAX_INPUT_LENGTH = 20_000;

// Of the window height, so the field fits between header and keyboard on a small phone too.
const INPUT_HEIGHT_RATIO = 0.17;

const PLACEHOLDERS: Record<FeedbackCategory, string> = {
  questionError: 'Was stimmt an der Frage nicht, und wie wäre es richtig?',
  wish: 'Was würde dir beim Lernen helfen?',
  other: 'Was möchtest du uns sagen?',
};

type FeedbackFormProps = {
  header: ReactNode;
  /** Shown above the fields. */
  notice?: ReactNode;
  questionId?: string;
  input: FeedbackInput;
  onChange: (input: FeedbackInput) => void;
  /** Called only for valid input. */
  onSubmit: () => void;
  /** Shown below the fields. */
  children?: ReactNode;
};

export function FeedbackForm({
  header,
  notice,
  questionId,
  input,
  onChange,
  onSubmit,
  children,
}: FeedbackFormProps): ReactNode {
  const { scrollRef, handleFieldLayout, scrollToField } = useFieldScroll();
  const inputHeight = useWindowDimensions().height * INPUT_HEIGHT_RATIO;
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const lengthError = formatLengthError(input.text);
  const isErrorVisible = hasTriedToSubmit || getFeedbackLengthError(input.text) === 'tooLong';

  function handleSubmit(): void {
    if (lengthError === undefined) return onSubmit();
    setHasTriedToSubmit(true);
    scrollToField();
    announceOutcome(false, lengthError);
  }

  return (
    <Screen
      presentation="sheet"
      scrollRef={scrollRef}
      header={header}
      footer={<Button label="Senden" icon="paper-plane" onPress={handleSubmit} />}
    >
      {notice}
      {questionId !== undefined && <AttachedQuestion questionId={questionId} />}
      <View style={styles.field}>
        <Text variant="secondaryStrong">Worum geht es?</Text>
        <CategoryPicker value={input.category} onChange={(category) => onChange({ ...input, category })} />
      </View>
      <View style={styles.field} onLayout={handleFieldLayout}>
        <TextField
          label="Deine Nachricht"
          placeholder={PLACEHOLDERS[input.category]}
          value={input.text}
          onChangeText={(text) => onChange({ ...input, text })}
          errorMessage={isErrorVisible ? lengthError : undefined}
          multiline
          maxLength={MAX_INPUT_LENGTH}
          style={[styles.textInput, { height: inputHeight }]}
        />
        <Text variant="secondary" color="textSecondary" isTabular style={styles.counter}>
          {formatLengthCounter(input.text)}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        Wir fragen nicht nach deinem Namen. Wenn du eine Antwort möchtest, schreib deine E-Mail-Adresse dazu.
      </Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  textInput: { textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
});
