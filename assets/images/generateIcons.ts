// Writes the PNG files in this directory. Run `npm run icons` after a change and commit the result.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { COLORS_BY_SCHEME } from '../../src/ui/tokens';

const CANVAS_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;
/** Android masks an adaptive icon down to a circle of 61 % of the canvas. */
const ADAPTIVE_SCALE = 0.66;
const { brandStart, brandEnd, level1: markerColor } = COLORS_BY_SCHEME.light;

/** A power-driven vessel seen from ahead: masthead light, starboard light, port light. */
const LIGHTS = [
  { x: 512, y: 300, color: '#FFFFFF' },
  { x: 296, y: 630, color: '#35D07F' },
  { x: 728, y: 630, color: '#FF5A52' },
];

const BACKGROUND = `
  <linearGradient id="sky" x2="0.6" y2="1"><stop stop-color="${brandStart}"/><stop offset="1" stop-color="${brandEnd}"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#sky)"/>
  <path d="M0 840C200 770 340 880 560 826S880 760 1024 800V1024H0Z" fill="#FFF" opacity="0.07"/>
  <path d="M0 930C250 870 400 970 630 916S900 860 1024 890V1024H0Z" fill="#FFF" opacity="0.07"/>`;

const GLOWING_LIGHTS = LIGHTS.map(
  ({ x, y, color }, index) => `
  <radialGradient id="glow${index}">
    <stop offset="0.35" stop-color="${color}" stop-opacity="0.55"/>
    <stop offset="0.62" stop-color="${color}" stop-opacity="0.16"/>
    <stop offset="1" stop-color="${color}" stop-opacity="0"/>
  </radialGradient>
  <circle cx="${x}" cy="${y}" r="220" fill="url(#glow${index})"/>
  <circle cx="${x}" cy="${y}" r="96" fill="${color}"/>`,
).join('');

const MONOCHROME_LIGHTS = LIGHTS.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="130" fill="#FFF"/>`).join('');

/** "DEV" as strokes, so the output does not depend on installed fonts. */
const DEVELOPMENT_MARKER = `
  <rect x="332" y="776" width="360" height="150" rx="75" fill="${markerColor}"/>
  <path d="M400 813v76h18a38 38 0 0 0 0-76zM536 813h-46v76h46M490 851h40M566 813l30 76 30-76"
    fill="none" stroke="${brandStart}" stroke-width="18" stroke-linecap="round" stroke-linejoin="round"/>`;

function scaleAroundCenter(markup: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${markup}</g>`;
}

function writeImage(fileName: string, markup: string, size = CANVAS_SIZE): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${markup}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: size }, font: { loadSystemFonts: false } }).render();
  writeFileSync(path.join(__dirname, fileName), image.asPng());
}

writeImage('icon.png', BACKGROUND + GLOWING_LIGHTS);
writeImage('icon-development.png', BACKGROUND + GLOWING_LIGHTS + DEVELOPMENT_MARKER);
writeImage('adaptive-background.png', BACKGROUND);
writeImage('adaptive-foreground.png', scaleAroundCenter(GLOWING_LIGHTS, ADAPTIVE_SCALE));
writeImage(
  'adaptive-foreground-development.png',
  scaleAroundCenter(GLOWING_LIGHTS + DEVELOPMENT_MARKER, ADAPTIVE_SCALE),
);
writeImage('adaptive-monochrome.png', scaleAroundCenter(MONOCHROME_LIGHTS, ADAPTIVE_SCALE));
writeImage('notification-icon.png', scaleAroundCenter(MONOCHROME_LIGHTS, 1.25), NOTIFICATION_ICON_SIZE);
writeImage('splash.png', GLOWING_LIGHTS);
