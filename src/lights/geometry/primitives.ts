import { range } from 'es-toolkit/math/range';

import type { Position } from '@/content/scenarioSchema';

/** Winding is arbitrary: the shader lights both sides. `colour` is `#RRGGBB` by daylight. */
export type Triangle = { vertices: [Position, Position, Position]; colour: string };

type Interval = [min: number, max: number];

export function subtractVectors(first: Position, second: Position): Position {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

/** The unit vector perpendicular to both arguments; the zero vector if they are parallel. */
export function getPerpendicular([ax, ay, az]: Position, [bx, by, bz]: Position): Position {
  const [x, y, z] = [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
  const length = Math.hypot(x, y, z) || 1;
  return [x / length, y / length, z / length];
}

/** A convex polygon as a triangle fan. */
export function createPolygon(corners: Position[], colour: string): Triangle[] {
  return corners.slice(2).map((corner, index) => ({ vertices: [corners[0], corners[index + 1], corner], colour }));
}

/** The surface through consecutive rows of equal length. */
export function createSurface(rows: Position[][], colour: string): Triangle[] {
  return rows.slice(1).flatMap((row, rowIndex) => {
    const previousRow = rows[rowIndex];
    return range(row.length - 1).flatMap((index) =>
      createPolygon([previousRow[index], previousRow[index + 1], row[index + 1], row[index]], colour),
    );
  });
}

/** A closed solid through convex rings of equal length. */
function createSolid(rings: Position[][], colour: string): Triangle[] {
  const closedRings = rings.map((ring) => [...ring, ring[0]]);
  return [
    ...createSurface(closedRings, colour),
    ...createPolygon(rings[0], colour),
    ...createPolygon(rings[rings.length - 1], colour),
  ];
}

export type Box = {
  x: Interval;
  y: Interval;
  width: number;
  centerZ?: number;
  /** The x interval of the top face, for raked ends. */
  topX?: Interval;
};

export function createBox({ x, y, width, centerZ = 0, topX = x }: Box, colour: string): Triangle[] {
  const createRing = ([aftX, foreX]: Interval, ringY: number): Position[] => [
    [aftX, ringY, centerZ - width / 2],
    [foreX, ringY, centerZ - width / 2],
    [foreX, ringY, centerZ + width / 2],
    [aftX, ringY, centerZ + width / 2],
  ];
  return createSolid([createRing(x, y[0]), createRing(topX, y[1])], colour);
}

/** A spar or wire through `points`. */
export function createRod(points: Position[], radius: number, colour: string): Triangle[] {
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const axis = subtractVectors(end, start);
    // The reference vector is oblique, so it is parallel to no spar.
    const across = getPerpendicular(axis, [0.3, 0.1, 0.9]);
    const up = getPerpendicular(axis, across);
    const createRing = ([x, y, z]: Position): Position[] =>
      range(5).map((corner) => {
        const cos = radius * Math.cos((corner * Math.PI) / 2);
        const sin = radius * Math.sin((corner * Math.PI) / 2);
        return [
          x + across[0] * cos + up[0] * sin,
          y + across[1] * cos + up[1] * sin,
          z + across[2] * cos + up[2] * sin,
        ];
      });
    return createSurface([createRing(start), createRing(end)], colour);
  });
}

/** A solid of revolution about the vertical through `origin`. */
export function createLathe(origin: Position, profile: [radius: number, y: number][], colour: string): Triangle[] {
  const segmentCount = 12;
  const rings = profile.map(([radius, y]) =>
    range(segmentCount).map((index): Position => {
      const angle = (2 * Math.PI * index) / segmentCount;
      return [origin[0] + radius * Math.cos(angle), origin[1] + y, origin[2] + radius * Math.sin(angle)];
    }),
  );
  return createSolid(rings, colour);
}

export function createSphere(center: Position, radius: number, colour: string): Triangle[] {
  const profile = range(9).map((index): [number, number] => [
    radius * Math.sin((Math.PI * index) / 8),
    -radius * Math.cos((Math.PI * index) / 8),
  ]);
  return createLathe(center, profile, colour);
}

function mapVertices(triangles: Triangle[], transform: (vertex: Position) => Position): Triangle[] {
  return triangles.map(({ vertices: [a, b, c], colour }) => ({
    vertices: [transform(a), transform(b), transform(c)],
    colour,
  }));
}

/** The triangles and their mirror image on the other side of the centre line. */
export function mirrorTriangles(triangles: Triangle[]): Triangle[] {
  return [...triangles, ...mapVertices(triangles, ([x, y, z]) => [x, y, -z])];
}

export function scaleTriangles(triangles: Triangle[], scale: number): Triangle[] {
  return mapVertices(triangles, ([x, y, z]) => [x * scale, y * scale, z * scale]);
}
