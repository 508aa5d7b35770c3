import { drawBuoy, type Buoy } from '../families/buoys';
import { MARKINGS, SAFE_WATER_BUOY } from '../families/markings';
import { drawBroomPole, drawWithy } from '../families/perches';
import { PALETTE } from '../palette';
import { createSvg, drawShape, drawStroke, drawText, FIGURE_WIDTH, getRectanglePath, translateMarkup } from '../svg';

const WATER_COLOUR = '#C5DDF6';
const BOAT_PATH = 'M0-22C8-12 9 4 7 20H-7C-9 4-8-12 0-22Z';

function createChart(height: number, parts: readonly string[]): string {
  return createSvg(height, drawShape(getRectanglePath(0, 0, FIGURE_WIDTH, height), WATER_COLOUR) + parts.join(''));
}

/** An upright mark on a plan view, with a ripple at its waterline. */
function drawMarkAt(markup: string, x: number, y: number, scale: number): string {
  return translateMarkup(
    `<ellipse cy="3" rx="38" ry="8" fill="${PALETTE.water}" opacity="0.6"/>${markup}`,
    x,
    y,
    scale,
  );
}

function drawBuoyAt(buoy: Buoy, x: number, y: number, scale = 0.6): string {
  return drawMarkAt(drawBuoy(buoy), x, y, scale);
}

function drawLabel(
  [title = '', ...details]: readonly string[],
  x: number,
  y: number,
  anchor?: 'start' | 'end',
): string {
  const lines = details.map((line, index) => drawText(line, x, y + 16 * (index + 1), { weight: 'Regular', anchor }));
  return drawText(title, x, y, { size: 14, anchor }) + lines.join('');
}

/** A dashed track that ends heading north at `endX`, `endY`. */
function drawTrack(pathData: string, endX: number, endY: number): string {
  return (
    `<path d="${pathData}" fill="none" stroke="${PALETTE.blue}" stroke-width="2" stroke-dasharray="5 6"/>` +
    drawShape(`M${endX} ${endY - 10}l6 12h-12Z`, PALETTE.blue)
  );
}

function drawBoat(x: number, y: number): string {
  return translateMarkup(`<path d="${BOAT_PATH}" fill="#FFF" stroke="${PALETTE.ink}" stroke-width="1.5"/>`, x, y);
}

function drawRock(x: number, y: number): string {
  return translateMarkup(
    `<ellipse rx="46" ry="30" fill="${PALETTE.land}"/>` +
      drawShape('M-22 2-15-12-7-8 1-20 12-9 17-11 23 2Z', PALETTE.secondary) +
      drawText('Gefahr', 0, 19),
    x,
    y,
  );
}

function drawLateralMarks(): string {
  const { port, starboard, portJunction, starboardJunction } = MARKINGS;
  // A junction buoy stands at the tip of the fork, where it borders both fairways.
  const branches = 'M131 190 0 150V76L131 116ZM229 190 360 150V76L229 116Z';
  return createChart(500, [
    drawShape(`M130 0H230V410Q230 440 360 446V500H0V446Q130 440 130 410Z`, '#EAF4FF'),
    drawShape(branches, '#EAF4FF'),
    drawTrack('M204 420V30', 204, 30),
    drawBuoyAt({ body: 'lightBuoy', ...portJunction }, 126, 112),
    drawBuoyAt({ body: 'lightBuoy', ...starboardJunction }, 234, 112),
    drawLabel(['Abzweigung', 'Rot mit', 'grünem Band'], 104, 36, 'end'),
    drawLabel(['Abzweigung', 'Grün mit', 'rotem Band'], 256, 36, 'start'),
    drawMarkAt(drawBroomPole('up'), 130, 276, 0.55),
    drawMarkAt(drawWithy(), 100, 276, 0.5),
    drawMarkAt(drawBroomPole('down'), 230, 276, 0.55),
    drawLabel(['Pricke', 'oder Besen', 'aufwärts'], 82, 236, 'end'),
    drawLabel(['Besen', 'abwärts'], 256, 248, 'start'),
    drawBuoyAt({ body: 'sparBuoy', ...port }, 130, 384, 0.7),
    drawBuoyAt({ body: 'conicalBuoy', ...starboard }, 230, 384, 0.7),
    drawLabel(['Backbord', 'rot, Zylinder'], 104, 350, 'end'),
    drawLabel(['Steuerbord', 'grün, Kegel'], 256, 350, 'start'),
    drawBuoyAt(SAFE_WATER_BUOY, 172, 482),
    drawLabel(['Mitte', 'rot-weiß, Ball'], 144, 464, 'end'),
    drawBoat(204, 450),
    drawLabel(['Von See', 'kommend'], 228, 464, 'start'),
  ]);
}

function drawCardinalMarks(): string {
  return createChart(400, [
    drawStroke('M20 40 340 360M340 40 20 360', '#FFF', 2),
    drawRock(180, 200),
    drawBuoyAt({ body: 'lightBuoy', ...MARKINGS.north }, 180, 144, 0.66),
    drawLabel(['Nord', 'Funkel ohne Pause'], 180, 26),
    drawBuoyAt({ body: 'lightBuoy', ...MARKINGS.east }, 300, 216, 0.66),
    drawLabel(['Ost', '3 Funkel'], 300, 242),
    drawBuoyAt({ body: 'lightBuoy', ...MARKINGS.south }, 180, 342, 0.66),
    drawLabel(['Süd', '6 Funkel, 1 Blink'], 180, 368),
    drawBuoyAt({ body: 'lightBuoy', ...MARKINGS.west }, 60, 216, 0.66),
    drawLabel(['West', '9 Funkel'], 60, 242),
  ]);
}

function drawIsolatedDanger(): string {
  return createChart(290, [
    drawTrack('M168 236C70 222 50 170 50 120V50', 50, 50),
    drawTrack('M192 236C290 222 310 170 310 120V50', 310, 50),
    drawRock(180, 180),
    drawBuoyAt({ body: 'lightBuoy', ...MARKINGS.isolatedDanger }, 180, 152, 0.95),
    drawLabel(['Zwei Bälle'], 162, 44, 'end'),
    drawLabel(['Schwarz', 'mit rotem Band'], 204, 92, 'start'),
    drawBoat(180, 254),
    drawLabel(['An allen Seiten', 'passierbar'], 204, 258, 'start'),
  ]);
}

export function drawBuoyOverviews(): Record<string, string> {
  return {
    'lateral-marks': drawLateralMarks(),
    'cardinal-marks': drawCardinalMarks(),
    'isolated-danger': drawIsolatedDanger(),
  };
}
