import { sumBy } from 'es-toolkit';

import { PALETTE } from '../palette';
import { drawOutlinedShape, drawShading, drawShape, drawStroke, drawText, getCirclePath } from '../svg';

const BRASS_COLOUR = '#F2A93B';
const ELEMENT_WIDTHS = { short: 14, long: 36, pause: 14 } as const;
const ELEMENT_GAP = 9;
const ELEMENT_HEIGHT = 14;

export type BlastElement = keyof typeof ELEMENT_WIDTHS;

export function getBlastRowWidth(elements: readonly BlastElement[]): number {
  return sumBy(elements, (element) => ELEMENT_WIDTHS[element] + ELEMENT_GAP) - ELEMENT_GAP;
}

/** Dots for short and bars for long blasts, centred on the origin. */
export function drawBlastRow(elements: readonly BlastElement[]): string {
  const startX = -getBlastRowWidth(elements) / 2;
  return elements
    .map((element, index) => {
      if (element === 'pause') return '';
      const x = startX + getBlastRowWidth(elements.slice(0, index)) + ELEMENT_GAP;
      const height = element === 'short' ? ELEMENT_HEIGHT : 9;
      const cornerRadius = element === 'short' ? height / 2 : 2;
      return `<rect x="${x}" y="${-height / 2}" width="${ELEMENT_WIDTHS[element]}" height="${height}" rx="${cornerRadius}" fill="${PALETTE.ink}"/>`;
    })
    .join('');
}

function drawRingingMarks(): string {
  return (
    drawStroke('M-41-14q-7 16 0 32M-50-20q-10 22 0 44M41-14q7 16 0 32M50-20q10 22 0 44', PALETTE.blue, 2.5) +
    drawText('5 s', 0, -44, { size: 20 })
  );
}

/** A bell rung for five seconds, centred on the origin. */
export function drawBell(): string {
  const bodyPathData = 'M-29 24Q-19 14-18-6C-17-30 17-30 18-6Q19 14 29 24Z';
  return `${drawRingingMarks()}<g transform="rotate(14)">
    ${drawStroke(getCirclePath(0, -28, 4), PALETTE.ink, 2.5)}${drawShape(getCirclePath(6, 27, 6), PALETTE.ink)}
    ${drawOutlinedShape(bodyPathData, BRASS_COLOUR)}${drawShading(bodyPathData)}</g>`;
}

/** A gong sounded for five seconds, centred on the origin. */
export function drawGong(): string {
  const discPathData = getCirclePath(0, 0, 30);
  return (
    drawRingingMarks() +
    drawOutlinedShape(discPathData, BRASS_COLOUR) +
    drawShading(discPathData) +
    drawStroke(getCirclePath(0, 0, 22) + getCirclePath(0, 0, 9), '#A86A0C', 1.2) +
    drawStroke('M10 10 36 38', PALETTE.ink, 3) +
    drawShape(getCirclePath(10, 10, 7), PALETTE.ink)
  );
}
