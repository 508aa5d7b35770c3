import { drawSignalMast, type MastSignalName } from '../families/signalMasts';
import { drawSign, type SignName } from '../families/signs';
import type { TimeOfDay } from '../scenery';
import { translateMarkup } from '../svg';
import { drawVessel, getLightConfig } from '../vessels/vessel';
import { drawPanelBackground, type Cell } from './grid';

const FOOT_MARGIN = 10;

export function createVesselCell(configId: string, timeOfDay: TimeOfDay, ...captionLines: string[]): Cell {
  return {
    captionLines,
    drawPanel: (viewport) => {
      const { markup, projection } = drawVessel(getLightConfig(configId), timeOfDay, viewport);
      return drawPanelBackground(timeOfDay, viewport, projection.horizonY) + markup;
    },
  };
}

/** `markup` is centred on its origin. */
export function createCentredCell(markup: string, timeOfDay: TimeOfDay, ...captionLines: string[]): Cell {
  return {
    captionLines,
    drawPanel: (viewport) =>
      drawPanelBackground(timeOfDay, viewport) + translateMarkup(markup, viewport.width / 2, viewport.height / 2),
  };
}

export function createSignCell(name: SignName, ...captionLines: string[]): Cell {
  return createCentredCell(translateMarkup(drawSign(name), 0, 0, 0.64), 'day', ...captionLines);
}

/** `markup` has its origin at the waterline and is scaled so that `markupHeight` fills the panel. */
export function createStandingCell(
  markup: string,
  markupHeight: number,
  timeOfDay: TimeOfDay,
  ...captionLines: string[]
): Cell {
  return {
    captionLines,
    drawPanel: (viewport) => {
      const footY = viewport.height - FOOT_MARGIN;
      return (
        drawPanelBackground(timeOfDay, viewport, footY - 10) +
        translateMarkup(markup, viewport.width / 2, footY, (footY - 8) / markupHeight)
      );
    },
  };
}

export function createMastCell(name: MastSignalName, timeOfDay: TimeOfDay, ...captionLines: string[]): Cell {
  return createStandingCell(drawSignalMast(name, timeOfDay), 120, timeOfDay, ...captionLines);
}
