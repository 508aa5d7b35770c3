import { useEffect, useState } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, fitCamera, isRenderStale, panCamera, type Size, zoomCamera } from '../chart/camera';
import { projectPosition } from '../chart/projection';
import type { Position } from '../navigation/rhumbLine';

const ANIMATION = { duration: 220 };

/** A change of `id` frames `positions` again, even if the learner has moved the camera. */
export type ChartFocus = { id: string; positions: Position[] };

type ChartCamera = {
  /** Follows the fingers on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** The camera for which the vector layers are rendered. It catches up with `liveCamera`. */
  renderedCamera: Camera;
  gesture: SimultaneousGesture;
  zoomBy: (factor: number) => void;
  showFocus: () => void;
};

export function useChartCamera(focus: ChartFocus, viewport: Size): ChartCamera {
  const [manual, setManual] = useState<{ focusId: string; camera: Camera }>();
  const focusId = focus.id;
  const manualCamera = manual?.focusId === focusId ? manual.camera : undefined;
  const renderedCamera = manualCamera ?? fitCamera(focus.positions.map(projectPosition), viewport);
  const liveCamera = useSharedValue(renderedCamera);
  const requestedCamera = useSharedValue(renderedCamera);

  const isFollowingFocus = manualCamera === undefined;
  const { x, y, scale } = renderedCamera;
  useEffect(() => {
    if (isFollowingFocus) liveCamera.set(withTiming({ x, y, scale }, ANIMATION));
  }, [isFollowingFocus, liveCamera, x, y, scale]);

  const setManualCamera = (camera: Camera): void => setManual({ focusId, camera });

  const requestRender = (): void => {
    'worklet';
    const camera = { ...liveCamera.get() };
    requestedCamera.set(camera);
    scheduleOnRN(setManualCamera, camera);
  };

  const moveCamera = (camera: Camera): void => {
    'worklet';
    liveCamera.set(camera);
    if (isRenderStale(camera, requestedCamera.get())) requestRender();
  };

  const { width, height } = viewport;
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(requestRender)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      moveCamera(panCamera(liveCamera.get(), { x: changeX, y: changeY }, { width, height }));
    })
    .onEnd(requestRender);
  const pinch = Gesture.Pinch()
    .onStart(requestRender)
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      moveCamera(
        zoomCamera(liveCamera.get(), scaleChange, { x: focalX - width / 2, y: focalY - height / 2 }, { width, height }),
      );
    })
    .onEnd(requestRender);

  function zoomBy(factor: number): void {
    const camera = zoomCamera(renderedCamera, factor, { x: 0, y: 0 }, viewport);
    setManualCamera(camera);
    liveCamera.set(withTiming(camera, ANIMATION));
  }

  return {
    liveCamera,
    renderedCamera,
    gesture: Gesture.Simultaneous(pan, pinch),
    zoomBy,
    showFocus: () => setManual(undefined),
  };
}
