import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useContent } from '@/content/hooks/useContent';
import type { LightScenario } from '@/content/scenarioSchema';
import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { formatCount } from '@/ui/format';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow, SwitchRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { ConfigThumbnail } from './ConfigThumbnail';

function ScenarioRow({ scenario: { id, title, configurations } }: { scenario: LightScenario }): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={formatCount(configurations.length, 'Fahrzeug', 'Fahrzeuge')}
      leading={<ConfigThumbnail config={configurations[0]} />}
      onPress={() => router.push(`/lights/${id}`)}
    />
  );
}

export function ScenarioListScreen(): ReactNode {
  const { scenarios } = useContent();
  const { namesLightColours } = usePreferences();
  return (
    <Screen header={<ScreenHeader title="Lichter-Simulator" />}>
      <Text color="textSecondary">
        Umrunde Fahrzeuge bei Nacht und erkenne sie an ihren Lichtern. Jedes zeigt nur, was es zeigen muss.
      </Text>
      <ListGroup>
        {scenarios.map((scenario) => (
          <ScenarioRow key={scenario.id} scenario={scenario} />
        ))}
      </ListGroup>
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
