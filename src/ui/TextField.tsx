import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Text } from './Text';
import { defineStyles, useColors } from './theme';
import { radius, spacing, typography } from './tokens';

type TextFieldProps = TextInputProps & { label: string; errorMessage?: string };

export function TextField({ label, errorMessage, style, onFocus, onBlur, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong">{label}</Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        style={[
          styles.input,
          isFocused && styles.focusedInput,
          errorMessage !== undefined && styles.invalidInput,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {errorMessage !== undefined && (
        <Text variant="secondary" color="incorrect" role="alert">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: { gap: spacing.xs },
  input: {
    ...typography.body,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.answer,
    borderWidth: 1.5,
    borderColor: colors.level0,
    backgroundColor: colors.surface,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.incorrect },
}));
