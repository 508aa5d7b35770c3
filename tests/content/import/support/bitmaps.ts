import { range } from 'es-toolkit';

import type { Bitmap } from '../../../../content/import/decodeSignal';

const BITMAP_HEIGHT = 20;
const GLYPH_SIZES: Record<string, { width: number; height: number }> = {
  '●': { width: 8, height: 8 },
  '▬': { width: 14, height: 2 },
  '(': { width: 3, height: 14 },
  ')': { width: 3, height: 14 },
  '.': { width: 1, height: 1 },
};

/** Draws each symbol as a black box on white. "." is a one-pixel speck. */
export function drawSignal(signal: string, gapWidth = 3): Bitmap {
  const columnHeights = [...signal].flatMap((symbol) => {
    const { width, height } = GLYPH_SIZES[symbol]!;
    return [...range(width).map(() => height), ...range(gapWidth).map(() => 0)];
  });
  const data = range(BITMAP_HEIGHT).flatMap((row) =>
    columnHeights.flatMap((height) => (row < height ? [0, 0, 0] : [255, 255, 255])),
  );
  return { width: columnHeights.length, height: BITMAP_HEIGHT, data };
}

export function drawBlackSquare(size: number): Bitmap {
  return { width: size, height: size, data: new Uint8Array(size * size * 3) };
}
