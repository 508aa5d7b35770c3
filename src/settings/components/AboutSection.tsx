import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import type { ContentBundle } from '@/content/schema';
import { ListGroup, SectionTitle } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

const EDITION_NAMES: Record<ContentBundle['edition'], string> = {
  official: 'Amtlicher Wortlaut, Stand 01.08.2023',
  training: 'Übungsfassung',
};

export function AboutSection(): ReactNode {
  const { contentVersion, edition } = useContent();
  return (
    <>
      <SectionTitle>Über Seeklar</SectionTitle>
      <ListGroup>
        <ListRow icon="chatbubble-ellipses" title="Feedback senden" onPress={() => router.navigate('/feedback')} />
        <ListRow icon="library" title={`Inhalte: Version ${contentVersion}`} subtitle={EDITION_NAMES[edition]} />
        <ListRow icon="boat" title="App-Version" subtitle={Constants.expoConfig?.version} />
      </ListGroup>
      <ListGroup>
        <ListRow title="Impressum" onPress={() => router.navigate('/settings/imprint')} />
        <ListRow title="Datenschutz" onPress={() => router.navigate('/settings/privacy')} />
        <ListRow title="Nutzungsbedingungen" onPress={() => router.navigate('/settings/terms')} />
        <ListRow title="Quellen und Lizenzen" onPress={() => router.navigate('/settings/sources')} />
      </ListGroup>
    </>
  );
}
