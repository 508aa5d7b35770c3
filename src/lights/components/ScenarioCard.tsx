import { countBy } from 'es-toolkit/array/countBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LightConfig, LightScenario } from '@/content/scenarioSchema';
import { openSimulator } from '@/questions/questionLinks';
import { formatCount } from '@/ui/format';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { defineStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { FlatScene } from './FlatScene';

const PICTURE_HEIGHT = 132;
const BEARING_DEG = 58;

/** The configuration with the most lights on the scenario's most common hull. */
function getCoverConfig(configs: LightConfig[]): LightConfig {
  const countsByHull = countBy(configs, (config) => config.hull);
  return sortBy(configs, [(config) => -countsByHull[config.hull], (config) => -config.lights.length])[0];
}

export function ScenarioCard({ scenario: { id, title, configurations } }: { scenario: LightScenario }): ReactNode {
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const subtitle = formatCount(configurations.length, 'Fahrzeug', 'Fahrzeuge');
  const coverConfig = getCoverConfig(configurations);
  return (
    <Touchable label={`${title}, ${subtitle}`} onPress={() => openSimulator(id)} style={styles.card}>
      <View aria-hidden>
        <FlatScene
          config={coverConfig}
          viewport={{ top: 0, width, height: PICTURE_HEIGHT }}
          height={PICTURE_HEIGHT}
          bearingDeg={BEARING_DEG}
        />
      </View>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      />
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  // Without the border the night sky merges with the dark background.
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    overflow: 'hidden',
  },
}));
