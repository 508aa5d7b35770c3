import { PALETTE } from '../palette';
import { drawSeaShape, drawSkyShape, type TimeOfDay } from '../scenery';
import { createSvg, drawShape, drawText, FIGURE_WIDTH, getRectanglePath, translateMarkup } from '../svg';
import type { Viewport } from '../vessels/projection';

const MARGIN = 12;
const GAP = 8;
const CORNER_RADIUS = 10;
const LINE_HEIGHT = 16;
const LEGEND_HEIGHT = 24;

export interface Cell {
  /** The first line is the title. */
  captionLines: readonly string[];
  drawPanel: (viewport: Viewport) => string;
}

export interface Row {
  panelHeight: number;
  cells: readonly Cell[];
}

/** Sky with rounded corners, and sea below `horizonY` if that is given. */
export function drawPanelBackground(timeOfDay: TimeOfDay, { width, height }: Viewport, horizonY?: number): string {
  const radius = CORNER_RADIUS;
  const bottomEdge = `V${height - radius}q0 ${radius} ${-radius} ${radius}H${radius}q${-radius} 0 ${-radius} ${-radius}Z`;
  const topEdge = `M0 ${radius}q0 ${-radius} ${radius} ${-radius}H${width - radius}q${radius} 0 ${radius} ${radius}`;
  if (horizonY === undefined) return drawShape(topEdge + bottomEdge, timeOfDay === 'day' ? '#F6FAFF' : PALETTE.night);
  return (
    drawSkyShape(timeOfDay, `${topEdge}V${horizonY + 1}H0Z`) +
    drawSeaShape(timeOfDay, `M0 ${horizonY}H${width}${bottomEdge}`)
  );
}

function drawCaption(lines: readonly string[], { width, height }: Viewport): string {
  return lines
    .map((line, index) =>
      drawText(
        line,
        width / 2,
        height + (index + 1) * LINE_HEIGHT,
        index === 0 ? {} : { weight: 'Regular', fill: PALETTE.secondary },
      ),
    )
    .join('');
}

function drawRow({ panelHeight, cells }: Row): string {
  const viewport = { width: (FIGURE_WIDTH - 2 * MARGIN + GAP) / cells.length - GAP, height: panelHeight };
  return cells
    .map(({ drawPanel, captionLines }, index) =>
      translateMarkup(drawPanel(viewport) + drawCaption(captionLines, viewport), index * (viewport.width + GAP), 0),
    )
    .join('');
}

function getRowHeight({ panelHeight, cells }: Row): number {
  return panelHeight + Math.max(...cells.map(({ captionLines }) => captionLines.length)) * LINE_HEIGHT + MARGIN;
}

function drawLightLegend(): string {
  const style = { weight: 'Regular', anchor: 'start', fill: PALETTE.secondary } as const;
  return `<g fill="#FFF" stroke="${PALETTE.secondary}" stroke-width="1.5"><rect x="68" y="2" width="10" height="10"/><circle cx="197" cy="7" r="5.5"/></g>
    ${drawText('Sektorenlicht', 85, 12, style)}${drawText('Rundumlicht', 209, 12, style)}`;
}

/** Rows of captioned panels. The cells of a row share its width equally. */
export function createGridDiagram(rows: readonly Row[], { hasLightLegend = false } = {}): string {
  let y = MARGIN;
  let markup = '';
  for (const row of rows) {
    markup += translateMarkup(drawRow(row), MARGIN, y);
    y += getRowHeight(row);
  }
  const height = y + (hasLightLegend ? LEGEND_HEIGHT : 0);
  const legend = hasLightLegend ? translateMarkup(drawLightLegend(), 0, y) : '';
  return createSvg(height, drawShape(getRectanglePath(0, 0, FIGURE_WIDTH, height), PALETTE.day) + markup + legend);
}
