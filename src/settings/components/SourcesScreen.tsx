import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { getSources } from '../legal/sources';
import { LegalScreen } from './LegalScreen';

export function SourcesScreen(): ReactNode {
  return (
    <LegalScreen document={getSources(useContent().edition)}>
      <ListGroup>
        <ListRow
          icon="code-slash"
          title="Lizenzen"
          subtitle="Schrift, Symbole und freie Software in Seeklar"
          onPress={() => router.navigate('/settings/licences')}
        />
      </ListGroup>
    </LegalScreen>
  );
}
