import { range } from 'es-toolkit/math/range';

import type { Position } from '@/content/scenarioSchema';

import type { HullBody } from '../hullDimensions';
import { PAINTS } from './paints';
import { createPolygon, createRod, createSurface, mirrorTriangles, type Triangle } from './primitives';

export type HullForm = {
  /** Share of the length over which the bow narrows. */
  bowTaper: number;
  /** Width of the transom as a share of the beam. */
  transomWidth: number;
  /** Rise of the deck at the stem, as a share of `deckY`. */
  sheer: number;
  /** Overhang of the stem, as a share of the length. */
  rake: number;
  colours: { bottom: string; side: string; stripe: string; deck: string };
};

const STATION_COUNT = 28;
const STATIONS = range(STATION_COUNT + 1).map((index) => index / STATION_COUNT);

/** A point on the starboard side. `station` runs from stern (0) to stem (1), `level` from waterline (0) to deck (1). */
function getShellPosition(body: HullBody, form: HullForm, station: number, level: number): Position {
  const length = body.bowX - body.sternX;
  const bowShare = Math.max(0, 1 - (1 - station) / form.bowTaper);
  const sternShare = Math.max(0, 1 - station / 0.25);
  const planWidth = (1 - bowShare ** (1.6 + level)) * (1 - (1 - form.transomWidth) * sternShare ** 2);
  const flare = 1 - (0.08 + 0.25 * bowShare + 0.15 * sternShare) * (1 - level) ** 2;
  const overhang = length * (1 - level) * (form.rake * bowShare ** 2 - 0.025 * sternShare ** 2);
  const deckY = body.deckY * (1 + form.sheer * (Math.max(0, (station - 0.4) / 0.6) ** 2.5 + 0.15 * sternShare ** 2));
  return [body.sternX + length * station - overhang, deckY * level, (body.beam / 2) * planWidth * flare];
}

function getCenterLinePosition([x, y]: Position): Position {
  return [x, y, 0];
}

export function createHullBody(body: HullBody, form: HullForm): Triangle[] {
  const getRow = (level: number): Position[] => STATIONS.map((station) => getShellPosition(body, form, station, level));
  const createStrake = (levels: number[], colour: string): Triangle[] => {
    const rows = levels.map(getRow);
    const transomEdge = rows.map((row) => row[0]);
    return [
      ...createSurface(rows, colour),
      ...createSurface([transomEdge, transomEdge.map(getCenterLinePosition)], colour),
    ];
  };
  return mirrorTriangles([
    ...createStrake([0, 0.17], form.colours.bottom),
    ...createStrake([0.17, 0.5, 0.84], form.colours.side),
    ...createStrake([0.84, 1], form.colours.stripe),
    ...createSurface([getRow(1), getRow(1).map(getCenterLinePosition)], form.colours.deck),
  ]);
}

/** A guard rail along both deck edges, from `firstStation` (0 to 1) to the stem. */
export function createRailing(body: HullBody, form: HullForm, firstStation: number, height: number): Triangle[] {
  const stations = STATIONS.filter((station, index) => station >= firstStation && index % 2 === 0);
  const bases = stations.map((station) => getShellPosition(body, form, station, 1));
  const tops = bases.map(([x, y, z]): Position => [x, y + height, z]);
  const radius = (body.bowX - body.sternX) * 0.0011;
  return mirrorTriangles([
    ...createRod(tops, radius, PAINTS.steel),
    ...bases.flatMap((base, index) => createRod([base, tops[index]], radius, PAINTS.steel)),
  ]);
}

/** Portholes or fenders: dark octagons on both sides. */
export function createSideDiscs(body: HullBody, form: HullForm, stations: number[], radius: number): Triangle[] {
  return mirrorTriangles(
    stations.flatMap((station) => {
      const [x, y, z] = getShellPosition(body, form, station, 0.62);
      const corners = range(8).map((index): Position => {
        const angle = (index * Math.PI) / 4;
        return [x + radius * Math.cos(angle), y + radius * Math.sin(angle), z + body.beam * 0.02];
      });
      return createPolygon(corners, PAINTS.black);
    }),
  );
}
