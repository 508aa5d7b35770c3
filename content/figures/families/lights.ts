import { LIGHT_PALETTE, PALETTE, type LightColour } from '../palette';
import { drawStroke } from '../svg';

interface LightSymbol {
  colour: LightColour;
  /** The exam draws an all-round light as a circle and a sector light as a square. */
  isAllRound: boolean;
  isFlashing?: boolean;
}

function drawGlow(colour: LightColour, x: number, y: number, radius: number): string {
  const hex = LIGHT_PALETTE[colour];
  return `<radialGradient id="${colour}Glow"><stop offset="0.25" stop-color="${hex}" stop-opacity="0.5"/><stop offset="0.55" stop-color="${hex}" stop-opacity="0.13"/><stop offset="1" stop-color="${hex}" stop-opacity="0"/></radialGradient><circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${colour}Glow)"/>`;
}

function drawRays(colour: LightColour, x: number, y: number, radius: number): string {
  const rays = [-180, -135, -90, -45, 0].map((degrees) => {
    const offsetX = radius * Math.cos((degrees * Math.PI) / 180);
    const offsetY = radius * Math.sin((degrees * Math.PI) / 180);
    return `M${x + 1.6 * offsetX} ${y + 1.6 * offsetY}l${offsetX} ${offsetY}`;
  });
  return drawStroke(rays.join(''), LIGHT_PALETTE[colour], radius / 2.5);
}

export type PositionedLight = LightSymbol & { x: number; y: number };

/** Draws all glows first, so that no glow tints a neighbouring light. */
export function drawLights(lights: readonly PositionedLight[], radius: number): string {
  const glows = lights.map(({ colour, x, y }) => drawGlow(colour, x, y, radius * 3.2));
  const symbols = lights.map(({ colour, isAllRound, isFlashing, x, y }) => {
    const fill = LIGHT_PALETTE[colour];
    const side = radius * 1.8;
    const symbol = isAllRound
      ? `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`
      : `<rect x="${x - side / 2}" y="${y - side / 2}" width="${side}" height="${side}" fill="${fill}"/>`;
    return symbol + (isFlashing ? drawRays(colour, x, y, radius) : '');
  });
  return [...glows, ...symbols].join('');
}

export interface LockSignal {
  colour: 'red' | 'green';
  arrangement: 'horizontal' | 'vertical';
}

/** The two-light signal of a lock or bridge, centred on the origin. */
export function drawLockSignal({ colour, arrangement }: LockSignal): string {
  const lights = [-26, 26].map((x) => ({ colour, isAllRound: true, x, y: 0 }));
  return `<g transform="rotate(${arrangement === 'vertical' ? 90 : 0})">
    <rect x="-54" y="-28" width="108" height="56" rx="14" fill="${PALETTE.black}" stroke="${PALETTE.secondary}" stroke-width="2"/>
    ${drawLights(lights, 16)}</g>`;
}
