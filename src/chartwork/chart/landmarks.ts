import type { ChartedVariation } from '../navigation/compass';
import type { Position } from '../navigation/rhumbLine';
import { formatLight, type Light } from './lights';
import { createPosition } from './projection';

/** Limits are true bearings from seaward, as in a list of lights. */
type LightSector = {
  colour: 'W' | 'R' | 'G';
  startDeg: number;
  endDeg: number;
};

export type Lighthouse = {
  name: string;
  position: Position;
  labelSide: 'above' | 'below';
  light: Light;
  elevationM: number;
  /** Nominal range in nautical miles; the longest and the shortest for a sector light. */
  rangesNm: number[];
  sectors: LightSector[];
};

export type Building = {
  kind: 'church' | 'tower';
  name: string;
  position: Position;
};

export const LIGHTHOUSES: Lighthouse[] = [
  {
    name: 'Möwenoog',
    position: createPosition(24.3, 15.3),
    labelSide: 'above',
    light: { rhythm: 'Fl', colour: 'W', groupCount: 3, periodSec: 15 },
    elevationM: 32,
    rangesNm: [18],
    sectors: [],
  },
  {
    name: 'Tammsand',
    position: createPosition(30.9, 31.7),
    labelSide: 'above',
    light: { rhythm: 'Oc', colour: 'W', groupCount: 2, periodSec: 10 },
    elevationM: 24,
    rangesNm: [15],
    sectors: [],
  },
  {
    name: 'Jeldeplate',
    position: createPosition(24.5, 28.1),
    labelSide: 'below',
    light: { rhythm: 'Iso', colour: 'WRG', periodSec: 6 },
    elevationM: 21,
    rangesNm: [14, 10],
    sectors: [
      { colour: 'G', startDeg: 105, endDeg: 133 },
      { colour: 'W', startDeg: 133, endDeg: 145 },
      { colour: 'R', startDeg: 145, endDeg: 185 },
    ],
  },
];

export const BUILDINGS: Building[] = [
  { kind: 'church', name: 'Kirche Möwenoog', position: createPosition(23.9, 12.6) },
  { kind: 'tower', name: 'Turm Tammsand', position: createPosition(28.4, 32.4) },
];

export const COMPASS_ROSE: { position: Position; radiusNm: number; variation: ChartedVariation } = {
  position: createPosition(33.6, 24.8),
  radiusNm: 1.7,
  variation: { minutes: 170, year: 2025, annualChangeMinutes: 8 },
};

/** The chart abbreviation, for example `Fl(3)15s32m18M`. */
export function formatLighthouse({ light, elevationM, rangesNm }: Lighthouse): string {
  return `${formatLight(light)}${elevationM}m${rangesNm.join('-')}M`;
}
