import type { ReactNode } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Text } from './Text';
import { defineStyles, useColors } from './theme';
import { radius, spacing, typography } from './tokens';

type TextFieldProps = TextInputProps & { label: string; errorMessage?: string };

export function TextField({ label, errorMessage, style, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Text variant="secondaryStrong">{label}</Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, errorMessage !== undefined && styles.invalidInput, style]}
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
  },
  invalidInput: { borderColor: colors.incorrect },
}));
