import { PDFDocument } from '@cantoo/pdf-lib';

import { MAX_BILL_PDF_PAGE_COUNT } from '@/constants/limits';
import type { PdfRefusal } from '@/interfaces/bill';

import { appendPages, loadPdf } from './pdfDocuments';

/** Viewers accept this many bytes before the header and after the end marker. */
const MARKER_RANGE = 1024;

function includesText(bytes: Uint8Array, text: string): boolean {
  return String.fromCharCode(...bytes).includes(text);
}

/** The parser accepts a truncated file, whose pages are then blank. */
function hasEndMarker(bytes: Uint8Array): boolean {
  let length = bytes.length;
  while (bytes[length - 1] === 0) length--;
  return includesText(bytes.subarray(Math.max(0, length - MARKER_RANGE), length), '%%EOF');
}

/** Tries what signing will do with a PDF bill. Resolves to `null` if that works. */
export async function findPdfRefusal(bytes: Uint8Array): Promise<PdfRefusal | null> {
  if (!includesText(bytes.subarray(0, MARKER_RANGE), '%PDF-')) return 'notPdf';
  if (!hasEndMarker(bytes)) return 'pdfDamaged';

  try {
    const bill = await loadPdf(bytes);
    if (bill.getPageCount() === 0) return 'pdfDamaged';
    if (bill.getPageCount() > MAX_BILL_PDF_PAGE_COUNT) return 'pdfTooLong';
    appendPages(await PDFDocument.create(), bill);
    return null;
  } catch (error) {
    // The library has no error class for a missing password.
    return /password/i.test(String(error)) ? 'pdfPassword' : 'pdfDamaged';
  }
}
