import type { Bitmap } from '../../../../content/import/decodeSignal';

type PdfLine = string | Bitmap;

const PAGE_TOP = 800;
const LINE_HEIGHT = 40;
const FONT = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>';

function createStream(dictionary: string, body: string): string {
  return `<< ${dictionary} /Length ${body.length} >>\nstream\n${body}\nendstream`;
}

function createImage({ width, height, data }: Bitmap): string {
  const dictionary = `/Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceRGB /BitsPerComponent 8`;
  return createStream(dictionary, Buffer.from(Array.from(data)).toString('latin1'));
}

/** Creates a PDF with one text or image per line. */
export function createPdf(pages: PdfLine[][]): Buffer {
  // Object numbers start at 1. The page tree, object 2, is filled in once the pages have their numbers.
  const objects = ['<< /Type /Catalog /Pages 2 0 R >>', '', FONT];
  const addObject = (body: string): string => `${objects.push(body)} 0 R`;

  const pageReferences = pages.map((lines) => {
    const imageEntries: string[] = [];
    const operators = lines.map((line, index) => {
      const y = PAGE_TOP - index * LINE_HEIGHT;
      if (typeof line === 'string')
        return `BT /F 8 Tf 37 ${y} Td <${Buffer.from(line, 'latin1').toString('hex')}> Tj ET`;
      imageEntries.push(`/I${index} ${addObject(createImage(line))}`);
      return `q ${line.width} 0 0 ${line.height} 37 ${y} cm /I${index} Do Q`;
    });
    const resources = `<< /Font << /F 3 0 R >> /XObject << ${imageEntries.join(' ')} >> >>`;
    const contents = addObject(createStream('', operators.join('\n')));
    return addObject(
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources ${resources} /Contents ${contents} >>`,
    );
  });
  objects[1] = `<< /Type /Pages /Kids [${pageReferences.join(' ')}] /Count ${pages.length} >>`;

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}
