import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Camera } from '../../chart/camera';
import { CHART_HEIGHT, CHART_WIDTH, type Point } from '../../chart/projection';

type CameraLayerProps = {
  liveCamera: SharedValue<Camera>;
  /** The chart point at the top left of `children`. */
  origin: Point;
  /** The scale at which `children` are rendered. */
  scale: number;
  /** A border scale follows the camera along one axis only. */
  axes?: 'xy' | 'x' | 'y';
  children: ReactNode;
};

/**
 * Places a picture in the viewport. The inner view maps the picture to chart units and changes in the same commit as
 * the picture. The outer view maps chart units to the screen on the UI thread. Neither waits for the other, so
 * rendering a sharper picture during a gesture causes no jump.
 */
export function CameraLayer({ liveCamera, origin, scale, axes = 'xy', children }: CameraLayerProps): ReactNode {
  const followsX = axes !== 'y';
  const followsY = axes !== 'x';
  const cameraStyle = useAnimatedStyle(() => {
    const camera = liveCamera.get();
    return {
      transform: [
        { scaleX: followsX ? camera.scale : 1 },
        { scaleY: followsY ? camera.scale : 1 },
        { translateX: followsX ? -camera.x : 0 },
        { translateY: followsY ? -camera.y : 0 },
      ],
    };
  });
  const pictureTransform = [
    { translateX: followsX ? origin.x : 0 },
    { translateY: followsY ? origin.y : 0 },
    { scaleX: followsX ? 1 / scale : 1 },
    { scaleY: followsY ? 1 / scale : 1 },
  ];
  return (
    <Animated.View
      aria-hidden
      style={[styles.layer, { left: followsX ? '50%' : 0, top: followsY ? '50%' : 0 }, cameraStyle]}
    >
      <View style={[styles.layer, { transform: pictureTransform }]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: CHART_WIDTH,
    height: CHART_HEIGHT,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
