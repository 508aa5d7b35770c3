import { getDocument, OPS, type PDFPageProxy, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { type Bitmap, decodeSignal } from './decodeSignal';
import { ImportError } from './ImportError';
import { layoutLines, type Line, type PlacedImage, type TextRun } from './layoutLines';
import { readInputFile } from './readInputFile';

/** PDF readers look for the header and the end-of-file marker within this many bytes of either end. */
const MARKER_SEARCH_LENGTH = 1024;
const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

function assertCompletePdf(bytes: Buffer, pdfPath: string): void {
  if (!bytes.subarray(0, MARKER_SEARCH_LENGTH).includes('%PDF-')) {
    throw new ImportError(`File "${pdfPath}" is not a PDF: the %PDF header is missing`);
  }
  if (!bytes.subarray(-MARKER_SEARCH_LENGTH).includes('%%EOF')) {
    throw new ImportError(`File "${pdfPath}" is truncated after ${bytes.length} bytes. Download it again.`);
  }
}

async function readTextRuns(page: PDFPageProxy): Promise<TextRun[]> {
  const { items } = await page.getTextContent();
  return items.flatMap((item) =>
    'str' in item && item.str !== '' ? [{ text: item.str, x: item.transform[4], y: item.transform[5] }] : [],
  );
}

/** Resolves to null if the image data is damaged. */
function readBitmap(page: PDFPageProxy, imageId: string): Promise<Bitmap | null> {
  // pdf.js keeps images that occur on several pages in commonObjs, under an id with the prefix "g_".
  const objects = imageId.startsWith('g_') ? page.commonObjs : page.objs;
  return new Promise((resolve) => objects.get(imageId, resolve));
}

async function readImages(page: PDFPageProxy): Promise<PlacedImage[]> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images: PlacedImage[] = [];
  const savedMatrices: number[][] = [];
  let matrix = IDENTITY_MATRIX;
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) savedMatrices.push(matrix);
    if (operator === OPS.restore) matrix = savedMatrices.pop() ?? IDENTITY_MATRIX;
    if (operator === OPS.transform) matrix = Util.transform(matrix, argsArray[index]);
    if (operator === OPS.paintImageXObject) {
      const bitmap = await readBitmap(page, argsArray[index][0]);
      const [, , , , , y = 0] = matrix;
      images.push({ y, signal: bitmap && decodeSignal(bitmap) });
    }
  }
  return images;
}

/** Yields the lines of each page in reading order. Pages are decoded on demand. */
export async function* readPdfPages(pdfPath: string): AsyncGenerator<Line[], void> {
  const bytes = await readInputFile(pdfPath);
  assertCompletePdf(bytes, pdfPath);
  const loadingTask = getDocument({ data: new Uint8Array(bytes), verbosity: VerbosityLevel.ERRORS });
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      yield layoutLines(await readTextRuns(page), await readImages(page));
    }
  } catch (error) {
    throw new ImportError(`File "${pdfPath}" is damaged or encrypted: ${(error as Error).message}`);
  } finally {
    await loadingTask.destroy();
  }
}
