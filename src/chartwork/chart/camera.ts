import { CHART_HEIGHT, CHART_WIDTH, type Point } from './projection';

/** `x` and `y` are the chart point at the centre of the viewport; `scale` is screen points per chart unit. */
export type Camera = Point & { scale: number };
export type Size = { width: number; height: number };
/** In chart units. */
export type Region = Point & Size;

export const MIN_SCALE = 0.35;
export const MAX_SCALE = 5;
/** Light characteristics, all soundings and the tenths of both border scales show from this scale. */
export const DETAIL_SCALE = 1;
/** Screen points that are rendered beyond each edge of the viewport, for a pan to reveal. */
const OVERSCAN = 140;

/** Screen points by which the frame can move into the viewport, to come clear of the scales and the controls. */
const EDGE_MARGIN = 72;

const SINGLE_POINT_SCALE = 1.7;
const MAX_FIT_SCALE = 2.2;
/**
 * Screen points around the framed objects, for the border scales, the controls and the labels. `bottom` is the 72 points
 * up to the top of the toolbar plus the 66 points of a drag handle, which hangs below its vertex.
 */
const FIT_PADDING = { top: 66, bottom: 138, side: 85 };
const MAX_PADDING_FRACTION = 0.8;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the centre on one axis. A chart that is smaller than the viewport lies midway between `min` and `max`. */
function clampCenter(center: number, min: number, max: number): number {
  'worklet';
  return min > max ? (min + max) / 2 : clampValue(center, min, max);
}

function clampCamera({ x, y, scale }: Camera, { width, height }: Size): Camera {
  'worklet';
  const sideInset = (width / 2 - EDGE_MARGIN) / scale;
  return {
    x: clampCenter(x, sideInset, CHART_WIDTH - sideInset),
    y: clampCenter(y, (height / 2 - EDGE_MARGIN) / scale, CHART_HEIGHT - (height / 2 - FIT_PADDING.bottom) / scale),
    scale,
  };
}

/** Moves the chart by `change` screen points. */
export function panCamera({ x, y, scale }: Camera, change: Point, viewport: Size): Camera {
  'worklet';
  return clampCamera({ x: x - change.x / scale, y: y - change.y / scale, scale }, viewport);
}

/** `offset` is in screen points from the centre of the viewport. */
export function getChartPoint({ x, y, scale }: Camera, offset: Point): Point {
  'worklet';
  return { x: x + offset.x / scale, y: y + offset.y / scale };
}

/** Keeps the chart point at `focalOffset` from the centre of the viewport stationary. */
export function zoomCamera(camera: Camera, factor: number, focalOffset: Point, viewport: Size): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  const focalPoint = getChartPoint(camera, focalOffset);
  return clampCamera(
    { x: focalPoint.x - focalOffset.x / scale, y: focalPoint.y - focalOffset.y / scale, scale },
    viewport,
  );
}

/** True if a picture rendered for `renderedCamera` is about to look blurred or incomplete under `camera`. */
export function isRenderStale(camera: Camera, renderedCamera: Camera): boolean {
  'worklet';
  const zoomRatio = camera.scale / renderedCamera.scale;
  const drift = Math.hypot(camera.x - renderedCamera.x, camera.y - renderedCamera.y) * camera.scale;
  return zoomRatio > 1.25 || zoomRatio < 0.8 || drift > OVERSCAN / 2;
}

/** The factor by which `padding` shrinks in a viewport that is too small for it. */
function getPaddingFactor(padding: number, viewportExtent: number): number {
  return Math.min(1, (viewportExtent * MAX_PADDING_FRACTION) / padding);
}

/** Frames `points` in the part of the viewport that `FIT_PADDING` leaves. */
export function fitCamera(points: Point[], viewport: Size): Camera {
  const [xValues, yValues] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const sidePadding = FIT_PADDING.side * getPaddingFactor(2 * FIT_PADDING.side, viewport.width);
  const verticalFactor = getPaddingFactor(FIT_PADDING.top + FIT_PADDING.bottom, viewport.height);
  const [topPadding, bottomPadding] = [FIT_PADDING.top * verticalFactor, FIT_PADDING.bottom * verticalFactor];
  const fitScale = Math.min(
    (viewport.width - 2 * sidePadding) / Math.max(right - left, 1),
    (viewport.height - topPadding - bottomPadding) / Math.max(bottom - top, 1),
  );
  const isSinglePoint = left === right && top === bottom;
  const scale = isSinglePoint ? SINGLE_POINT_SCALE : clampValue(fitScale, MIN_SCALE, MAX_FIT_SCALE);
  const y = (top + bottom + (bottomPadding - topPadding) / scale) / 2;
  return clampCamera({ x: (left + right) / 2, y, scale }, viewport);
}

/** A symbol grows more slowly than the chart, to stay legible. */
export function getSymbolScale(scale: number): number {
  return clampValue(0.68 + 0.3 * scale, 0.8, 1.6);
}

export function getRenderedRegion({ x, y, scale }: Camera, viewport: Size): Region {
  const width = (viewport.width + 2 * OVERSCAN) / scale;
  const height = (viewport.height + 2 * OVERSCAN) / scale;
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function isInsideRegion(point: Point, { x, y, width, height }: Region): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}
