import { clamp, windowed } from 'es-toolkit';

import type { HullKind } from '../../../src/content/scenarioSchema';
import { HULL_DIMENSIONS, type HullBody, type HullDimensions } from '../../../src/lights/hullDimensions';
import type { TimeOfDay } from '../scenery';
import { drawShape, drawStroke } from '../svg';
import type { Projection } from './projection';

export const VESSEL_COLOURS = {
  day: {
    hull: '#27507F',
    bootTop: '#B5483C',
    deck: '#D9E2EE',
    wall: '#FFF',
    shadow: '#BCC9DB',
    window: '#44526A',
    line: '#44526A',
  },
  night: {
    hull: '#0B172A',
    bootTop: '#22385A',
    deck: '#22385A',
    wall: '#182B48',
    shadow: '#101F37',
    window: '#3B547A',
    line: '#61799E',
  },
} as const;

interface DrawingContext {
  formatPoint: Projection['formatPoint'];
  verticalScale: number;
  colours: (typeof VESSEL_COLOURS)[TimeOfDay];
}

interface Box {
  aftX: number;
  foreX: number;
  bottomY: number;
  topY: number;
  halfWidth: number;
}

function drawBody({ sternX, bowX, beam, deckY }: HullBody, { formatPoint, colours }: DrawingContext): string {
  const length = bowX - sternX;
  const halfBeam = beam / 2;
  const shoulderX = bowX - length * 0.34;
  const bow = formatPoint(bowX, deckY * 1.4, 0);
  const getDeckEdge = (z: number): string =>
    `M${formatPoint(sternX, deckY, z * 0.85)} ${formatPoint(sternX + length * 0.1, deckY, z)} ${formatPoint(shoulderX, deckY, z)}` +
    `Q${formatPoint(bowX - length * 0.13, deckY, z)} ${bow}`;
  const waterline =
    formatPoint(bowX - length * 0.06, 0, 0) +
    `Q${formatPoint(bowX - length * 0.16, 0, halfBeam)} ${formatPoint(shoulderX, 0, halfBeam)}` +
    `L${formatPoint(sternX + length * 0.04, 0, halfBeam)}`;
  const side = `${getDeckEdge(halfBeam)}L${waterline}Z`;
  const deck = `${getDeckEdge(-halfBeam)}L${formatPoint(shoulderX, 0, halfBeam)} ${formatPoint(sternX, deckY, halfBeam * 0.85)}Z`;
  return (
    drawShape(deck, colours.deck) + drawShape(side, colours.hull) + drawStroke(`M${waterline}`, colours.bootTop, 2.5)
  );
}

/** The starboard, front and top faces of a box on the centre line. */
function drawBox({ aftX, foreX, bottomY, topY, halfWidth }: Box, { formatPoint, colours }: DrawingContext): string {
  const nearTop = formatPoint(foreX, topY, halfWidth);
  const nearBottom = formatPoint(foreX, bottomY, halfWidth);
  const farTop = formatPoint(foreX, topY, -halfWidth);
  const aftTop = formatPoint(aftX, topY, halfWidth);
  return (
    drawShape(`M${nearTop} ${farTop} ${formatPoint(foreX, bottomY, -halfWidth)} ${nearBottom}Z`, colours.shadow) +
    drawShape(
      `M${nearTop} ${nearBottom} ${formatPoint(aftX, bottomY, halfWidth)} ${aftTop} ${formatPoint(aftX, topY, -halfWidth)} ${farTop}ZM${nearTop} ${aftTop}`,
      colours.wall,
    )
  );
}

function drawDeckhouse({ deckhouse }: HullDimensions, body: HullBody, context: DrawingContext): string {
  const { aftX, foreX, topY } = deckhouse;
  const halfWidth = body.beam * 0.33;
  const windowY = topY - (topY - body.deckY) * 0.3;
  const windowSize = clamp((topY - body.deckY) * context.verticalScale * 0.2, 2, 8);
  const windows = [
    context.formatPoint(aftX + (foreX - aftX) * 0.12, windowY, halfWidth),
    context.formatPoint(foreX, windowY, halfWidth),
    context.formatPoint(foreX, windowY, -halfWidth * 0.85),
  ];
  return (
    drawBox({ ...deckhouse, bottomY: body.deckY, halfWidth }, context) +
    `<path d="M${windows.join(' ')}" fill="none" stroke="${context.colours.window}" stroke-width="${windowSize}" stroke-dasharray="${windowSize * 1.5} 2" stroke-linecap="butt"/>`
  );
}

function drawHatches({ bowX, beam, deckY }: HullBody, context: DrawingContext): string {
  const box = { bottomY: deckY, topY: deckY * 1.3, halfWidth: beam * 0.26 };
  return [-0.36, 0.16]
    .map((start) => drawBox({ ...box, aftX: bowX * start, foreX: bowX * (start + 0.38) }, context))
    .join('');
}

function drawSails({ masts }: HullDimensions, body: HullBody, { formatPoint, colours }: DrawingContext): string {
  const sails = masts.map(({ x, topY }) => {
    const boomY = body.deckY * 2.3;
    const mainsail = `M${formatPoint(x, topY * 0.94, 0)}Q${formatPoint(body.sternX * 0.5, topY * 0.6, 0)} ${formatPoint(body.sternX * 0.75, boomY, 0)}L${formatPoint(x, boomY, 0)}Z`;
    const jib = `M${formatPoint(x + 0.2, topY * 0.86, 0)} ${formatPoint(body.bowX * 0.82, body.deckY * 1.7, 0)} ${formatPoint(x + 0.7, boomY, 0)}Z`;
    return mainsail + jib;
  });
  return drawShape(sails.join(''), colours.wall);
}

/** A ladder with a chain of buckets, rising aft from the foredeck. */
function drawBucketLadder({ bowX, deckY }: HullBody, { formatPoint, colours }: DrawingContext): string {
  const foot = formatPoint(bowX * 0.1, deckY, 0);
  const head = formatPoint(bowX * -0.33, deckY * 3.4, 0);
  return (
    drawShape(`M${foot} ${head} ${formatPoint(bowX * -0.33, deckY, 0)}Z`, colours.shadow) +
    `<path d="M${foot} ${head}" stroke-width="6" stroke-dasharray="5 3" stroke-linecap="butt"/>`
  );
}

function drawDeckEquipment(hull: HullKind, body: HullBody, context: DrawingContext): string {
  if (hull === 'cargoShip' || hull === 'coaster') return drawHatches(body, context);
  if (hull === 'dredger') return drawBucketLadder(body, context);
  if (hull === 'sailingYacht') return drawSails(HULL_DIMENSIONS[hull], body, context);
  return '';
}

function drawTowlines(bodies: HullBody[], { formatPoint, colours }: DrawingContext): string {
  const towlines = windowed(bodies, 2).map(([ahead, astern]) =>
    ahead && astern
      ? `M${formatPoint(ahead.sternX + 1, ahead.deckY, 0)}Q${formatPoint((ahead.sternX + astern.bowX) / 2, 0, 0)} ${formatPoint(astern.bowX, astern.deckY * 1.4, 0)}`
      : '',
  );
  return towlines.length > 0 ? drawStroke(towlines.join(''), colours.line, 1.2) : '';
}

function drawMasts({ masts, deckhouse }: HullDimensions, body: HullBody, context: DrawingContext): string {
  const paths = masts.map(({ x, topY }) => {
    const footY = x >= deckhouse.aftX && x <= deckhouse.foreX ? deckhouse.topY : body.deckY;
    return `M${context.formatPoint(x, footY, 0)} ${context.formatPoint(x, topY, 0)}`;
  });
  return drawStroke(paths.join(''), context.colours.line, 2);
}

/** Hulls, superstructure and masts, without any signal. */
export function drawHull(hull: HullKind, timeOfDay: TimeOfDay, { formatPoint, verticalScale }: Projection): string {
  const dimensions = HULL_DIMENSIONS[hull];
  const context = { formatPoint, verticalScale, colours: VESSEL_COLOURS[timeOfDay] };
  const parts = dimensions.bodies.map((body, index) =>
    index > 0
      ? drawBody(body, context)
      : drawBody(body, context) +
        drawDeckhouse(dimensions, body, context) +
        drawDeckEquipment(hull, body, context) +
        drawMasts(dimensions, body, context),
  );
  return `<g stroke="${context.colours.line}" stroke-width="0.9">${parts.join('')}${drawTowlines(dimensions.bodies, context)}</g>`;
}
