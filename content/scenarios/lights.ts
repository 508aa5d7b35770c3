import type { DayShape, Light, Position } from '../../src/content/scenarioSchema';

export function createMastheadLight(position: Position): Light {
  return { name: 'Topplicht', colour: 'white', position, arcDeg: 225, arcCenterDeg: 0, flashing: false };
}

/** The green light at `starboardPosition` and the red light mirrored to port. */
export function createSidelights(starboardPosition: Position): Light[] {
  const [x, y, z] = starboardPosition;
  const sidelight = { name: 'Seitenlicht', arcDeg: 112.5, flashing: false };
  return [
    { ...sidelight, colour: 'green', position: [x, y, z], arcCenterDeg: 56.25 },
    { ...sidelight, colour: 'red', position: [x, y, -z], arcCenterDeg: 303.75 },
  ];
}

export function createSternLight(position: Position): Light {
  return { name: 'Hecklicht', colour: 'white', position, arcDeg: 135, arcCenterDeg: 180, flashing: false };
}

export function createTowingLight(position: Position): Light {
  return { ...createSternLight(position), name: 'Schlepplicht', colour: 'yellow' };
}

export function createAllRoundLight(colour: Light['colour'], position: Position): Light {
  return { name: 'Rundumlicht', colour, position, arcDeg: 360, arcCenterDeg: 0, flashing: false };
}

export function createAnchorLight(position: Position): Light {
  return { ...createAllRoundLight('white', position), name: 'Ankerlicht' };
}

/** A vertical line of signals: the position of the top one and the spacing in metres. */
export type Stack = { top: Position; spacing: number };

function getStackPosition({ top: [x, y, z], spacing }: Stack, index: number): Position {
  return [x, y - index * spacing, z];
}

/** All-round lights; `colours` is ordered from top to bottom. */
export function stackLights(stack: Stack, colours: Light['colour'][]): Light[] {
  return colours.map((colour, index) => createAllRoundLight(colour, getStackPosition(stack, index)));
}

/** `kinds` is ordered from top to bottom. */
export function stackDayShapes(stack: Stack, kinds: DayShape['kind'][]): DayShape[] {
  return kinds.map((kind, index) => ({ kind, position: getStackPosition(stack, index) }));
}

/** Moves lights or day shapes to a scaled copy of their hull. */
export function scaleSignals<Signal extends { position: Position }>(signals: Signal[], scale: number): Signal[] {
  return signals.map((signal) => {
    const [x, y, z] = signal.position;
    return { ...signal, position: [x * scale, y * scale, z * scale] };
  });
}
