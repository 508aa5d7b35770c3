import { range } from 'es-toolkit';

import { PALETTE } from '../palette';
import { drawShape, drawStroke, drawText } from '../svg';

export interface Rhythm {
  flashIntervalSeconds: number;
  /** Absent for a light that flashes continuously. */
  group?: { flashCount: number; periodSeconds: number; hasLongFlash?: boolean };
}

const BAR_WIDTH = 330;
const BAR_HEIGHT = 26;
const BAR_SECONDS = 30;
const LONG_FLASH_SECONDS = 2;
const UNITS_PER_SECOND = BAR_WIDTH / BAR_SECONDS;

function getFlashPath({ flashIntervalSeconds, group }: Rhythm): string {
  const { flashCount, periodSeconds, hasLongFlash } = group ?? {
    flashCount: BAR_SECONDS / flashIntervalSeconds,
    periodSeconds: BAR_SECONDS,
  };
  const halfWidth = (flashIntervalSeconds * UNITS_PER_SECOND) / 2;
  const flashes = `l${halfWidth} ${-BAR_HEIGHT} ${halfWidth} ${BAR_HEIGHT}`.repeat(flashCount);
  const longFlash = hasLongFlash ? `h2v${-BAR_HEIGHT}h${LONG_FLASH_SECONDS * UNITS_PER_SECOND}v${BAR_HEIGHT}` : '';
  return range(0, BAR_SECONDS, periodSeconds)
    .map((startSeconds) => `M${startSeconds * UNITS_PER_SECOND} ${BAR_HEIGHT}${flashes}${longFlash}Z`)
    .join('');
}

function drawPeriodDimension(periodSeconds: number): string {
  const width = periodSeconds * UNITS_PER_SECOND;
  const y = BAR_HEIGHT + 14;
  const colour = PALETTE.nightSecondary;
  return (
    drawStroke(`M0 ${y - 5}v10m0-5H${width}m0-5v10`, colour, 1.2) +
    drawText('Wiederkehr', width + 8, y + 4.5, { fill: colour, anchor: 'start', weight: 'Regular' })
  );
}

/** Thirty seconds of a white light to scale, for a night background. The origin is the top left corner. */
export function drawRhythmBar(rhythm: Rhythm): string {
  return (
    `<rect x="-3" y="-3" width="${BAR_WIDTH + 6}" height="${BAR_HEIGHT + 6}" rx="4" fill="#02060D" stroke="${PALETTE.secondary}"/>` +
    drawShape(getFlashPath(rhythm), PALETTE.white) +
    (rhythm.group ? drawPeriodDimension(rhythm.group.periodSeconds) : '')
  );
}
