import { drawCodeFlag, drawHalyard } from '../families/flags';
import { PALETTE } from '../palette';
import { drawText, translateMarkup } from '../svg';
import { drawVessel, getLightConfig } from '../vessels/vessel';
import { createStandingCell, createVesselCell } from './cells';
import { createGridDiagram, type Cell, type Row } from './grid';

type LabelOffsets = Record<string, readonly [x: number, y: number]>;

/** A night cell that labels lights. `offsets` is keyed by light name; only starboard and centre lights get a label. */
function createLabelledCell(configId: string, offsets: LabelOffsets, ...captionLines: string[]): Cell {
  const config = getLightConfig(configId);
  const { drawPanel } = createVesselCell(configId, 'night');
  return {
    captionLines,
    drawPanel: (viewport) => {
      const { projection } = drawVessel(config, 'night', viewport);
      const labels = config.lights.map(({ name, position }) => {
        const offset = offsets[name];
        if (!offset || position[2] < 0) return '';
        const { x, y } = projection.projectPoint(position);
        return drawText(name, x + offset[0], y + offset[1], { fill: PALETTE.nightText, weight: 'Regular' });
      });
      return drawPanel(viewport) + labels.join('');
    },
  };
}

function createNightCell(configId: string, ...captionLines: string[]): Cell {
  return createVesselCell(configId, 'night', ...captionLines);
}

function createDayCell(configId: string, ...captionLines: string[]): Cell {
  return createVesselCell(configId, 'day', ...captionLines);
}

function createDiagram(panelHeight: number, ...cellRows: Cell[][]): string {
  const rows = cellRows.map((cells): Row => ({ panelHeight, cells }));
  return createGridDiagram(rows, { hasLightLegend: true });
}

export function drawVesselOverviews(): Record<string, string> {
  const flagL = translateMarkup(drawHalyard(100) + translateMarkup(drawCodeFlag('L'), 0, 8), -14, -100);
  return {
    'power-vessel-lights': createDiagram(
      170,
      [
        createLabelledCell(
          'power-under-50',
          { Topplicht: [42, 4], Hecklicht: [0, -15], Seitenlicht: [-8, 24] },
          'Unter 50 m',
          'Ein Topplicht genügt',
        ),
      ],
      [createLabelledCell('power-over-50', { Topplicht: [-42, 4] }, 'Ab 50 m', 'Zweites Topplicht achtern und höher')],
    ),
    'sailing-vessel-lights': createGridDiagram(
      [
        {
          panelHeight: 150,
          cells: [
            createNightCell('sailing-sidelights', 'Unter Segel', 'Seitenlichter,', 'Hecklicht'),
            createNightCell('sailing-tricolour', 'Unter 20 m', 'Dreifarben-', 'laterne erlaubt'),
            createNightCell('sailing-white-light', 'Unter 12 m', 'notfalls weißes', 'Rundumlicht'),
          ],
        },
        {
          panelHeight: 170,
          cells: [
            createNightCell('sailing-under-power', 'Segel und Motor', 'nachts mit Topplicht'),
            createDayCell('sailing-under-power', 'Segel und Motor', 'tags Kegel, Spitze unten'),
          ],
        },
      ],
      { hasLightLegend: true },
    ),
    'towing-lights': createDiagram(
      116,
      [createNightCell('tow-up-to-200', 'Bis 200 m', 'Zwei Topplichter, am Heck Gelb über Weiß')],
      [
        createNightCell(
          'restricted-tow-over-200',
          'Über 200 m, manövrierbehindert',
          'Drei Topplichter, dazu Rot-Weiß-Rot',
        ),
      ],
      [createDayCell('tow-over-200', 'Über 200 m am Tag', 'Ein Rhombus auf jedem Fahrzeug')],
    ),
    'not-under-command': createDiagram(
      132,
      [
        createNightCell('not-under-command-stopped', 'Rot über Rot', 'ohne Fahrt durchs Wasser'),
        createDayCell('not-under-command-stopped', 'Am Tag', 'Zwei Bälle'),
      ],
      [
        createNightCell(
          'not-under-command-making-way',
          'Mit Fahrt durchs Wasser',
          'Dazu Seitenlichter und Hecklicht, kein Topplicht',
        ),
      ],
    ),
    'restricted-manoeuvrability': createDiagram(
      116,
      [
        createNightCell('restricted-stopped', 'Rot-Weiß-Rot', 'ohne Fahrt durchs Wasser'),
        createDayCell('restricted-stopped', 'Am Tag', 'Ball, Rhombus, Ball'),
      ],
      [
        createNightCell('restricted-making-way', 'Dazu Fahrtlichter', 'bei Fahrt durchs Wasser'),
        createNightCell('dredger-passable', 'Bagger, beidseitig Grün', 'Rechts passieren'),
      ],
      [
        createNightCell('dredger-obstructing', 'Bagger, Grün und Rot', 'Bei Grün passieren'),
        createDayCell('dredger-obstructing', 'Bagger am Tag', 'Bei Rhomben passieren'),
      ],
    ),
    'anchored-and-aground': createDiagram(
      116,
      [
        createNightCell('anchored-under-50', 'Vor Anker, unter 50 m', 'Ein Ankerlicht'),
        createNightCell('anchored-over-100', 'Vor Anker, ab 100 m', 'Zwei Lichter, Deck hell'),
      ],
      [
        createNightCell('aground-under-50', 'Auf Grund, unter 50 m', 'Rot-Rot, 1 Ankerlicht'),
        createNightCell('aground-over-50', 'Auf Grund, ab 50 m', 'Rot-Rot, 2 Ankerlichter'),
      ],
      [
        createDayCell('anchored-over-100', 'Vor Anker am Tag', 'Ein Ball'),
        createDayCell('aground-over-50', 'Auf Grund am Tag', 'Drei Bälle'),
      ],
    ),
    'constrained-by-draught': createDiagram(
      176,
      [createNightCell('constrained-by-draught', 'Bei Nacht', 'Dreimal Rot zusätzlich zu den Fahrtlichtern')],
      [createDayCell('constrained-by-draught', 'Am Tag', 'Ein schwarzer Zylinder')],
    ),
    'fishing-vessels': createDiagram(
      140,
      [
        createNightCell('trawler-under-50-stopped', 'Trawler', 'Grün über Weiß'),
        createNightCell('trawler-over-50', 'Trawler ab 50 m', 'mit Topplicht, hier bei', 'Fahrt durchs Wasser'),
      ],
      [
        createNightCell('fishing-stopped', 'Andere Fischer', 'Rot über Weiß'),
        createDayCell('fishing-stopped', 'Alle Fischer am Tag', 'Stundenglas'),
      ],
    ),
    'special-vessels': createDiagram(
      132,
      [
        createNightCell('dangerous-goods', 'Gefahrgut bei Nacht', 'Ein rotes Rundumlicht'),
        createDayCell('dangerous-goods', 'Gefahrgut am Tag', 'Flagge B'),
      ],
      [
        createNightCell('public-service', 'Behörde im Einsatz', 'Blaues Funkellicht'),
        createStandingCell(flagL, 112, 'day', 'Anhalten', 'Flagge L'),
      ],
    ),
  };
}
