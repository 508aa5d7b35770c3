import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsFocused } from 'expo-router';

import { usePreferences } from '@/preferences/hooks/usePreferences';
import { defineStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { getAspectName } from '../aspect';
import { getCamera, type Viewport } from '../camera';
import { useOrbit } from '../hooks/useOrbit';
import { describeLightGroups, getLightGroups } from '../lightGroups';
import type { Task } from '../round';
import { SMALLEST_VIEWPORT } from '../startBearing';
import { AspectBar } from './AspectBar';
import { FeedbackPanel } from './FeedbackPanel';
import { LightLabels } from './LightLabels';
import { OptionsPanel } from './OptionsPanel';
import { Scene } from './Scene';

/** Fits the heading and four two-line options. On a short screen the panel shrinks and scrolls. */
const PANEL_HEIGHT = 332;

type TaskViewProps = {
  header: ReactNode;
  task: Task;
  selectedIndex: number | undefined;
  onSelect(optionIndex: number): void;
  onContinue(): void;
};

/** The scene fills the screen and the controls overlay it. It stays mounted from task to task to keep its GL context. */
export function TaskView({ header, task, selectedIndex, onSelect, onContinue }: TaskViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { namesLightColours } = usePreferences();
  const orbit = useOrbit(task);
  const [viewport, setViewport] = useState<Viewport>();
  const [isDaylight, setIsDaylight] = useState(false);
  const bottomPadding = Math.max(insets.bottom, spacing.md);
  const { config } = task;
  const isAnswered = selectedIndex !== undefined;
  const camera = getCamera(config.hull, orbit.bearingDeg, viewport ?? SMALLEST_VIEWPORT);
  const groups = getLightGroups(config, orbit.bearingDeg, camera);
  const showsLabels = (isAnswered || namesLightColours) && !isDaylight && !orbit.isMoving;
  const sceneDescription = isDaylight
    ? config.dayRule
    : `${describeLightGroups(groups, isAnswered)}${config.hasDeckLighting ? ' Das Deck ist beleuchtet.' : ''}`;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setViewport({ top: layout.y, width: layout.width, height: layout.height });
  }

  function handleContinue(): void {
    setIsDaylight(false);
    onContinue();
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      {viewport && (
        <Scene config={config} viewport={viewport} orbit={orbit} isAnswered={isAnswered} isDaylight={isDaylight} />
      )}
      {viewport && showsLabels && (
        <LightLabels
          groups={groups}
          viewport={viewport}
          horizonY={camera.center.y}
          showsNames={isAnswered}
          showsColours={namesLightColours}
        />
      )}
      {header}
      <GestureDetector gesture={orbit.panGesture}>
        <View
          accessible
          role="img"
          aria-label={`${getAspectName(orbit.bearingDeg)}. ${sceneDescription}`}
          onLayout={handleLayout}
          style={styles.viewport}
        />
      </GestureDetector>
      <AspectBar orbit={orbit} />
      <View style={[styles.panel, { flexBasis: PANEL_HEIGHT + bottomPadding }]}>
        {isAnswered ? (
          <FeedbackPanel
            config={config}
            selectedIndex={selectedIndex}
            isDaylight={isDaylight}
            bottomPadding={bottomPadding}
            onToggleDaylight={() => setIsDaylight(!isDaylight)}
            onContinue={handleContinue}
          />
        ) : (
          <OptionsPanel task={task} bottomPadding={bottomPadding} onSelect={onSelect} />
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  viewport: { flexGrow: 1, flexBasis: SMALLEST_VIEWPORT.height },
  panel: { flexShrink: 1, minHeight: 0 },
}));
