import { drawLockSignal, type LockSignal } from '../families/lights';
import { drawSignalMast, type MastSignalName } from '../families/signalMasts';
import { drawSign, SIGN_HEIGHT, type SignName } from '../families/signs';
import { PALETTE } from '../palette';
import { drawDayAndNightScene, drawSeascape, drawWaterScene } from '../scenery';
import {
  CENTRE_X,
  createSvg,
  drawShading,
  drawShape,
  getRectanglePath,
  translateMarkup,
  type QuestionFigure,
  type QuestionFigures,
} from '../svg';

const FIGURE_HEIGHT = 168;
const WATERLINE_Y = 152;
const SIGN_SPACING = 128;

function drawPost(colour: string, length: number): string {
  const pathData = getRectanglePath(-4, 0, 8, length);
  return drawShape(pathData, colour) + drawShading(pathData);
}

function createSignFigure(names: readonly SignName[], description: string): QuestionFigure {
  const centreY = 15 + SIGN_HEIGHT / 2;
  const signs = names.map((name, index) => {
    const x = CENTRE_X + (index - (names.length - 1) / 2) * SIGN_SPACING;
    return translateMarkup(drawPost(PALETTE.steel, FIGURE_HEIGHT - centreY) + drawSign(name), x, centreY);
  });
  return { svg: createSvg(FIGURE_HEIGHT, drawWaterScene(FIGURE_HEIGHT, WATERLINE_Y, signs.join(''))), description };
}

function createLockFigure(signal: LockSignal, description: string): QuestionFigure {
  const markup = translateMarkup(drawPost(PALETTE.secondary, 98) + drawLockSignal(signal), CENTRE_X, 70);
  return { svg: createSvg(FIGURE_HEIGHT, drawSeascape('night', FIGURE_HEIGHT, 138) + markup), description };
}

function createMastFigure(name: MastSignalName, description: string): QuestionFigure {
  const dayMast = translateMarkup(drawSignalMast(name, 'day'), 0, 156, 1.18);
  const nightMast = translateMarkup(drawSignalMast(name, 'night'), 0, 156, 1.18);
  return { svg: createSvg(FIGURE_HEIGHT, drawDayAndNightScene(FIGURE_HEIGHT, 142, dayMast, nightMast)), description };
}

export function drawSignFigures(): QuestionFigures {
  const slashedSign = 'Rot umrandete Tafel mit rotem Schrägstrich';
  return {
    17: createSignFigure(['noOvertaking'], `${slashedSign} und zwei versetzten Pfeilen, die beide nach oben zeigen.`),
    18: createSignFigure(['noMeeting'], `${slashedSign}, einem Pfeil nach unten und einem Pfeil nach oben.`),
    19: createSignFigure(['noWash'], `${slashedSign} und zwei geschwungenen waagerechten Linien.`),
    20: createSignFigure(
      ['keepDistance'],
      'Rot umrandete Tafel. In einem schwarzen Feld, das spitz nach links zeigt, steht die Zahl 40.',
    ),
    21: createSignFigure(['stop'], 'Rot umrandete weiße Tafel mit einem waagerechten schwarzen Balken.'),
    22: createSignFigure(['noAnchoring'], `${slashedSign} und einem Anker, der auf dem Kopf steht.`),
    23: createSignFigure(
      ['noMooring', 'noBerthing'],
      'Zwei rot umrandete Tafeln mit rotem Schrägstrich: links ein Poller mit Leine, rechts der Buchstabe P.',
    ),
    24: createSignFigure(
      ['soundLongBlast'],
      'Rot umrandete Tafel mit schwarzem Punkt. Darunter ein Zusatzschild mit einem waagerechten Strich.',
    ),
    25: createSignFigure(
      ['waterSkiing', 'personalWatercraft'],
      'Zwei blaue Tafeln mit weißen Figuren: Eine steht auf Brettern und hält eine Leine, die andere sitzt auf einem kleinen Gefährt mit Lenker.',
    ),
    26: createSignFigure(
      ['endOfRestriction'],
      'Blaue Tafel mit einem weißen Streifen von links oben nach rechts unten.',
    ),
    27: createSignFigure(['noEntry'], 'Rote Tafel mit einem waagerechten weißen Streifen in der Mitte.'),
    28: createLockFigure({ colour: 'red', arrangement: 'horizontal' }, 'Zwei rote Lichter nebeneinander.'),
    29: createLockFigure({ colour: 'red', arrangement: 'vertical' }, 'Zwei rote Lichter übereinander.'),
    30: createLockFigure({ colour: 'green', arrangement: 'horizontal' }, 'Zwei grüne Lichter nebeneinander.'),
    176: createSignFigure(['speedLimit'], 'Rot umrandete weiße Tafel mit der Zahl 12.'),
    177: createMastFigure(
      'protectedInstallation',
      'Ein Signalmast. Am Tag: ein roter Zylinder. Bei Nacht von oben nach unten: weißes, rotes und weißes Licht.',
    ),
    187: createMastFigure(
      'closure',
      'Ein Signalmast. Am Tag: ein schwarzer Ball über zwei Kegeln, deren Spitzen zueinander zeigen. Bei Nacht von oben nach unten: rotes, grünes und weißes Licht.',
    ),
    189: createMastFigure(
      'obstruction',
      'Ein Signalmast. Am Tag: zwei schwarze Bälle über einem Kegel, dessen Spitze nach unten zeigt. Bei Nacht: zwei rote Lichter über einem grünen.',
    ),
  };
}
