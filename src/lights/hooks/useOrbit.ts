import { useLayoutEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getAspectName, getNextRotationStep, snapBearingToBow } from '../aspect';
import type { Task } from '../round';

const DEGREES_PER_POINT = 0.45;
const DECELERATION_PER_MS = 0.994;
const STEP_DURATION_MS = 250;

/** What React renders. While the view moves, `bearingDeg` changes only with the aspect's name, never per frame. */
type OrbitView = { bearingDeg: number; isMoving: boolean };

export type Orbit = OrbitView & {
  /** Unbounded degrees, clockwise from the bow. */
  angle: SharedValue<number>;
  /** The bearing of the current frame, for the render loop. */
  getLiveBearing(): number;
  panGesture: PanGesture;
  rotateByStep(direction: 1 | -1): void;
};

/** The observer's bearing from the vessel. Each new `task` moves it to the task's start bearing. */
export function useOrbit(task: Task): Orbit {
  const angle = useSharedValue(task.startBearingDeg);
  // Rapid taps step from the target of the running animation, not from the angle that it has reached.
  const stepTarget = useSharedValue<number | null>(null);
  const liveBearing = useRef(task.startBearingDeg);
  const initialView = { task, bearingDeg: task.startBearingDeg, isMoving: false };
  const [view, setView] = useState(initialView);
  if (view.task !== task) setView(initialView);

  useLayoutEffect(() => {
    angle.set(task.startBearingDeg);
    stepTarget.set(null);
    liveBearing.current = task.startBearingDeg;
  }, [task, angle, stepTarget]);

  function startMoving(): void {
    setView((current) => ({ ...current, isMoving: true }));
  }

  function stopMoving(angleDeg: number): void {
    setView((current) => ({ ...current, bearingDeg: snapBearingToBow(angleDeg), isMoving: false }));
  }

  function trackAngle(angleDeg: number): void {
    const bearingDeg = snapBearingToBow(angleDeg);
    const hasAspectChanged = getAspectName(bearingDeg) !== getAspectName(liveBearing.current);
    liveBearing.current = bearingDeg;
    if (hasAspectChanged) setView((current) => (current.isMoving ? { ...current, bearingDeg } : current));
  }

  useAnimatedReaction(
    () => angle.get(),
    (angleDeg) => scheduleOnRN(trackAngle, angleDeg),
  );

  const panGesture = Gesture.Pan()
    .onStart(() => {
      'worklet';
      cancelAnimation(angle);
      stepTarget.set(null);
      scheduleOnRN(startMoving);
    })
    .onChange(({ changeX }) => {
      'worklet';
      angle.set(angle.get() + changeX * DEGREES_PER_POINT);
    })
    .onEnd(({ velocityX }) => {
      'worklet';
      const inertia = { velocity: velocityX * DEGREES_PER_POINT, deceleration: DECELERATION_PER_MS };
      angle.set(
        withDecay(inertia, (isFinished) => {
          'worklet';
          if (isFinished) scheduleOnRN(stopMoving, angle.get());
        }),
      );
    });

  function rotateByStep(direction: 1 | -1): void {
    const targetDeg = getNextRotationStep(stepTarget.get() ?? angle.get(), direction);
    stepTarget.set(targetDeg);
    startMoving();
    angle.set(
      withTiming(targetDeg, { duration: STEP_DURATION_MS }, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(stopMoving, targetDeg);
      }),
    );
  }

  const { bearingDeg, isMoving } = view;
  return { bearingDeg, isMoving, angle, getLiveBearing: () => liveBearing.current, panGesture, rotateByStep };
}
