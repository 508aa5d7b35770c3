import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LightConfig } from '@/content/scenarioSchema';
import { radius } from '@/ui/tokens';

import { FlatScene } from './FlatScene';

const WIDTH = 88;
const HEIGHT = 68;
const BEARING_DEG = 58;

export function ConfigThumbnail({ config }: { config: LightConfig }): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <FlatScene
        config={config}
        viewport={{ top: 0, width: WIDTH, height: HEIGHT }}
        height={HEIGHT}
        bearingDeg={BEARING_DEG}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.badge, overflow: 'hidden' } });
