import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import type { IconName } from '@/ui/Icon';
import { spacing } from '@/ui/tokens';

const EXAMPLE_QUERIES = ['Tonne', 'Anker', 'Ausweichen', 'Radeffekt', 'Wetter', 'Notsignal'];

type SearchPromptProps = { icon: IconName; title: string; message: string; onSelectQuery: (query: string) => void };

/** The state without results. It stays at the top, above the keyboard, and offers example queries. */
export function SearchPrompt({ onSelectQuery, ...emptyStateProps }: SearchPromptProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom: insets.bottom + spacing.lg }}
    >
      <EmptyState {...emptyStateProps} />
      <View style={styles.examples}>
        {EXAMPLE_QUERIES.map((query) => (
          <Button key={query} label={query} variant="secondary" isCompact onPress={() => onSelectQuery(query)} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  examples: {
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
