import { lightConfigIdByQuestionNumber } from '../../scenarios';
import { drawSeascape, type TimeOfDay } from '../scenery';
import { createSvg, FIGURE_WIDTH, translateMarkup, type QuestionFigure, type QuestionFigures } from '../svg';
import { describeVessel } from '../vessels/description';
import { drawVessel, getLightConfig } from '../vessels/vessel';

const NIGHT_QUESTION_NUMBERS = [91, 92, 93, 94, 97, 98, 102, 103, 105, 107, 108, 110, 111, 115, 134, 149, 150, 154];
const DAY_QUESTION_NUMBERS = [99, 104, 106, 109, 112, 133, 148];
const DAY_AND_NIGHT_QUESTION_NUMBER = 151;

/** One panel for each entry of `timesOfDay`, side by side. */
function createFigure(questionNumber: number, timesOfDay: readonly TimeOfDay[]): QuestionFigure {
  const config = getLightConfig(lightConfigIdByQuestionNumber[questionNumber]);
  const viewport = { width: FIGURE_WIDTH / timesOfDay.length, height: timesOfDay.length === 1 ? 196 : 140 };
  const panels = timesOfDay.map((timeOfDay, index) => {
    const { markup, projection } = drawVessel(config, timeOfDay, viewport);
    const background = drawSeascape(timeOfDay, viewport.height, projection.horizonY, viewport.width);
    return translateMarkup(background + markup, index * viewport.width, 0);
  });
  return {
    svg: createSvg(viewport.height, panels.join('')),
    description: timesOfDay.map((timeOfDay) => describeVessel(config, timeOfDay)).join(' '),
  };
}

export function drawVesselFigures(): QuestionFigures {
  return {
    ...Object.fromEntries(NIGHT_QUESTION_NUMBERS.map((number) => [number, createFigure(number, ['night'])])),
    ...Object.fromEntries(DAY_QUESTION_NUMBERS.map((number) => [number, createFigure(number, ['day'])])),
    [DAY_AND_NIGHT_QUESTION_NUMBER]: createFigure(DAY_AND_NIGHT_QUESTION_NUMBER, ['day', 'night']),
  };
}
