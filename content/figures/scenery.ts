import { defineVerticalGradient, drawShape, FIGURE_WIDTH, getRectanglePath, translateMarkup } from './svg';

export type TimeOfDay = 'day' | 'night';

const SCENERY_COLOURS = {
  day: { sky: ['#C6E0FA', '#F3F9FF'], sea: ['#B4D4F4', '#6FA8E0'] },
  night: { sky: ['#050D1D', '#173257'], sea: ['#0E2342', '#06111F'] },
} as const;

const CLOUD_PATH = 'M0 0a7 7 0 0 1 3-13a12 12 0 0 1 22-4a9 9 0 0 1 14 5a6 6 0 0 1 2 12Z';
const WAVE_LENGTH = 60;

export function drawSkyShape(timeOfDay: TimeOfDay, pathData: string): string {
  const [top, bottom] = SCENERY_COLOURS[timeOfDay].sky;
  return defineVerticalGradient(`${timeOfDay}Sky`, top, bottom) + drawShape(pathData, `url(#${timeOfDay}Sky)`);
}

export function drawSeaShape(timeOfDay: TimeOfDay, pathData: string): string {
  const [top, bottom] = SCENERY_COLOURS[timeOfDay].sea;
  return defineVerticalGradient(`${timeOfDay}Sea`, top, bottom) + drawShape(pathData, `url(#${timeOfDay}Sea)`);
}

/** Sky down to `horizonY` and open sea below it. */
export function drawSeascape(timeOfDay: TimeOfDay, height: number, horizonY: number, width = FIGURE_WIDTH): string {
  return (
    drawSkyShape(timeOfDay, getRectanglePath(0, 0, width, horizonY + 1)) +
    drawSeaShape(timeOfDay, getRectanglePath(0, horizonY, width, height - horizonY))
  );
}

function drawClouds(): string {
  const cloud = drawShape(CLOUD_PATH, '#FFF');
  return `<g opacity="0.6">${translateMarkup(cloud, 16, 46)}${translateMarkup(cloud, 312, 68, 0.7)}</g>`;
}

/** Opaque foreground water. It is drawn last and hides everything below `waterlineY`. */
export function drawWaves(waterlineY: number, bottomY: number): string {
  const halfWave = WAVE_LENGTH / 2;
  const crests = `q${halfWave / 2}-4 ${halfWave} 0${`t${halfWave} 0`.repeat(FIGURE_WIDTH / halfWave - 1)}`;
  return (
    defineVerticalGradient('waves', '#6FA8E0', '#4C8DD2') +
    drawShape(`M0 ${waterlineY}${crests}V${bottomY}H0Z`, 'url(#waves)')
  );
}

/** Day scene in which `markup` stands in the water at `waterlineY`. */
export function drawWaterScene(height: number, waterlineY: number, markup: string): string {
  return drawSeascape('day', height, waterlineY - 12) + drawClouds() + markup + drawWaves(waterlineY, height);
}

/** A day scene on the left and a night scene on the right. Each markup has x = 0 at the centre of its half. */
export function drawDayAndNightScene(height: number, horizonY: number, dayMarkup: string, nightMarkup: string): string {
  const halfWidth = FIGURE_WIDTH / 2;
  const drawHalf = (timeOfDay: TimeOfDay, markup: string): string =>
    drawSeascape(timeOfDay, height, horizonY, halfWidth) + translateMarkup(markup, halfWidth / 2, 0);
  return drawHalf('day', dayMarkup) + translateMarkup(drawHalf('night', nightMarkup), halfWidth, 0);
}
