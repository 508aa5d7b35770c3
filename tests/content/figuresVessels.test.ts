import { countBy } from 'es-toolkit';

import { drawQuestionFigures } from '../../content/figures';
import { LIGHT_PALETTE } from '../../content/figures/palette';
import { getLightConfig } from '../../content/figures/vessels/vessel';

const figures = drawQuestionFigures();

/** Light symbols of one element type as "colour count", in the order of the palette. */
function countLightSymbols(questionNumber: number, element: 'rect' | 'circle'): string {
  const matches = figures[questionNumber]?.svg.matchAll(new RegExp(`<${element} [^>]*fill="(#\\w+)"`, 'g')) ?? [];
  const countByFill = countBy([...matches], (match) => match[1] ?? '');
  return Object.entries(LIGHT_PALETTE)
    .filter(([, fill]) => fill in countByFill)
    .map(([colour, fill]) => `${colour} ${countByFill[fill]}`)
    .join(', ');
}

describe('vessel figures', () => {
  it.each([
    [91, 'white 2, red 1, green 1', ''],
    [92, 'white 3, red 1, green 1', ''],
    [93, 'white 4, red 2, green 2, yellow 1', 'white 1, red 2'],
    [94, 'white 6, red 3, green 3, yellow 1', 'white 1, red 2'],
    [97, '', 'red 2'],
    [98, 'white 1, red 1, green 1', 'red 2'],
    [102, '', 'white 1, red 2'],
    [103, 'white 3, red 1, green 1', 'white 1, red 2'],
    [105, '', 'white 1, red 2'],
    [107, '', 'white 2, red 2'],
    [108, 'white 3, red 1, green 1', 'red 3'],
    [110, 'white 2, red 1, green 1', 'white 1, green 1'],
    [111, '', 'white 1, red 1'],
    [115, '', 'white 2'],
    [134, 'white 3, red 1, green 1', 'red 3'],
    [149, 'white 3, red 1, green 1', 'white 1, red 2, green 4'],
    [150, '', 'white 1, red 4, green 2'],
    [151, 'white 2, red 1, green 1', 'red 1'],
    [154, 'white 2, red 1, green 1', 'blue 1'],
  ])('draws question %i with squares [%s] and circles [%s]', (questionNumber, squares, circles) => {
    expect([countLightSymbols(questionNumber, 'rect'), countLightSymbols(questionNumber, 'circle')]).toEqual([
      squares,
      circles,
    ]);
  });

  it('describes lights from bow to stern and from top to bottom', () => {
    expect(figures[107]?.description).toBe(
      'Ein Fahrzeug bei Nacht. Von vorn nach achtern: Rundumlicht Weiß; Rundumlichter Rot über Rot; Rundumlicht Weiß.',
    );
  });

  it('distinguishes the aft masthead light from the stern light', () => {
    expect(figures[92]?.description).toBe(
      'Ein Fahrzeug bei Nacht. Von vorn nach achtern: Topplicht Weiß; an Steuerbord Seitenlicht Grün; an Backbord Seitenlicht Rot; Topplicht Weiß; Hecklicht Weiß.',
    );
  });

  it('describes day shapes from top to bottom', () => {
    expect(figures[104]?.description).toBe(
      'Ein Fahrzeug am Tag. Es zeigt: schwarzer Ball, darunter schwarzer Rhombus, darunter schwarzer Ball.',
    );
  });

  it('rejects an unknown configuration id', () => {
    expect(() => getLightConfig('submarine')).toThrow('Unknown light configuration id "submarine"');
  });
});
