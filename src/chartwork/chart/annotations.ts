import { minBy } from 'es-toolkit/array/minBy';
import * as v from 'valibot';

import { finiteNumberSchema } from '@/services/validation';

import { getCrossFix, getTrueCourse, type Position } from '../navigation/rhumbLine';
import { BUOYS } from './buoys';
import { FEATURES } from './features';
import { getSegmentDistance } from './geometry';
import { BUILDINGS, LIGHTHOUSES } from './landmarks';
import { projectPosition } from './projection';

const positionSchema = v.object({ latitude: finiteNumberSchema, longitude: finiteNumberSchema });

/** A marker or line that the learner drew. */
export const annotationSchema = v.variant('kind', [
  v.object({ kind: v.literal('marker'), position: positionSchema }),
  v.object({ kind: v.literal('line'), start: positionSchema, end: positionSchema }),
]);
export type Annotation = v.InferOutput<typeof annotationSchema>;
type LineAnnotation = Extract<Annotation, { kind: 'line' }>;

export const CHARTED_POSITIONS: Position[] = [...BUOYS, ...LIGHTHOUSES, ...BUILDINGS, ...FEATURES].map(
  ({ position }) => position,
);

export function getVertices(annotation: Annotation): Position[] {
  return annotation.kind === 'line' ? [annotation.start, annotation.end] : [annotation.position];
}

/** `vertexIndex` refers to the result of `getVertices`. */
export function moveVertex(annotation: Annotation, vertexIndex: number, position: Position): Annotation {
  if (annotation.kind === 'marker') return { ...annotation, position };
  return vertexIndex === 0 ? { ...annotation, start: position } : { ...annotation, end: position };
}

/** Distance in chart units. */
function getAnnotationDistance(position: Position, annotation: Annotation): number {
  const [start, end] =
    annotation.kind === 'line' ? [annotation.start, annotation.end] : [annotation.position, annotation.position];
  return getSegmentDistance(projectPosition(position), projectPosition(start), projectPosition(end));
}

function findNearest(position: Position, annotations: readonly Annotation[], radius: number): Annotation | undefined {
  const nearest = minBy(annotations, (annotation) => getAnnotationDistance(position, annotation));
  return nearest && getAnnotationDistance(position, nearest) <= radius ? nearest : undefined;
}

/** Index of the annotation within `radius` chart units of `position`. A marker wins over the lines through it. */
export function findAnnotationIndex(
  position: Position,
  annotations: readonly Annotation[],
  radius: number,
): number | undefined {
  const markers = annotations.filter(({ kind }) => kind === 'marker');
  const nearest = findNearest(position, markers, radius) ?? findNearest(position, annotations, radius);
  return nearest && annotations.indexOf(nearest);
}

function findIntersection(first: LineAnnotation, second: LineAnnotation): Position | undefined {
  const intersection = getCrossFix(
    { target: first.end, trueBearingDeg: getTrueCourse(first.start, first.end) },
    { target: second.end, trueBearingDeg: getTrueCourse(second.start, second.end) },
  );
  const isOnBothLines = intersection && [first, second].every((line) => getAnnotationDistance(intersection, line) < 1);
  return isOnBothLines ? intersection : undefined;
}

function getAnnotationSnapTargets(annotations: readonly Annotation[]): Position[] {
  const lines = annotations.filter((annotation) => annotation.kind === 'line');
  const intersections = lines.flatMap((line, index) =>
    lines.slice(index + 1).flatMap((otherLine) => findIntersection(line, otherLine) ?? []),
  );
  return [...intersections, ...annotations.flatMap(getVertices)];
}

type SnapOptions = {
  /** Positions of revealed solutions. */
  solutionPositions: Position[];
  annotations: readonly Annotation[];
  /** In chart units. */
  radius: number;
};

/**
 * The nearest charted object or revealed solution within the radius, else the nearest point of the learner's own
 * drawing. This order keeps an imprecise earlier marker from spoiling a later measurement.
 */
export function findSnapTarget(
  position: Position,
  { solutionPositions, annotations, radius }: SnapOptions,
): Position | undefined {
  const findTarget = (targets: Position[]): Position | undefined => {
    const markers = targets.map((target): Annotation => ({ kind: 'marker', position: target }));
    const nearest = findNearest(position, markers, radius);
    return nearest?.kind === 'marker' ? nearest.position : undefined;
  };
  return findTarget([...solutionPositions, ...CHARTED_POSITIONS]) ?? findTarget(getAnnotationSnapTargets(annotations));
}
