import { clamp } from 'es-toolkit/math/clamp';

import type { HullKind, Position } from '@/content/scenarioSchema';
import { toRadians } from '@/services/angles';

import { HULL_DIMENSIONS } from './hullDimensions';

/** The part of the canvas that no control covers, in points. It spans the canvas's width. */
export type Viewport = { top: number; width: number; height: number };

export type ScreenPoint = { x: number; y: number };

/** A level camera with a shifted lens: masts stay vertical and the horizon can be at any height. */
export type Camera = {
  eye: Position;
  /** Horizontal unit vector `[x, z]` from the eye to the vessel. */
  forward: [number, number];
  /** Metres from the eye to the orbit's centre. */
  distance: number;
  /** In points. */
  focalLength: number;
  /** The vanishing point; its y is the horizon. */
  center: ScreenPoint;
  /** Of a lantern's core, in points. It follows the vessel's size on screen, so stacked lights stay separate. */
  lightRadius: number;
};

/**
 * Share of the depth differences on the vessel that counts for perspective, as through a long lens. Full perspective
 * would sink the after masthead light into the lights before it when seen from ahead.
 */
export const PERSPECTIVE_STRENGTH = 0.25;
const DISTANCE_PER_VESSEL_SIZE = 2.8;
const EYE_HEIGHT_PER_DISTANCE = 0.022;
/** Share of the viewport's width that the vessel fills when seen from abeam. */
const MAX_WIDTH_RATIO = 0.88;
const TOP_MARGIN = 14;
/** Limits the zoom as the vessel turns end-on: it is fitted as if it kept this share of its length. */
const END_ON_WIDTH_RATIO = 0.68;
/** Metres. Lanterns closer together than this, as in a tricolour lantern, do not cover each other. */
const MIN_COVERING_DEPTH = 1;

function getDepth({ eye, forward }: Camera, [x, , z]: Position): number {
  return (x - eye[0]) * forward[0] + (z - eye[2]) * forward[1];
}

export function projectPosition(camera: Camera, position: Position): ScreenPoint {
  const [x, y, z] = position;
  const [forwardX, forwardZ] = camera.forward;
  const offsetX = x - camera.eye[0];
  const offsetZ = z - camera.eye[2];
  const depth = camera.distance + (getDepth(camera, position) - camera.distance) * PERSPECTIVE_STRENGTH;
  const scale = camera.focalLength / depth;
  return {
    x: camera.center.x + (offsetZ * forwardX - offsetX * forwardZ) * scale,
    y: camera.center.y - (y - camera.eye[1]) * scale,
  };
}

/** Points below the waterline. A tall viewport gives the reflections a larger share. */
function getWaterHeight({ height }: Viewport): number {
  return Math.max(0.2 * height, 0.42 * (height - 100));
}

/** The camera at `bearingDeg` from the vessel's bow that fits the vessel into `viewport`. */
export function getCamera(hull: HullKind, bearingDeg: number, viewport: Viewport): Camera {
  const { bodies, masts, dayShapeSize } = HULL_DIMENSIONS[hull];
  const bowX = Math.max(...bodies.map((body) => body.bowX));
  const sternX = Math.min(...bodies.map((body) => body.sternX));
  const length = bowX - sternX;
  const distance = DISTANCE_PER_VESSEL_SIZE * Math.max(length, ...masts.map((mast) => mast.topY * 1.6));
  const cos = Math.cos(toRadians(bearingDeg));
  const sin = Math.sin(toRadians(bearingDeg));

  const unitCamera: Camera = {
    eye: [(bowX + sternX) / 2 + distance * cos, distance * EYE_HEIGHT_PER_DISTANCE, distance * sin],
    forward: [-cos, -sin],
    distance,
    focalLength: 1,
    center: { x: 0, y: 0 },
    lightRadius: 0,
  };
  const unitWidth = (length / distance) * Math.hypot(sin, END_ON_WIDTH_RATIO * cos);
  const unitTopY = Math.min(...masts.map((mast) => projectPosition(unitCamera, [mast.x, mast.topY, 0]).y));
  const waterlineOffset = viewport.height - getWaterHeight(viewport);
  const focalLength = Math.min(
    (viewport.width * MAX_WIDTH_RATIO) / unitWidth,
    (waterlineOffset - TOP_MARGIN) / (EYE_HEIGHT_PER_DISTANCE - unitTopY),
  );
  const horizonY = viewport.top + waterlineOffset - focalLength * EYE_HEIGHT_PER_DISTANCE;
  const lightRadius = clamp((0.26 * dayShapeSize * focalLength) / distance, 1.3, 4.2);
  return { ...unitCamera, focalLength, center: { x: viewport.width / 2, y: horizonY }, lightRadius };
}

/**
 * From 0 to 1: how much of the lantern at `position` is not covered by a nearer one among `otherPositions`.
 * Without this, a red lantern behind a green one would blend to yellow.
 */
export function getUncoveredShare(camera: Camera, position: Position, otherPositions: Position[]): number {
  const point = projectPosition(camera, position);
  const shares = otherPositions
    .filter((other) => getDepth(camera, other) < getDepth(camera, position) - MIN_COVERING_DEPTH)
    .map((other) => {
      const otherPoint = projectPosition(camera, other);
      return Math.hypot(point.x - otherPoint.x, point.y - otherPoint.y) / camera.lightRadius - 1;
    });
  return clamp(Math.min(...shares), 0, 1);
}
