import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { FEEDBACK_CATEGORIES, type FeedbackCategory, getFeedbackLengthError } from '@/services/backendContract';
import { Button } from '@/ui/Button';
import { announceOutcome } from '@/ui/outcome';
import { Screen } from '@/ui/Screen';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { spacing } from '@/ui/tokens';

import type { FeedbackInput } from '../drafts';
import { formatLengthCounter, formatLengthError } from '../lengthMessages';
import { AttachedQuestion } from './AttachedQuestion';

// Far above the valid length, so pasted text can be shortened by hand, yet the stored input stays small.
const MAX_INPUT_LENGTH = 20_000;

const CATEGORY_TEXTS: Record<FeedbackCategory, { label: string; placeholder: string }> = {
  questionError: { label: 'Fehler', placeholder: 'Was stimmt an der Frage nicht, und wie wäre es richtig?' },
  wish: { label: 'Wunsch', placeholder: 'Was würde dir beim Lernen helfen?' },
  other: { label: 'Sonstiges', placeholder: 'Was möchtest du uns sagen?' },
};

const CATEGORY_OPTIONS = FEEDBACK_CATEGORIES.map((value) => ({ value, label: CATEGORY_TEXTS[value].label }));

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
  const scrollRef = useRef<ScrollView>(null);
  const fieldOffsetY = useRef(0);
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const lengthError = formatLengthError(input.text);
  const isErrorVisible = hasTriedToSubmit || getFeedbackLengthError(input.text) === 'tooLong';

  // At the top, the field, its error and its counter stay above the keyboard.
  function scrollToField(): void {
    scrollRef.current?.scrollTo({ y: fieldOffsetY.current });
  }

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
        <SegmentedControl
          label="Kategorie"
          options={CATEGORY_OPTIONS}
          value={input.category}
          onChange={(category) => onChange({ ...input, category })}
        />
      </View>
      <View
        style={styles.field}
        onLayout={({ nativeEvent }) => {
          fieldOffsetY.current = nativeEvent.layout.y;
        }}
      >
        <TextField
          label="Deine Nachricht"
          placeholder={CATEGORY_TEXTS[input.category].placeholder}
          value={input.text}
          onChangeText={(text) => onChange({ ...input, text })}
          onFocus={scrollToField}
          errorMessage={isErrorVisible ? lengthError : undefined}
          multiline
          maxLength={MAX_INPUT_LENGTH}
          style={styles.textInput}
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
  textInput: { height: 144, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
});
