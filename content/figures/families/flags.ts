import { range } from 'es-toolkit';

import { PALETTE, type PaintColour } from '../palette';
import { drawOutlinedShape, drawShading, drawShape, drawStroke, getRectanglePath } from '../svg';

const FLAG_WIDTH = 64;
const FLAG_HEIGHT = 50;
const FLAG_OUTLINE = getRectanglePath(0, 0, FLAG_WIDTH, FLAG_HEIGHT);

function createChequers(size: number, even: PaintColour, odd: PaintColour): PaintColour[][] {
  return range(size).map((row) => range(size).map((column) => ((row + column) % 2 === 0 ? even : odd)));
}

/** Rows of equal fields, starting at the top of the hoist. */
const FLAG_FIELDS = {
  L: createChequers(2, 'yellow', 'black'),
  N: createChequers(4, 'blue', 'white'),
  C: [['blue'], ['white'], ['red'], ['white'], ['blue']],
} satisfies Record<string, PaintColour[][]>;

/** The origin of every flag is the top of its hoist. */
export function drawCodeFlag(letter: keyof typeof FLAG_FIELDS): string {
  const rows: PaintColour[][] = FLAG_FIELDS[letter];
  const fieldHeight = FLAG_HEIGHT / rows.length;
  const fields = rows.flatMap((row, rowIndex) =>
    row.map((colour, columnIndex) => {
      const fieldWidth = FLAG_WIDTH / row.length;
      const pathData = getRectanglePath(columnIndex * fieldWidth, rowIndex * fieldHeight, fieldWidth, fieldHeight);
      return drawShape(pathData, PALETTE[colour]);
    }),
  );
  return fields.join('') + drawShading(FLAG_OUTLINE) + drawStroke(FLAG_OUTLINE, PALETTE.ink, 0.8);
}

export function drawFlagB(): string {
  const pathData = 'M0 0Q16-5 32 0T64 0L46 25 64 50Q48 55 32 50T0 50Z';
  return drawOutlinedShape(pathData, PALETTE.red) + drawShading(pathData);
}

/** A rectangular flag whose colour has no meaning. */
export function drawPlainFlag(): string {
  return drawOutlinedShape(FLAG_OUTLINE, PALETTE.steel) + drawShading(FLAG_OUTLINE);
}

/** A mast with a halyard that runs down x = 0 from the yard at y = 0. */
export function drawHalyard(length: number): string {
  return (
    drawStroke(`M-26-10V${length}M-40 0H6`, PALETTE.secondary, 3.5) +
    drawStroke(`M0 0V${length - 34}L-26 ${length - 6}`, PALETTE.secondary, 1.2)
  );
}
