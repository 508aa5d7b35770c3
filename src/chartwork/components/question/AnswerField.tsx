import type { ReactNode } from 'react';
import { type KeyboardTypeOptions, StyleSheet, View } from 'react-native';

import { AnswerOption } from '@/ui/AnswerOption';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { spacing } from '@/ui/tokens';

import type { Field } from '../../answers/fields';
import type { Quantity } from '../../answers/quantities';

const MAX_INPUT_LENGTH = 24;

// The placeholders show the format only; an example value could be mistaken for an answer.
const KEYPADS: Record<Quantity, { keyboardType: KeyboardTypeOptions; placeholder?: string }> = {
  angle: { keyboardType: 'number-pad' },
  distance: { keyboardType: 'decimal-pad' },
  speed: { keyboardType: 'decimal-pad' },
  duration: { keyboardType: 'decimal-pad' },
  clockTime: { keyboardType: 'numbers-and-punctuation', placeholder: 'hh:mm' },
  latitude: { keyboardType: 'numbers-and-punctuation', placeholder: 'Grad Min.' },
  longitude: { keyboardType: 'numbers-and-punctuation', placeholder: 'Grad Min.' },
};

type AnswerFieldProps = {
  field: Field;
  input: string;
  hint: string | undefined;
  autoFocus: boolean;
  onChange: (input: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
};

export function AnswerField({
  field,
  input,
  hint,
  autoFocus,
  onChange,
  onFocus,
  onSubmit,
}: AnswerFieldProps): ReactNode {
  if (field.kind === 'number') {
    return (
      <TextField
        {...KEYPADS[field.quantity]}
        label={field.label}
        value={input}
        errorMessage={hint}
        maxLength={MAX_INPUT_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoComplete="off"
        onChangeText={onChange}
        onFocus={onFocus}
        onSubmitEditing={onSubmit}
      />
    );
  }
  const hintText = hint !== undefined && (
    <Text variant="secondary" color="incorrect" role="alert">
      {hint}
    </Text>
  );
  if (field.kind !== 'choice') return hintText;
  return (
    <View role="group" aria-label={field.label} style={styles.choices}>
      <Text variant="secondaryStrong">{field.label}</Text>
      {hintText}
      {field.options.map((option, index) => (
        <AnswerOption
          key={option}
          answerIndex={index}
          displayIndex={index}
          text={option}
          state={option === input ? 'selected' : 'idle'}
          onSelect={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.sm } });
