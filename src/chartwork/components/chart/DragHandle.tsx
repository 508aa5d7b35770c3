import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/ui/Icon';
import { MIN_TOUCH_SIZE } from '@/ui/tokens';

import type { Camera } from '../../chart/camera';
import { projectPosition, unprojectPoint } from '../../chart/projection';
import type { Position } from '../../navigation/rhumbLine';
import { CHART_COLORS } from './chartColors';

const STEM_LENGTH = 22;
const GRIP_SIZE = 32;

type DragHandleProps = {
  label: string;
  position: Position;
  /** Where the vertex was when the drag began. */
  origin: Position;
  liveCamera: SharedValue<Camera>;
  onDrag: (position: Position, scale: number, isFinal: boolean) => void;
};

/** The grip hangs below its vertex, so that the finger does not cover the point that it moves. */
export function DragHandle({ label, position, origin, liveCamera, onDrag }: DragHandleProps): ReactNode {
  const { x, y } = projectPosition(position);
  const positionStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    return {
      transform: [{ translateX: (x - camera.x) * camera.scale }, { translateY: (y - camera.y) * camera.scale }],
    };
  });

  function moveBy(translationX: number, translationY: number, isFinal: boolean): void {
    const { scale } = liveCamera.get();
    const start = projectPosition(origin);
    onDrag(unprojectPoint({ x: start.x + translationX / scale, y: start.y + translationY / scale }), scale, isFinal);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationX, translationY }) => moveBy(translationX, translationY, false))
    .onEnd(({ translationX, translationY }) => moveBy(translationX, translationY, true));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View accessible role="img" aria-label={label} style={[styles.handle, positionStyle]}>
        <View style={styles.stem} />
        <View style={styles.grip}>
          <Icon name="move" size={18} color="onBrand" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: MIN_TOUCH_SIZE,
    height: STEM_LENGTH + MIN_TOUCH_SIZE,
    marginLeft: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
  },
  stem: { width: 1.5, height: STEM_LENGTH, backgroundColor: CHART_COLORS.annotation },
  grip: {
    width: GRIP_SIZE,
    height: GRIP_SIZE,
    borderRadius: GRIP_SIZE / 2,
    borderWidth: 2,
    borderColor: CHART_COLORS.paper,
    backgroundColor: CHART_COLORS.annotation,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 2px 6px rgba(7, 16, 29, 0.35)',
  },
});
