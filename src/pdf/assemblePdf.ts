import { StandardFonts } from '@cantoo/pdf-lib';

import type { BillPage } from '@/interfaces/bill';
import { formatDocumentDate } from '@/utils/dateFormat';
import { isJpeg } from '@/utils/jpeg';
import { getReference } from '@/utils/receiptReference';

import type { FormContent } from './buildFormHtml';
import { drawFooter, drawPicturePages } from './drawPages';
import { appendPages, type EmbeddedFile, embedFiles, loadPdf, savePdf } from './pdfDocuments';

export interface Attachment {
  kind: BillPage['kind'];
  readBytes: () => Promise<Uint8Array>;
}

interface AssembledPdf {
  bytes: Uint8Array;
  pageCount: number;
}

/** Adds the bill to the printed form, and a footer to every page that is not a PDF bill's own. */
export async function assemblePdf(
  formBytes: Uint8Array,
  attachments: Attachment[],
  content: FormContent,
): Promise<AssembledPdf> {
  const pdf = await loadPdf(formBytes);
  const fonts = {
    regular: pdf.embedStandardFont(StandardFonts.Helvetica),
    bold: pdf.embedStandardFont(StandardFonts.HelveticaBold),
  };
  const reference = getReference(content.receiptId);
  const drawnPages = [...pdf.getPages()];
  const originals: EmbeddedFile[] = [];

  for (const [index, { kind, readBytes }] of attachments.entries()) {
    const bytes = await readBytes();
    if (kind === 'pdf') {
      appendPages(pdf, await loadPdf(bytes));
      originals.push({ name: `Anlage_${String(index + 1).padStart(2, '0')}.pdf`, bytes });
    } else {
      const picture = await (isJpeg(bytes) ? pdf.embedJpg(bytes) : pdf.embedPng(bytes));
      // Compresses a PNG now, so that the decoded pixels of only one picture are in memory.
      await picture.embed();
      const title = `Anlage ${index + 1} von ${attachments.length}`;
      drawnPages.push(...drawPicturePages(pdf, fonts, picture, { title, reference }));
    }
  }

  const footerText = [
    `Beleg ${reference}`,
    `Fassung ${content.revisionNumber}`,
    formatDocumentDate(content.signedValues.mealDate),
    'Erstellt mit Tischbeleg',
  ].join(' · ');
  drawnPages.forEach((page) => drawFooter(page, fonts, footerText));
  // A PDF bill can be an e-invoice, whose XML only the original file has.
  if (originals.length > 0) embedFiles(pdf, originals);

  return { bytes: await savePdf(pdf), pageCount: pdf.getPageCount() };
}
