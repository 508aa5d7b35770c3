import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { ListGroup } from '@/ui/ListGroup';
import { SwitchRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';

import { ScenarioCard } from './ScenarioCard';

export function ScenarioListScreen(): ReactNode {
  const { scenarios } = useContent();
  const { namesLightColours } = usePreferences();
  return (
    <Screen header={<ScreenHeader title="Lichter-Simulator" />}>
      <Text variant="secondary" color="textSecondary">
        Erkenne Fahrzeuge bei Nacht. Zusätzliche, freiwillige Lichter bleiben aus.
      </Text>
      {scenarios.map((scenario) => (
        <ScenarioCard key={scenario.id} scenario={scenario} />
      ))}
      <ListGroup>
        <SwitchRow
          icon="color-palette"
          title="Farben benennen"
          subtitle="Schreibt die Farbe neben jedes Licht"
          value={namesLightColours}
          onChange={(value) => updatePreferences({ namesLightColours: value })}
        />
      </ListGroup>
    </Screen>
  );
}
