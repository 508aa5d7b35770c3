import { drawBuoyOverviews } from './overviews/buoyOverviews';
import { drawSignOverviews } from './overviews/signOverviews';
import { drawVesselOverviews } from './overviews/vesselOverviews';
import { drawBuoyFigures } from './questions/buoyFigures';
import { drawSignalFigures } from './questions/signalFigures';
import { drawSignFigures } from './questions/signFigures';
import { drawVesselFigures } from './questions/vesselFigures';
import { drawWeatherFigures } from './questions/weatherFigures';
import type { QuestionFigures } from './svg';

/** The figure of every question that has one, by official question number. */
export function drawQuestionFigures(): QuestionFigures {
  return {
    ...drawSignFigures(),
    ...drawSignalFigures(),
    ...drawVesselFigures(),
    ...drawBuoyFigures(),
    ...drawWeatherFigures(),
  };
}

/** Labelled overviews as SVG text, by the id of the wiki article that shows them. */
export function drawOverviewDiagrams(): Record<string, string> {
  return { ...drawVesselOverviews(), ...drawSignOverviews(), ...drawBuoyOverviews() };
}
