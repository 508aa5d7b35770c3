import { clamp } from 'es-toolkit/math/clamp';

import { getLatitudeOfNorthing, getMercatorNorthing, MINUTES_PER_DEGREE, type Position } from '../navigation/rhumbLine';

/** Plane coordinates; x grows to the east and y to the south. */
export type Point = {
  x: number;
  y: number;
};

/** The chart lies within one degree square, so its data is written in minutes north of 54° N and east of 6° E. */
export function createPosition(latitudeMinutes: number, longitudeMinutes: number): Position {
  return { latitude: 54 + latitudeMinutes / MINUTES_PER_DEGREE, longitude: 6 + longitudeMinutes / MINUTES_PER_DEGREE };
}

// The area is open sea in reality, so the fictional coast cannot be mistaken for a real one.
export const NORTH_WEST_CORNER = createPosition(36, 10);
export const SOUTH_EAST_CORNER = createPosition(20, 34);

const CHART_UNITS_PER_DEGREE = 1800;
const TOP_NORTHING = getMercatorNorthing(NORTH_WEST_CORNER.latitude);

/** Mercator projection to chart units, with the origin at the north-west corner. */
export function projectPosition({ latitude, longitude }: Position): Point {
  return {
    x: (longitude - NORTH_WEST_CORNER.longitude) * CHART_UNITS_PER_DEGREE,
    y: (TOP_NORTHING - getMercatorNorthing(latitude)) * CHART_UNITS_PER_DEGREE,
  };
}

export function unprojectPoint({ x, y }: Point): Position {
  return {
    latitude: getLatitudeOfNorthing(TOP_NORTHING - y / CHART_UNITS_PER_DEGREE),
    longitude: NORTH_WEST_CORNER.longitude + x / CHART_UNITS_PER_DEGREE,
  };
}

export function clampToChart({ latitude, longitude }: Position): Position {
  return {
    latitude: clamp(latitude, SOUTH_EAST_CORNER.latitude, NORTH_WEST_CORNER.latitude),
    longitude: clamp(longitude, NORTH_WEST_CORNER.longitude, SOUTH_EAST_CORNER.longitude),
  };
}

export const { x: CHART_WIDTH, y: CHART_HEIGHT } = projectPosition(SOUTH_EAST_CORNER);

/** Mean over the chart; the Mercator scale varies by less than 1 % from south to north. */
export const CHART_UNITS_PER_NM =
  CHART_HEIGHT / ((NORTH_WEST_CORNER.latitude - SOUTH_EAST_CORNER.latitude) * MINUTES_PER_DEGREE);
