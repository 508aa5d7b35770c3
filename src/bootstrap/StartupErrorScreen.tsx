import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

type StartupErrorScreenProps = { status: 'readFailed' | 'newerFormat'; onRetry: () => void };

const ERROR_TEXTS = {
  readFailed: {
    title: 'Dein Lernstand ließ sich nicht laden',
    message: 'Es wurde nichts verändert. Prüfe, ob auf dem Gerät noch Speicher frei ist.',
  },
  newerFormat: {
    title: 'Bitte aktualisiere Seeklar',
    message: 'Dein Lernstand stammt aus einer neueren Version der App. Er bleibt unverändert erhalten.',
  },
};

/** Renders outside the router, which otherwise provides the safe area. */
export function StartupErrorScreen({ status, onRetry }: StartupErrorScreenProps): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Screen>
        <EmptyState
          icon="warning"
          tone="highlight"
          {...ERROR_TEXTS[status]}
          action={status === 'readFailed' ? { label: 'Erneut versuchen', onPress: onRetry } : undefined}
        />
      </Screen>
    </SafeAreaProvider>
  );
}
