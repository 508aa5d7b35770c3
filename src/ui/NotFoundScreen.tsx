import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** For a link to a route or record that does not exist. */
export function NotFoundScreen({ title = 'Diese Seite gibt es nicht' }: { title?: string }): ReactNode {
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon="compass"
        title={title}
        message="Der Link ist veraltet oder unvollständig."
        action={{ label: 'Zur Startseite', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
