import { type ReactNode, useRef } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { defineStyles, useColors } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing, typography } from '@/ui/tokens';

const MAX_QUERY_LENGTH = 300;

export function SearchField({ query, onChange }: { query: string; onChange: (query: string) => void }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Suchbegriff"
        placeholder="Suchen"
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.4}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close-circle" label="Eingabe löschen" color="textSecondary" onPress={clearQuery} />
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  field: {
    flex: 1,
    paddingLeft: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
