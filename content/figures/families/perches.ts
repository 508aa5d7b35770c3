import { PALETTE } from '../palette';
import { drawOutlinedShape, drawShading, drawShape, drawStroke, translateMarkup } from '../svg';

const TWIG_COLOUR = '#2B2119';
const POLE_COLOUR = '#C9A878';

type BroomDirection = 'up' | 'down';

/** A bundle of twigs tied at the origin. `direction` is where the twigs fan out. */
export function drawBroom(direction: BroomDirection): string {
  const twigs = [-15, -11, -7.5, -4, 0, 4, 7.5, 11, 15].map(
    (tipX) => `M${tipX / 4} -7Q${tipX / 5} 6 ${tipX} ${28 - Math.abs(tipX) / 3}`,
  );
  const broom = drawStroke(twigs.join(''), TWIG_COLOUR, 2.2) + drawStroke('M-4 0H4', POLE_COLOUR, 2);
  return direction === 'down' ? broom : `<g transform="rotate(180)">${broom}</g>`;
}

/** The origin is at the waterline, as for all marks in this module. */
export function drawBroomPole(direction: BroomDirection): string {
  return (
    drawOutlinedShape('M-3 4V-84H3V4Z', POLE_COLOUR) +
    translateMarkup(drawBroom(direction), 0, direction === 'down' ? -102 : -84)
  );
}

/** A young tree with its branches left on (German: Pricke). */
export function drawWithy(): string {
  const branches =
    'M0-40Q13-48 20-70M14-56 25-60M0-52Q-14-58-21-78M-14-65-25-67M0-66Q10-74 13-94M10-82 19-88M0-76Q-9-84-11-100M-8-88-17-92M0-90 5-104';
  return drawShape('M-3 4-1-108H1L3 4Z', TWIG_COLOUR) + drawStroke(branches, TWIG_COLOUR, 1.8);
}

export function drawCrossPole(): string {
  const crossPathData = 'M0-87 30-117 37-110 7-80 37-50 30-43 0-73-30-43-37-50-7-80-37-110-30-117Z';
  return (
    drawOutlinedShape('M-4 4V-80H4V4Z', PALETTE.white) +
    drawOutlinedShape(crossPathData, PALETTE.yellow) +
    drawShading(crossPathData)
  );
}
