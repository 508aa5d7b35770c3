import { PALETTE } from '../palette';
import { drawOutlinedShape, drawShape, drawStroke, drawText, getCirclePath, getRectanglePath } from '../svg';

const { black, white, red, blue } = PALETTE;
const BORDER_WIDTH = 12;

export const SIGN_HEIGHT = 100;

interface Sign {
  style: 'prohibition' | 'mandatory' | 'information';
  width: number;
  /** Markup centred on the origin. */
  symbol: string;
}

function drawArrow(x: number, tailY: number, tipY: number): string {
  const headY = tipY + Math.sign(tailY - tipY) * 17;
  return drawStroke(`M${x} ${tailY}V${headY}`, black, 6) + drawShape(`M${x} ${tipY}L${x + 10} ${headY}h-20Z`, black);
}

const SIGNS = {
  noOvertaking: { style: 'prohibition', width: 74, symbol: drawArrow(-12, 31, 0) + drawArrow(12, -3, -34) },
  noMeeting: { style: 'prohibition', width: 74, symbol: drawArrow(-11, -29, 33) + drawArrow(11, 29, -33) },
  noWash: {
    style: 'prohibition',
    width: 100,
    symbol: drawStroke('M-29-6C-14-6-13-15 0-15S14-6 29-6M-29 15C-14 15-13 6 0 6S14 15 29 15', black, 9),
  },
  noAnchoring: {
    style: 'prohibition',
    width: 74,
    symbol:
      drawShape('M-21-10Q-16-29 0-31Q16-29 21-10Q12-21 0-21T-21-10Z', black) +
      drawStroke('M0-24V19M-9 16H9', black, 6) +
      drawStroke(getCirclePath(0, 26, 4.5), black, 3.5),
  },
  noMooring: {
    style: 'prohibition',
    width: 100,
    symbol:
      drawShape('M-13-4-15-14Q-22-16-20-22Q-2-32 16-22Q18-16 11-14L9-1ZM-13 7 10 10 14 28H30V38H-34V28H-18Z', black) +
      drawStroke('M-16 1 35 8', black, 5.5),
  },
  noBerthing: { style: 'prohibition', width: 100, symbol: drawStroke('M-14 26V-24H4a15 15 0 0 1 0 30H-14', black, 11) },
  keepDistance: {
    style: 'mandatory',
    width: 144,
    symbol: drawShape('M-38 0-4-38H60V38H-4Z', black) + drawText('40', 23, 16, { size: 44, fill: white }),
  },
  stop: { style: 'mandatory', width: 100, symbol: drawStroke('M-20 0H20', black, 15) },
  soundLongBlast: {
    style: 'mandatory',
    width: 100,
    symbol:
      drawShape(getCirclePath(0, 0, 20), black) +
      drawOutlinedShape(getRectanglePath(-49.5, 51, 99, 28), white) +
      drawShape(getRectanglePath(-35, 61, 70, 8), black),
  },
  speedLimit: { style: 'mandatory', width: 100, symbol: drawText('12', 0, 19, { size: 54, fill: black }) },
  noEntry: {
    style: 'mandatory',
    width: 144,
    symbol: drawShape('M-70-48H70V48H-70Z', red) + drawShape('M-70-16H70V16H-70Z', white),
  },
  waterSkiing: {
    style: 'information',
    width: 100,
    symbol:
      drawShape(getCirclePath(27, -31, 7), white) +
      drawStroke('M24-15 16 7 2 14-8 30', white, 10) +
      drawStroke('M23-17-3-11', white, 6.5) +
      drawStroke('M-38-13-3-11M-37 26Q-34 33-26 34L14 38', white, 2.5),
  },
  personalWatercraft: {
    style: 'information',
    width: 100,
    symbol:
      drawShape(
        `${getCirclePath(-18, -33, 6)}M-37 10-8 1 4-12 40-12Q36-7 30-5L-38 16ZM-37 19 35-4Q26 14-30 26Z`,
        white,
      ) +
      drawStroke('M-20-21-25-6-12-4-14 3', white, 7) +
      drawStroke('M-19-21-8-16 0-21 9-12M-37 36q9-7 18-3t18-3 18-2 20-4', white, 3.5),
  },
  endOfRestriction: { style: 'information', width: 74, symbol: drawShape('M-34-47H-26L34 37V47H26L-34-37Z', white) },
} satisfies Record<string, Sign>;

export type SignName = keyof typeof SIGNS;

/** A waterway sign, centred on the origin. */
export function drawSign(name: SignName): string {
  const { style, width, symbol }: Sign = SIGNS[name];
  const drawPlate = (inset: number, fill: string): string =>
    `<rect x="${inset - width / 2}" y="${inset - SIGN_HEIGHT / 2}" width="${width - 2 * inset}" height="${SIGN_HEIGHT - 2 * inset}" rx="3" fill="${fill}"/>`;
  if (style === 'information') return drawPlate(0, white) + drawPlate(3, blue) + symbol;
  const slashX = width / 2 - BORDER_WIDTH;
  const slashY = SIGN_HEIGHT / 2 - BORDER_WIDTH;
  const slash = style === 'prohibition' ? drawStroke(`M${-slashX} ${-slashY}L${slashX} ${slashY}`, red, 11) : '';
  return drawPlate(0, red) + drawPlate(BORDER_WIDTH, white) + slash + symbol;
}
