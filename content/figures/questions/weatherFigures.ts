import { range } from 'es-toolkit';

import { PALETTE } from '../palette';
import {
  createSvg,
  drawShape,
  drawStroke,
  drawText,
  FIGURE_WIDTH,
  getCirclePath,
  getRectanglePath,
  type QuestionFigures,
} from '../svg';

const CHART_HEIGHT = 200;

function drawChart(height: number, markup: string): string {
  const meridians = range(-2, 3).map((index) => `M${180 + index * 56} 0L${180 + index * 80} ${height}`);
  const parallels = range(20, height, 52).map((y) => `M0 ${y}q180 36 360 0`);
  return createSvg(
    height,
    drawShape(getRectanglePath(0, 0, FIGURE_WIDTH, height), PALETTE.day) +
      drawStroke([...meridians, ...parallels].join(''), '#C2D9F3', 1) +
      markup,
  );
}

function drawIsobar(pathData: string, tint: string): string {
  return `<path d="${pathData}" fill="${tint}" fill-opacity="0.06" stroke="${PALETTE.secondary}" stroke-width="1.2"/>`;
}

function drawPressureLabel(hectopascals: number, x: number, y: number): string {
  return (
    `<rect x="${x - 18}" y="${y - 7.5}" width="36" height="15" rx="7.5" fill="#FFF"/>` +
    drawText(String(hectopascals), x, y + 4.3, { size: 12 })
  );
}

function drawHighPressureChart(): string {
  return [
    drawIsobar('M28 92C30 30 80 12 140 20S250 44 300 56S346 150 290 170S180 190 120 176S26 140 28 92Z', PALETTE.red),
    drawIsobar('M96 82C100 54 160 62 200 74S272 112 262 130S190 138 156 128S92 104 96 82Z', PALETTE.red),
    drawText('H', 180, 111, { size: 30 }),
    drawPressureLabel(1030, 104, 72),
    drawPressureLabel(1030, 252, 135),
    drawPressureLabel(1025, 56, 38),
    drawPressureLabel(1025, 322, 74),
    drawPressureLabel(1025, 196, 184),
  ].join('');
}

type Point = readonly [x: number, y: number];

/** A front along a quadratic curve. Its symbols point to the left of the curve, where the front is heading. */
function drawFront(
  [start, control, end]: readonly [Point, Point, Point],
  symbolPathData: string,
  colour: string,
): string {
  const symbols = [0.2, 0.42, 0.64, 0.86].map((t) => {
    const getCoordinate = (axis: 0 | 1): number =>
      (1 - t) ** 2 * start[axis] + 2 * t * (1 - t) * control[axis] + t ** 2 * end[axis];
    const getSlope = (axis: 0 | 1): number => (1 - t) * (control[axis] - start[axis]) + t * (end[axis] - control[axis]);
    const degrees = (Math.atan2(getSlope(1), getSlope(0)) * 180) / Math.PI;
    return `<path transform="translate(${getCoordinate(0)} ${getCoordinate(1)}) rotate(${degrees})" d="${symbolPathData}" fill="${colour}"/>`;
  });
  return drawStroke(`M${start.join(' ')}Q${control.join(' ')} ${end.join(' ')}`, colour, 2.5) + symbols.join('');
}

function drawLowPressureChart(): string {
  const rings = [985, 990, 995, 1000, 1005].map((hectopascals, index) => {
    const radiusX = 30 + index * 29;
    const radiusY = 20 + index * 18;
    const centreY = 78 + index * 4.5;
    const pathData = `M${190 - radiusX} ${centreY}a${radiusX} ${radiusY} 0 0 0 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 0 0 ${-2 * radiusX} 0Z`;
    return {
      isobar: drawIsobar(pathData, PALETTE.blue),
      label: drawPressureLabel(hectopascals, 190 - radiusX * 0.9, centreY + radiusY * 0.44),
    };
  });
  const arrowPathData = 'M0-3Q22-8 36-3V-9L50 3 32 8 34 3Q20-2 1 3Z';
  return [
    ...rings.map(({ isobar }) => isobar),
    drawFront(
      [
        [206, 80],
        [270, 84],
        [346, 134],
      ],
      'M-7 0a7 7 0 0 1 14 0Z',
      PALETTE.red,
    ),
    drawFront(
      [
        [206, 80],
        [252, 170],
        [70, 186],
      ],
      'M-7 0 0-10 7 0Z',
      PALETTE.blue,
    ),
    ...rings.map(({ label }) => label),
    drawText('T', 190, 87, { size: 26 }),
    `<path transform="translate(86 18) rotate(135) scale(1 -1)" d="${arrowPathData}" fill="${PALETTE.ink}"/>`,
    `<path transform="translate(126 28) rotate(140) scale(1 -1)" d="${arrowPathData}" fill="${PALETTE.ink}"/>`,
    `<path transform="translate(250 170) rotate(-22) scale(1 -1)" d="${arrowPathData}" fill="#FFF" stroke="${PALETTE.ink}" stroke-width="1.2"/>`,
  ].join('');
}

export function drawWeatherFigures(): QuestionFigures {
  return {
    260: {
      svg: drawChart(
        150,
        drawStroke('M166 20 140 46 196 102M153 59 164 48', PALETTE.ink, 4.5) +
          `<path d="${getCirclePath(208, 114, 17)}" fill="#FFF" stroke="${PALETTE.ink}" stroke-width="4"/>`,
      ),
      description:
        'Ein leerer Kreis, von dem ein Strich nach links oben führt. An dessen Ende sitzen ein langer und ein kurzer Querstrich.',
    },
    265: {
      svg: drawChart(CHART_HEIGHT, drawHighPressureChart()),
      description:
        'Wetterkarte mit dem Buchstaben H in zwei geschlossenen Linien. An der inneren steht 1030, an der äußeren 1025.',
    },
    266: {
      svg: drawChart(CHART_HEIGHT, drawLowPressureChart()),
      description:
        'Wetterkarte mit dem Buchstaben T in Ringen von innen 985 bis außen 1005. Vom Kern gehen eine Linie mit Halbkreisen und eine mit Dreiecken aus. Zwei dunkle Pfeile und ein heller weisen gegen den Uhrzeigersinn.',
    },
  };
}
