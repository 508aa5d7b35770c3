import { range } from 'es-toolkit';

export interface Bitmap {
  width: number;
  height: number;
  /** Row-major RGB or RGBA bytes. */
  data: ArrayLike<number>;
}

interface Glyph {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Signal images are one text line high; every other picture in the catalogue has at least 35 rows. */
const MAX_SIGNAL_HEIGHT = 24;
const MAX_INK_BRIGHTNESS = 160;
const MIN_GLYPH_LENGTH = 4;
const MIN_BAR_ASPECT_RATIO = 2;
const MAX_PARENTHESIS_ASPECT_RATIO = 0.5;

function getInkRows({ width, height, data }: Bitmap, column: number): number[] {
  const channelCount = data.length / (width * height);
  return range(height).filter((row) => (data[(row * width + column) * channelCount] ?? 255) <= MAX_INK_BRIGHTNESS);
}

/** Bounding boxes of the runs of columns that contain ink, from left to right. */
function findGlyphs(bitmap: Bitmap): Glyph[] {
  const glyphs: Glyph[] = [];
  for (const column of range(bitmap.width)) {
    const inkRows = getInkRows(bitmap, column);
    if (inkRows.length === 0) continue;
    const glyph = glyphs.at(-1);
    if (glyph?.right === column - 1) {
      glyph.right = column;
      glyph.top = Math.min(glyph.top, ...inkRows);
      glyph.bottom = Math.max(glyph.bottom, ...inkRows);
    } else {
      glyphs.push({ left: column, right: column, top: Math.min(...inkRows), bottom: Math.max(...inkRows) });
    }
  }
  return glyphs;
}

function getSymbol(glyph: Glyph, bitmapWidth: number): string {
  const width = glyph.right - glyph.left + 1;
  const height = glyph.bottom - glyph.top + 1;
  if (Math.max(width, height) < MIN_GLYPH_LENGTH) return '';
  if (width / height >= MIN_BAR_ASPECT_RATIO) return '▬';
  if (width / height > MAX_PARENTHESIS_ASPECT_RATIO) return '●';
  return glyph.left < bitmapWidth / 2 ? '(' : ')';
}

/** Transcribes an image of a sound signal, such as "(▬●●)". Returns null for any other picture. */
export function decodeSignal(bitmap: Bitmap): string | null {
  if (bitmap.height > MAX_SIGNAL_HEIGHT) return null;
  const signal = findGlyphs(bitmap)
    .map((glyph) => getSymbol(glyph, bitmap.width))
    .join('');
  return /^(\([●▬]+\)|[●▬]+)$/.test(signal) ? signal : null;
}
