import { drawBuoyFigures } from './questions/buoyFigures';
import { drawSignalFigures } from './questions/signalFigures';
import { drawSignFigures } from './questions/signFigures';
import { drawWeatherFigures } from './questions/weatherFigures';
import type { QuestionFigures } from './svg';

/** The figure of every question that has one, by official question number. */
export function drawQuestionFigures(): QuestionFigures {
  return { ...drawSignFigures(), ...drawSignalFigures(), ...drawBuoyFigures(), ...drawWeatherFigures() };
}

/** Labelled overviews for wiki articles, as SVG text by image reference. */
export function drawOverviewDiagrams(): Record<string, string> {
  return {};
}
