import { sortBy } from 'es-toolkit';

/** Coordinates are PDF points from the bottom left corner of the page. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
}

export interface PlacedImage {
  /** The transcribed sound signal, or null for any other picture. */
  signal: string | null;
  y: number;
}

export type Line = { kind: 'text'; text: string; x: number } | { kind: 'image'; signal: string | null };

/** Runs in another font, subscripts and superscripts sit slightly off the baseline; lines are 11 points apart. */
const BASELINE_TOLERANCE = 5;

function groupByBaseline(runs: TextRun[]): { y: number; runs: TextRun[] }[] {
  const rows: { y: number; runs: TextRun[] }[] = [];
  for (const run of runs) {
    const row = rows.find(({ y }) => Math.abs(y - run.y) <= BASELINE_TOLERANCE);
    if (row) row.runs.push(run);
    else rows.push({ y: run.y, runs: [run] });
  }
  return rows;
}

/** Orders one page from top to bottom. The catalogue puts every image on a line of its own, even mid-sentence. */
export function layoutLines(runs: TextRun[], images: PlacedImage[]): Line[] {
  const textLines = groupByBaseline(runs).map(({ y, runs: rowRuns }) => {
    const text = sortBy(rowRuns, ['x'])
      .map((run) => run.text)
      .join('')
      .trim();
    return { y, line: { kind: 'text' as const, text, x: Math.min(...rowRuns.map((run) => run.x)) } };
  });
  const imageLines = images.map(({ y, signal }) => ({ y, line: { kind: 'image' as const, signal } }));
  return [...textLines.filter(({ line }) => line.text !== ''), ...imageLines]
    .sort((first, second) => second.y - first.y)
    .map(({ line }) => line);
}

export function getPlainText(lines: Line[]): string {
  return lines.flatMap((line) => (line.kind === 'text' ? [line.text] : [])).join(' ');
}
