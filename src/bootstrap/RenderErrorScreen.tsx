import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="help-buoy"
        tone="highlight"
        title="Da ist etwas schiefgegangen"
        message="Dein Lernstand ist davon nicht betroffen."
        action={{ label: 'Erneut versuchen', onPress: retry }}
      />
    </Screen>
  );
}
