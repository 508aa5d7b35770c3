import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { LightConfig } from '@/content/scenarioSchema';

import type { Viewport } from '../camera';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import type { Orbit } from '../hooks/useOrbit';
import type { SceneCanvasProps } from '../scene/SceneCanvas';
import { FlatScene } from './FlatScene';
import { SceneErrorBoundary } from './SceneErrorBoundary';

// `require` defers the evaluation of three until the simulator opens, without the split bundle of `import()`.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const SceneCanvas = lazy<ComponentType<SceneCanvasProps>>(async () => require('../scene/SceneCanvas'));

/** How far the flat sea extends below the viewport, in points. */
const FLAT_SEA_OVERHANG = 100;

type SceneProps = { config: LightConfig; viewport: Viewport; orbit: Orbit; isAnswered: boolean; isDaylight: boolean };

/** Fills its parent. The flat scene shows until GL is ready, and stays if GL fails or never starts. */
export function Scene({ orbit, ...props }: SceneProps): ReactNode {
  const [glStatus, setGlStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const isScreenVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const { config, viewport, isDaylight } = props;
  return (
    <View aria-hidden style={styles.scene}>
      {glStatus !== 'ready' && (
        <FlatScene
          config={config}
          viewport={viewport}
          height={viewport.top + viewport.height + FLAT_SEA_OVERHANG}
          bearingDeg={orbit.bearingDeg}
          isDaylight={isDaylight}
        />
      )}
      {glStatus !== 'failed' && (
        <View style={StyleSheet.absoluteFill}>
          <SceneErrorBoundary onError={() => setGlStatus('failed')}>
            <Suspense>
              <SceneCanvas
                {...props}
                getLiveBearing={orbit.getLiveBearing}
                isMotionReduced={isMotionReduced}
                isRendering={isScreenVisible}
                onReady={() => setGlStatus('ready')}
                onShaderError={() => setGlStatus('failed')}
              />
            </Suspense>
          </SceneErrorBoundary>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
