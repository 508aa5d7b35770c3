import { clamp } from 'es-toolkit';
import type { HullKind, Position } from '@/content/scenarioSchema';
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
};

const DISTANCE_PER_VESSEL_SIZE = 2.8;
const EYE_HEIGHT_PER_DISTANCE = 0.022;
const SIDE_MARGIN = 22;
const TOP_MARGIN = 14;
/** Share of the viewport's height above the waterline; the reflections use the rest. */
const WATERLINE_RATIO = 0.8;
/** Limits the zoom as the vessel turns end-on: it is fitted as if it kept this share of its length. */
const END_ON_WIDTH_RATIO = 0.68;

export function projectPosition(camera: Camera, [x, y, z]: Position): ScreenPoint {
  const [forwardX, forwardZ] = camera.forward;
  const offsetX = x - camera.eye[0];
  const offsetZ = z - camera.eye[2];
  const scale = camera.focalLength / (offsetX * forwardX + offsetZ * forwardZ);
  return {
    x: camera.center.x + (offsetZ * forwardX - offsetX * forwardZ) * scale,
    y: camera.center.y - (y - camera.eye[1]) * scale,
  };
}

/** The camera at `bearingDeg` from the vessel's bow that fits the vessel into `viewport`. */
export function getCamera(hull: HullKind, bearingDeg: number, viewport: Viewport): Camera {
  const { bodies, masts } = HULL_DIMENSIONS[hull];
  const bowX = Math.max(...bodies.map((body) => body.bowX));
  const sternX = Math.min(...bodies.map((body) => body.sternX));
  const length = bowX - sternX;
  const distance = DISTANCE_PER_VESSEL_SIZE * Math.max(length, ...masts.map((mast) => mast.topY * 1.6));
  const cos = Math.cos((bearingDeg * Math.PI) / 180);
  const sin = Math.sin((bearingDeg * Math.PI) / 180);

  const unitCamera: Camera = {
    eye: [(bowX + sternX) / 2 + distance * cos, distance * EYE_HEIGHT_PER_DISTANCE, distance * sin],
    forward: [-cos, -sin],
    distance,
    focalLength: 1,
    center: { x: 0, y: 0 },
  };
  const unitWidth = (length / distance) * Math.hypot(sin, END_ON_WIDTH_RATIO * cos);
  const unitTopY = Math.min(...masts.map((mast) => projectPosition(unitCamera, [mast.x, mast.topY, 0]).y));
  const waterlineOffset = viewport.height * WATERLINE_RATIO;
  const focalLength = Math.min(
    (viewport.width - 2 * SIDE_MARGIN) / unitWidth,
    (waterlineOffset - TOP_MARGIN) / (EYE_HEIGHT_PER_DISTANCE - unitTopY),
  );
  const horizonY = viewport.top + waterlineOffset - focalLength * EYE_HEIGHT_PER_DISTANCE;
  return { ...unitCamera, focalLength, center: { x: viewport.width / 2, y: horizonY } };
}

/** Radius of a lantern's core in points. It follows the size of the vessel on screen, so stacked lights stay separate. */
export function getLightRadius(camera: Camera): number {
  return clamp(camera.focalLength * 0.0036, 2, 4.2);
}
