import { debounce } from 'es-toolkit';
import { useLayoutEffect, useState } from 'react';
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
const REST_DELAY_MS = 150;

/** What React renders. During a drag it changes only when the aspect's name does, never per frame. */
type OrbitView = { bearingDeg: number; isMoving: boolean };

export type Orbit = OrbitView & {
  /** Unbounded degrees, clockwise from the bow. */
  angle: SharedValue<number>;
  /** The bearing of the current frame, for the render loop. */
  getLiveBearing(): number;
  panGesture: PanGesture;
  rotateByStep(direction: 1 | -1): void;
};

type BearingTracker = { getBearing(): number; track(angleDeg: number): void; reset(bearingDeg: number): void };

function createBearingTracker(initialView: OrbitView, onViewChange: (view: OrbitView) => void): BearingTracker {
  let view = initialView;
  let liveBearingDeg = initialView.bearingDeg;

  function publishView(isMoving: boolean): void {
    view = { bearingDeg: liveBearingDeg, isMoving };
    onViewChange(view);
  }
  const publishRest = debounce(() => publishView(false), REST_DELAY_MS);

  return {
    getBearing: () => liveBearingDeg,
    track(angleDeg) {
      const bearingDeg = snapBearingToBow(angleDeg);
      if (bearingDeg === liveBearingDeg) return;
      liveBearingDeg = bearingDeg;
      if (!view.isMoving || getAspectName(bearingDeg) !== getAspectName(view.bearingDeg)) publishView(true);
      publishRest();
    },
    reset(bearingDeg) {
      publishRest.cancel();
      liveBearingDeg = bearingDeg;
      publishView(false);
    },
  };
}

/** The observer's bearing from the vessel. Each new `task` moves it to the task's start bearing. */
export function useOrbit(task: Task): Orbit {
  const angle = useSharedValue(task.startBearingDeg);
  // Rapid taps step from the target of the running animation, not from the angle it has reached.
  const stepTarget = useSharedValue<number | null>(null);
  const [view, setView] = useState<OrbitView>({ bearingDeg: task.startBearingDeg, isMoving: false });
  const [{ getBearing, track, reset }] = useState(() => createBearingTracker(view, setView));

  useLayoutEffect(() => {
    angle.set(task.startBearingDeg);
    stepTarget.set(null);
    reset(task.startBearingDeg);
  }, [task, angle, stepTarget, reset]);

  useAnimatedReaction(
    () => angle.get(),
    (angleDeg) => scheduleOnRN(track, angleDeg),
  );

  const panGesture = Gesture.Pan()
    .onBegin(() => {
      cancelAnimation(angle);
      stepTarget.set(null);
    })
    .onChange(({ changeX }) => angle.set(angle.get() + changeX * DEGREES_PER_POINT))
    .onEnd(({ velocityX }) =>
      angle.set(withDecay({ velocity: velocityX * DEGREES_PER_POINT, deceleration: DECELERATION_PER_MS })),
    );

  function rotateByStep(direction: 1 | -1): void {
    const targetDeg = getNextRotationStep(stepTarget.get() ?? angle.get(), direction);
    stepTarget.set(targetDeg);
    angle.set(withTiming(targetDeg, { duration: STEP_DURATION_MS }));
  }

  return { ...view, angle, getLiveBearing: getBearing, panGesture, rotateByStep };
}
