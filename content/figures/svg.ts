import { createHash } from 'node:crypto';

import { uniq } from 'es-toolkit';

import { PALETTE } from './palette';

export const FIGURE_WIDTH = 360;
export const CENTRE_X = FIGURE_WIDTH / 2;

export interface QuestionFigure {
  svg: string;
  /** German screen-reader text. It names what is visible, never what it means. */
  description: string;
}

export type QuestionFigures = Record<number, QuestionFigure>;

interface TextStyle {
  size?: number;
  fill?: string;
  anchor?: 'start' | 'middle' | 'end';
  weight?: 'Regular' | 'SemiBold';
}

const GRADIENT_PATTERN = /<(linear|radial)Gradient .*?<\/\1Gradient>/g;

/**
 * Wraps `markup` in an SVG document. Drawing functions emit gradients next to the shapes that use them;
 * this moves one copy of each into `defs`. Ids get a content hash, so documents on one page cannot collide.
 */
export function createSvg(height: number, markup: string): string {
  const compactMarkup = markup
    .replace(/\s*\n\s*/g, ' ')
    .replace(/> </g, '><')
    .replace(/\d+\.\d{3,}(e-\d+)?/g, (number) => String(Number(Number(number).toFixed(2))));
  const idSuffix = createHash('sha256').update(compactMarkup).digest('hex').slice(0, 4);
  const scopedMarkup = compactMarkup.replace(/( id="|url\(#|href="#)([\w-]+)/g, `$1$2-${idSuffix}`);
  const gradients = uniq(scopedMarkup.match(GRADIENT_PATTERN) ?? []).join('');
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${FIGURE_WIDTH} ${height}"><defs>${gradients}</defs>` +
    `<g stroke-linecap="round" stroke-linejoin="round">${scopedMarkup.replace(GRADIENT_PATTERN, '')}</g></svg>`
  );
}

export function translateMarkup(markup: string, x: number, y: number, scale = 1): string {
  return `<g transform="translate(${x} ${y})${scale === 1 ? '' : ` scale(${scale})`}">${markup}</g>`;
}

/** `y` is the baseline. */
export function drawText(text: string, x: number, y: number, style: TextStyle = {}): string {
  const { size = 13, fill = PALETTE.ink, anchor = 'middle', weight = 'SemiBold' } = style;
  return `<text x="${x}" y="${y}" font-family="Inter-${weight}" font-size="${size}" text-anchor="${anchor}" fill="${fill}">${text}</text>`;
}

export function drawStroke(pathData: string, colour: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
}

export function drawShape(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawOutlinedShape(pathData: string, fill: string, outline: string = PALETTE.ink): string {
  return `<path d="${pathData}" fill="${fill}" stroke="${outline}"/>`;
}

export function getCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 0 0 ${2 * radius} 0a${radius} ${radius} 0 0 0 ${-2 * radius} 0Z`;
}

export function getRectanglePath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

export function defineVerticalGradient(id: string, topColour: string, bottomColour: string): string {
  return `<linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1"><stop offset="0" stop-color="${topColour}"/><stop offset="1" stop-color="${bottomColour}"/></linearGradient>`;
}

/** Overlay that lights `pathData` from the left, so that a flat shape appears round. */
export function drawShading(pathData: string): string {
  return `<linearGradient id="shade"><stop offset="0" stop-color="#FFF" stop-opacity="0.02"/><stop offset="0.28" stop-color="#FFF" stop-opacity="0.22"/><stop offset="0.55" stop-color="#888" stop-opacity="0"/><stop offset="1" stop-color="#000" stop-opacity="0.2"/></linearGradient>${drawShape(pathData, 'url(#shade)')}`;
}
