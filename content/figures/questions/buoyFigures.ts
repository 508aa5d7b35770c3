import { BARREL_HEIGHT, drawBarrel, drawBuoy, drawTopmark, type BuoyBodyName, type Marking } from '../families/buoys';
import { MARKINGS, SAFE_WATER_BUOY } from '../families/markings';
import { drawBroom, drawBroomPole, drawCrossPole, drawWithy } from '../families/perches';
import { PALETTE } from '../palette';
import { drawWaterScene } from '../scenery';
import {
  CENTRE_X,
  createSvg,
  drawStroke,
  drawText,
  translateMarkup,
  type QuestionFigure,
  type QuestionFigures,
} from '../svg';

const FIGURE_HEIGHT = 176;
const WATERLINE_Y = 156;

/** `marks` maps an x coordinate to the markup of the mark that stands there. */
function createFigure(marks: Record<number, string>, description: string, scale = 1): QuestionFigure {
  const markup = Object.entries(marks).map(([x, mark]) => translateMarkup(mark, Number(x), WATERLINE_Y, scale));
  return { svg: createSvg(FIGURE_HEIGHT, drawWaterScene(FIGURE_HEIGHT, WATERLINE_Y, markup.join(''))), description };
}

function drawWithOptionalTopmark(body: BuoyBodyName, marking: Marking): string {
  return drawBuoy({ body, ...marking, isTopmarkOptional: true });
}

function createDangerMarkFigure(marking: Marking, appearance: string): QuestionFigure {
  return createFigure(
    {
      72: drawBuoy({ body: 'lightBuoy', ...marking }),
      156: drawBuoy({ body: 'beaconBuoy', ...marking }),
      232: drawBuoy({ body: 'sparBuoy', ...marking }),
      296: drawBuoy({ body: 'pole', ...marking }),
    },
    `Drei Tonnen und eine Stange, ${appearance}.`,
  );
}

function createJunctionFigure(
  marking: Marking,
  lettering: readonly [string, string],
  appearance: string,
): QuestionFigure {
  const height = 200;
  const waterlineY = 184;
  // Chosen for a contrast of at least 4.5 on the float.
  const fill = marking.bands[0] === 'green' ? PALETTE.black : PALETTE.white;
  const markup =
    translateMarkup(drawBuoy({ body: 'lightBuoy', ...marking }), CENTRE_X, waterlineY, 1.52) +
    drawText(lettering[0], CENTRE_X, waterlineY - 21, { fill }) +
    drawStroke(`M${CENTRE_X - 20} ${waterlineY - 18}h40`, fill, 1) +
    drawText(lettering[1], CENTRE_X, waterlineY - 5, { fill });
  return {
    svg: createSvg(height, drawWaterScene(height, waterlineY, markup)),
    description: `${appearance}. Aufschrift: ${lettering[0]}, darunter ${lettering[1]}.`,
  };
}

function drawLateralFigures(): QuestionFigures {
  const { starboard, port } = MARKINGS;
  return {
    190: createFigure(
      { 180: drawBuoy({ ...SAFE_WATER_BUOY, isTopmarkOptional: true }) },
      'Eine senkrecht rot-weiß gestreifte Tonne. Darüber in Klammern ein roter Ball.',
      1.24,
    ),
    191: createFigure(
      { 180: drawBroomPole('down') },
      'Eine Stange mit einem Besen, dessen Reisig nach unten zeigt.',
      1.25,
    ),
    192: createFigure(
      { 136: drawBroomPole('up'), 224: drawWithy() },
      'Eine Stange mit einem Besen, dessen Reisig nach oben zeigt, daneben ein kahles Bäumchen.',
      1.25,
    ),
    193: createFigure(
      {
        72: drawBuoy({ body: 'conicalBuoy', bands: starboard.bands }),
        164: drawWithOptionalTopmark('lightBuoy', starboard),
        252: drawBuoy({ body: 'pole', ...starboard }),
        298: translateMarkup(drawBroom('down'), 0, -110, 0.8),
      },
      'Eine spitze Tonne, eine Leuchttonne und eine Stange, alle grün. Toppzeichen: ein grüner Kegel mit der Spitze nach oben oder ein Besen mit dem Reisig nach unten.',
      1.15,
    ),
    194: createFigure(
      {
        34: drawBuoy({ body: 'canBuoy', bands: port.bands }),
        92: drawWithOptionalTopmark('lightBuoy', port),
        149: drawWithOptionalTopmark('taperedSparBuoy', port),
        198: drawWithOptionalTopmark('sparBuoy', port),
        243: drawBuoy({ body: 'pole', ...port }),
        275: translateMarkup(drawBroom('up'), 0, -96, 0.8),
        320: drawWithy(),
      },
      'Vier Tonnen und eine Stange, alle rot, daneben ein kahles Bäumchen. Toppzeichen: ein roter Zylinder oder ein Besen mit dem Reisig nach oben.',
    ),
    195: createJunctionFigure(
      MARKINGS.starboardJunction,
      ['119', 'HN 2'],
      'Eine grüne Tonne mit waagerechtem rotem Band und einem grünen Kegel, Spitze nach oben',
    ),
    196: createJunctionFigure(
      MARKINGS.portJunction,
      ['84', 'GN 15'],
      'Eine rote Tonne mit waagerechtem grünem Band und einem roten Zylinder',
    ),
  };
}

function drawSpecialMarkFigures(): QuestionFigures {
  const { special, prohibitedArea } = MARKINGS;
  const barrelTopmark = drawTopmark(special.topmark, BARREL_HEIGHT, true);
  const drawLettering = (text: string, x: number, y: number): string => drawText(text, x, y, { size: 12 });
  return {
    179: createFigure({ 180: drawCrossPole() }, 'Eine Stange mit einem großen liegenden gelben Kreuz.', 1.18),
    180: createFigure(
      { 180: drawBarrel('white', 'yellow') },
      'Eine weiße Fasstonne mit aufgemaltem gelbem Kreuz.',
      1.7,
    ),
    182: createFigure(
      { 116: drawBarrel('yellow') + barrelTopmark, 252: drawWithOptionalTopmark('lightBuoy', special) },
      'Eine Fasstonne und eine Leuchttonne, beide ganz gelb. Darüber in Klammern je ein liegendes gelbes Kreuz.',
      1.2,
    ),
    184: createFigure(
      {
        66: drawBarrel('yellow', 'red', drawLettering('Sperr', -14, 9) + drawLettering('-G.', 30, 9)) + barrelTopmark,
        182:
          drawBuoy({
            body: 'wideLightBuoy',
            ...special,
            isTopmarkOptional: true,
            stripes: { colour: 'red', centresX: [0] },
          }) +
          drawLettering('Sperr-', -26, -7) +
          drawLettering('gebiet', 26, -7),
        271: drawBuoy({ body: 'sparBuoy', ...prohibitedArea }),
        326: drawBuoy({ body: 'pole', ...prohibitedArea }),
      },
      'Zwei beschriftete gelbe Tonnen, eine mit rotem Kreuz, eine mit senkrechtem rotem Streifen, dazu eine Spierentonne und eine Stange in Gelb mit rotem Band. Toppzeichen: ein liegendes gelbes Kreuz.',
    ),
  };
}

export function drawBuoyFigures(): QuestionFigures {
  return {
    ...drawSpecialMarkFigures(),
    ...drawLateralFigures(),
    200: createDangerMarkFigure(
      MARKINGS.north,
      'oben schwarz, unten gelb. Zwei schwarze Kegel, beide Spitzen nach oben',
    ),
    201: createDangerMarkFigure(
      MARKINGS.east,
      'schwarz mit gelbem Band. Zwei schwarze Kegel, die Spitzen voneinander weg',
    ),
    202: createDangerMarkFigure(
      MARKINGS.south,
      'oben gelb, unten schwarz. Zwei schwarze Kegel, beide Spitzen nach unten',
    ),
    203: createDangerMarkFigure(MARKINGS.west, 'gelb mit schwarzem Band. Zwei schwarze Kegel, die Spitzen zueinander'),
    208: createDangerMarkFigure(MARKINGS.isolatedDanger, 'schwarz mit rotem Band. Zwei schwarze Bälle übereinander'),
  };
}
