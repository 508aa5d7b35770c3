import type { Position } from '../navigation/rhumbLine';
import type { BuoyType } from './buoyTypes';
import type { Light } from './lights';
import { createPosition } from './projection';

export type Buoy = {
  name: string;
  type: BuoyType;
  position: Position;
  labelSide: 'left' | 'right';
  hasTopmark: boolean;
  light: Light;
};

export const BUOYS: Buoy[] = [
  {
    name: 'Jelde',
    type: 'safeWater',
    position: createPosition(27.7, 23.2),
    labelSide: 'right',
    hasTopmark: true,
    light: { rhythm: 'Iso', colour: 'W', periodSec: 8 },
  },
  {
    name: 'NB',
    type: 'safeWater',
    position: createPosition(34.6, 12.2),
    labelSide: 'right',
    hasTopmark: true,
    light: { rhythm: 'LFl', colour: 'W', periodSec: 10 },
  },
  {
    name: 'J1',
    type: 'starboard',
    position: createPosition(25.8, 22),
    labelSide: 'left',
    hasTopmark: true,
    light: { rhythm: 'Fl', colour: 'G', periodSec: 4 },
  },
  {
    name: 'J2',
    type: 'port',
    position: createPosition(25.9, 25.1),
    labelSide: 'right',
    hasTopmark: false,
    light: { rhythm: 'Fl', colour: 'R', periodSec: 4 },
  },
  {
    name: 'J3',
    type: 'starboard',
    position: createPosition(23.9, 22.6),
    labelSide: 'left',
    hasTopmark: false,
    light: { rhythm: 'Oc', colour: 'G', groupCount: 2, periodSec: 9 },
  },
  {
    name: 'J4',
    type: 'port',
    position: createPosition(23.7, 25.1),
    labelSide: 'right',
    hasTopmark: true,
    light: { rhythm: 'Oc', colour: 'R', groupCount: 3, periodSec: 12 },
  },
  {
    name: 'J5',
    type: 'starboard',
    position: createPosition(22.2, 23.6),
    labelSide: 'left',
    hasTopmark: true,
    light: { rhythm: 'Q', colour: 'G' },
  },
  {
    name: 'J6',
    type: 'port',
    position: createPosition(22.1, 25.5),
    labelSide: 'right',
    hasTopmark: true,
    light: { rhythm: 'IQ', colour: 'R', periodSec: 13 },
  },
  {
    name: 'Kliff-N',
    type: 'north',
    position: createPosition(32.1, 16.9),
    labelSide: 'right',
    hasTopmark: true,
    light: { rhythm: 'Q', colour: 'W' },
  },
  {
    name: 'Kliff-O',
    type: 'east',
    position: createPosition(30.3, 20.3),
    labelSide: 'right',
    hasTopmark: true,
    light: { rhythm: 'Q', colour: 'W', groupCount: 3, periodSec: 10 },
  },
  {
    name: 'Kliff-S',
    type: 'south',
    position: createPosition(28.5, 16.7),
    labelSide: 'right',
    hasTopmark: true,
    light: { rhythm: 'Q', colour: 'W', groupCount: 6, hasLongFlash: true, periodSec: 15 },
  },
  {
    name: 'Kliff-W',
    type: 'west',
    position: createPosition(30.3, 13.4),
    labelSide: 'left',
    hasTopmark: true,
    light: { rhythm: 'VQ', colour: 'W', groupCount: 9, periodSec: 10 },
  },
  {
    name: 'Tamm-W',
    type: 'west',
    position: createPosition(29.6, 28.8),
    labelSide: 'left',
    hasTopmark: true,
    light: { rhythm: 'Q', colour: 'W', groupCount: 9, periodSec: 15 },
  },
  {
    name: 'Tamm-N',
    type: 'north',
    position: createPosition(33.7, 31.3),
    labelSide: 'right',
    hasTopmark: true,
    light: { rhythm: 'VQ', colour: 'W' },
  },
  {
    name: 'Reede',
    type: 'special',
    position: createPosition(27.3, 12.1),
    labelSide: 'right',
    hasTopmark: false,
    light: { rhythm: 'Fl', colour: 'Y', periodSec: 4 },
  },
  {
    name: 'ODAS',
    type: 'special',
    position: createPosition(34.9, 18.9),
    labelSide: 'right',
    hasTopmark: true,
    light: { rhythm: 'Fl', colour: 'Y', groupCount: 5, periodSec: 20 },
  },
  {
    name: 'Stein',
    type: 'isolatedDanger',
    position: createPosition(27.9, 27),
    labelSide: 'right',
    hasTopmark: true,
    light: { rhythm: 'Fl', colour: 'W', groupCount: 2, periodSec: 10 },
  },
];
