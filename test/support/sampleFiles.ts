import { PDFDocument } from '@cantoo/pdf-lib';

import { savePdf } from '@/pdf/pdfDocuments';

/** The markers of a 900 × 1200 JPEG, with `label` in place of the pixel data. */
export function buildJpeg(label) {
  const header = 'ffd8' + 'ffc000110804b0038403011100021100031100' + 'ffda0002';
  return Buffer.concat([
    Buffer.from(header, 'hex'),
    Buffer.from(`<${label}>`),
    Buffer.from('ffd9', 'hex'),
  ]);
}

export function readJpegLabel(jpeg) {
  return /<(.*)>/.exec(jpeg.toString())[1];
}

/** Each page has the text "Rechnung Seite n". `customize` can change the document. */
export async function buildPdf(pageCount = 1, customize = (_pdf) => undefined) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    pdf.addPage().drawText(`Rechnung Seite ${pageNumber}`, { x: 60, y: 700 });
  }
  await customize(pdf);
  return Buffer.from(await savePdf(pdf));
}
