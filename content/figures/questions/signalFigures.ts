import { drawCodeFlag, drawHalyard, drawPlainFlag } from '../families/flags';
import { drawRhythmBar, type Rhythm } from '../families/rhythms';
import { drawShapeStack } from '../families/shapes';
import { drawBell, drawBlastRow, drawGong, getBlastRowWidth, type BlastElement } from '../families/sounds';
import { PALETTE } from '../palette';
import { drawSeascape, drawSkyShape, drawWaterScene, drawWaves } from '../scenery';
import {
  CENTRE_X,
  createSvg,
  drawText,
  FIGURE_WIDTH,
  getRectanglePath,
  translateMarkup,
  type QuestionFigure,
  type QuestionFigures,
} from '../svg';

const BLAST_ROW_SPACING = 40;

function createBlastFigure(rows: readonly (readonly BlastElement[])[], description: string): QuestionFigure {
  const height = 130;
  const centreY = 57;
  const rowWidth = Math.max(...rows.map(getBlastRowWidth));
  const scale = Math.min(1.5, 296 / rowWidth);
  const cardWidth = rowWidth * scale + 40;
  const cardHeight = rows.length * BLAST_ROW_SPACING + (rows.length > 1 ? 6 : 20);
  const card = `<rect x="${CENTRE_X - cardWidth / 2}" y="${centreY - cardHeight / 2}" width="${cardWidth}" height="${cardHeight}" rx="20" fill="#FFF" stroke="${PALETTE.planWater}"/>`;
  const blasts = rows.map((row, index) =>
    translateMarkup(drawBlastRow(row), CENTRE_X, centreY + (index - (rows.length - 1) / 2) * BLAST_ROW_SPACING, scale),
  );
  return {
    svg: createSvg(height, drawSeascape('day', height, 108) + drawWaves(117, height) + card + blasts.join('')),
    description,
  };
}

function createDayFigure(height: number, markup: string, description: string): QuestionFigure {
  return { svg: createSvg(height, drawWaterScene(height, height - 13, markup)), description };
}

/** The quick rhythm above its very quick alternative. */
function createRhythmFigure(
  quickGroup: Rhythm['group'],
  veryQuickGroup: Rhythm['group'],
  description: string,
): QuestionFigure {
  const height = 164;
  const markup =
    drawSkyShape('night', getRectanglePath(0, 0, FIGURE_WIDTH, height)) +
    translateMarkup(drawRhythmBar({ flashIntervalSeconds: 1, group: quickGroup }), 15, quickGroup ? 18 : 32) +
    drawText('oder', CENTRE_X, 87, { size: 15, fill: PALETTE.nightText }) +
    translateMarkup(drawRhythmBar({ flashIntervalSeconds: 0.5, group: veryQuickGroup }), 15, 103);
  return { svg: createSvg(height, markup), description: `Zeitleiste eines weißen Feuers: ${description}` };
}

function drawSoundFigures(): QuestionFigures {
  const shortLong: BlastElement[] = ['short', 'long'];
  const threeShort: BlastElement[] = ['short', 'short', 'short'];
  const threeLong: BlastElement[] = ['long', 'long', 'long'];
  const longFourShort: BlastElement[] = ['long', 'short', ...threeShort];
  return {
    16: createBlastFigure(
      [Array<BlastElement[]>(5).fill(shortLong).flat()],
      'Tonfolge: fünfmal hintereinander kurz, lang.',
    ),
    122: createDayFigure(
      140,
      translateMarkup(drawBell(), CENTRE_X, 76),
      'Eine läutende Glocke, darüber die Angabe 5 Sekunden.',
    ),
    123: createDayFigure(
      140,
      translateMarkup(drawBell(), 112, 76) + translateMarkup(drawGong(), 248, 76),
      'Eine läutende Glocke und daneben ein Gong, über beiden die Angabe 5 Sekunden.',
    ),
    141: createBlastFigure([['short', 'long', 'short']], 'Tonfolge: kurz, lang, kurz.'),
    162: createBlastFigure(
      [longFourShort, longFourShort],
      'Tonfolge: einmal lang und viermal kurz, danach dasselbe noch einmal.',
    ),
    178: createBlastFigure([['short', ...threeShort]], 'Tonfolge: viermal kurz.'),
    186: createBlastFigure([['short', 'long', 'short', 'short']], 'Tonfolge: kurz, lang, kurz, kurz.'),
    188: createBlastFigure([[...threeLong, 'pause', ...threeLong]], 'Tonfolge: dreimal lang, Pause, dreimal lang.'),
    282: createBlastFigure(
      [[...threeShort, ...threeLong, ...threeShort]],
      'Signalfolge: dreimal kurz, dreimal lang, dreimal kurz.',
    ),
  };
}

function drawFlagFigures(): QuestionFigures {
  const height = 180;
  const drawHoist = (x: number, ...signals: string[]): string =>
    translateMarkup(drawHalyard(156) + signals.join(''), x, 22);
  const drawBall = (y: number): string => translateMarkup(drawShapeStack(['ball']), 0, y, 1.8);
  return {
    185: createDayFigure(
      height,
      drawHoist(136, translateMarkup(drawCodeFlag('L'), 0, 12, 1.8)),
      'Eine Flagge aus vier Feldern: oben gelb und schwarz, unten schwarz und gelb.',
    ),
    284: createDayFigure(
      height,
      drawHoist(166, translateMarkup(drawCodeFlag('N'), 0, 10), translateMarkup(drawCodeFlag('C'), 0, 67)),
      'Zwei Flaggen übereinander: oben blau-weiß kariert, unten waagerecht gestreift in Blau, Weiß, Rot, Weiß, Blau.',
    ),
    285: createDayFigure(
      height,
      drawHoist(100, drawBall(32), translateMarkup(drawPlainFlag(), 0, 62)) +
        drawHoist(240, translateMarkup(drawPlainFlag(), 0, 14), drawBall(94)),
      'Links ein Ball über einer viereckigen Flagge, rechts eine viereckige Flagge über einem Ball.',
    ),
  };
}

function drawRhythmFigures(): QuestionFigures {
  return {
    204: createRhythmFigure(undefined, undefined, 'Funkel ohne Unterbrechung, im normalen oder im schnellen Takt.'),
    205: createRhythmFigure(
      { flashCount: 3, periodSeconds: 10 },
      { flashCount: 3, periodSeconds: 5 },
      'Gruppen aus drei Funkeln, im normalen oder im schnellen Takt.',
    ),
    206: createRhythmFigure(
      { flashCount: 6, periodSeconds: 15, hasLongFlash: true },
      { flashCount: 6, periodSeconds: 10, hasLongFlash: true },
      'Gruppen aus sechs Funkeln und einem Blink, im normalen oder im schnellen Takt.',
    ),
    207: createRhythmFigure(
      { flashCount: 9, periodSeconds: 15 },
      { flashCount: 9, periodSeconds: 10 },
      'Gruppen aus neun Funkeln, im normalen oder im schnellen Takt.',
    ),
  };
}

export function drawSignalFigures(): QuestionFigures {
  return { ...drawSoundFigures(), ...drawFlagFigures(), ...drawRhythmFigures() };
}
