import type { Buoy, Marking } from './buoys';

/** Colours and topmarks of the IALA buoyage system, region A. */
export const MARKINGS = {
  starboard: { bands: ['green'], topmark: { shapes: ['coneUp'], colour: 'green' } },
  port: { bands: ['red'], topmark: { shapes: ['cylinder'], colour: 'red' } },
  starboardJunction: { bands: ['green', 'red', 'green'], topmark: { shapes: ['coneUp'], colour: 'green' } },
  portJunction: { bands: ['red', 'green', 'red'], topmark: { shapes: ['cylinder'], colour: 'red' } },
  north: { bands: ['black', 'yellow'], topmark: { shapes: ['coneUp', 'coneUp'], colour: 'black' } },
  east: { bands: ['black', 'yellow', 'black'], topmark: { shapes: ['coneUp', 'coneDown'], colour: 'black' } },
  south: { bands: ['yellow', 'black'], topmark: { shapes: ['coneDown', 'coneDown'], colour: 'black' } },
  west: { bands: ['yellow', 'black', 'yellow'], topmark: { shapes: ['coneDown', 'coneUp'], colour: 'black' } },
  isolatedDanger: { bands: ['black', 'red', 'black'], topmark: { shapes: ['ball', 'ball'], colour: 'black' } },
  special: { bands: ['yellow'], topmark: { shapes: ['cross'], colour: 'yellow' } },
  prohibitedArea: { bands: ['yellow', 'red', 'yellow'], topmark: { shapes: ['cross'], colour: 'yellow' } },
} as const satisfies Record<string, Marking>;

export const SAFE_WATER_BUOY: Buoy = {
  body: 'lightBuoy',
  bands: ['red'],
  stripes: { colour: 'white', centresX: [-11, 11] },
  topmark: { shapes: ['ball'], colour: 'red' },
};
