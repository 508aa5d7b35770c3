import { uniq } from 'es-toolkit';

import { drawOverviewDiagrams, drawQuestionFigures } from '../../content/figures';
import { createSvg, defineVerticalGradient } from '../../content/figures/svg';

const figures = drawQuestionFigures();
const overviews = drawOverviewDiagrams();
const svgByName: Record<string, string> = {
  ...Object.fromEntries(Object.entries(figures).map(([number, { svg }]) => [number, svg])),
  ...overviews,
};

function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}

function findDrawingNames(predicate: (svg: string) => boolean): string[] {
  return Object.entries(svgByName)
    .filter(([, svg]) => predicate(svg))
    .map(([name]) => name);
}

describe('question figures', () => {
  it('exist for the 79 questions with an official picture', () => {
    expect(Object.keys(figures).join(' ')).toBe(
      '16 17 18 19 20 21 22 23 24 25 26 27 28 29 30 91 92 93 94 97 98 99 102 103 104 105 106 107 108 109 110 111 ' +
        '112 115 122 123 133 134 141 148 149 150 151 154 162 176 177 178 179 180 182 184 185 186 187 188 189 190 ' +
        '191 192 193 194 195 196 200 201 202 203 204 205 206 207 208 260 265 266 282 284 285',
    );
  });

  it('are 360 wide and between 130 and 200 high', () => {
    const heights = Object.values(figures).map(({ svg }) => Number(findMatches(svg, /viewBox="0 0 360 (\d+)"/g)[0]));
    expect(heights.filter((height) => !(height >= 130 && height <= 200))).toEqual([]);
  });

  it('stay under 6 kB each', () => {
    expect(Object.keys(figures).filter((number) => (svgByName[number] ?? '').length > 6000)).toEqual([]);
  });

  it('have descriptions that do not name the meaning', () => {
    const meaningPattern =
      /verbot|sperr|manövrier|tiefgang|grundsitzer|fisch|schlepp|gefahr|seenot|quadrant|fahrwasser|druck/i;
    expect(Object.values(figures).filter(({ description }) => meaningPattern.test(description))).toEqual([]);
  });
});

describe('overview diagrams', () => {
  it('exist for the articles on lights, signs and buoys', () => {
    expect(Object.keys(overviews).sort().join(' ')).toBe(
      'anchored-and-aground cardinal-marks closures constrained-by-draught fishing-vessels isolated-danger ' +
        'lateral-marks locks-and-bridges mandatory-and-information-signs not-under-command power-vessel-lights ' +
        'prohibition-signs restricted-manoeuvrability sailing-vessel-lights special-vessels towing-lights',
    );
  });
});

describe('all drawings', () => {
  it('use only elements that react-native-svg renders', () => {
    expect(
      uniq(findMatches(Object.values(svgByName).join(''), /<(\w+)/g))
        .sort()
        .join(' '),
    ).toBe('circle defs ellipse g linearGradient path radialGradient rect stop svg text');
  });

  it('write gradient offsets with a leading digit, which react-native-svg requires', () => {
    expect(findDrawingNames((svg) => /offset="\D/.test(svg))).toEqual([]);
  });

  it('contain no undefined value', () => {
    expect(findDrawingNames((svg) => /NaN|undefined|Infinity/.test(svg))).toEqual([]);
  });

  it('define each referenced gradient exactly once', () => {
    const hasGradientMismatch = (svg: string): boolean =>
      findMatches(svg, / id="([^"]+)"/g)
        .sort()
        .join() !==
      uniq(findMatches(svg, /url\(#([^)]+)\)/g))
        .sort()
        .join();
    expect(findDrawingNames(hasGradientMismatch)).toEqual([]);
  });
});

describe('createSvg', () => {
  it('gives the same gradient different ids in different documents', () => {
    const gradient = defineVerticalGradient('sky', '#000', '#FFF');
    const documents = createSvg(130, `${gradient}<g/>`) + createSvg(130, `${gradient}<path/>`);
    expect(uniq(findMatches(documents, / id="([^"]+)"/g))).toHaveLength(2);
  });

  it('rounds coordinates to two decimals', () => {
    expect(createSvg(130, '<path d="M1.23456-7.0001"/>')).toContain('d="M1.23-7"');
  });
});
