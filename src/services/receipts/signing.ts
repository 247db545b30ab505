import { getLastSigningCity, getReceipt, saveReceipt } from '@/database/receiptRepository';
import type { Receipt, SignedReceipt } from '@/interfaces/models';
import { buildPdfFileName } from '@/pdf/buildPdfFileName';
import { buildReceiptHtml } from '@/pdf/buildReceiptHtml';
import { getReceiptDirectory, storeReceiptFile } from '@/services/files/receiptFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { extractCity } from '@/utils/address';
import { getToday } from '@/utils/calendarDate';
import { isEditable } from '@/utils/receiptStatus';

import { applyChanges } from './drafts';

export type Signature = Pick<SignedReceipt, 'signatureSvg' | 'signingCity'>;

type CompleteReceipt = Receipt & Pick<SignedReceipt, 'totalCents' | 'tipCents' | 'billPhotoUri'>;

function isComplete(receipt: Receipt): receipt is CompleteReceipt {
  return receipt.status === 'complete';
}

/** Runs the completeness check again, with a missing photo file counting as no photo. */
async function recheckReceipt(context: ServiceContext, receipt: Receipt): Promise<Receipt> {
  const hasPhoto = receipt.billPhotoUri && (await context.fileStore.findUri(receipt.billPhotoUri));
  const checkedReceipt = applyChanges(receipt, hasPhoto ? {} : { billPhotoUri: null });
  if (checkedReceipt.status !== receipt.status) {
    await context.database.write((sql) => saveReceipt(sql, checkedReceipt));
  }
  return checkedReceipt;
}

function buildSignedReceipt(receipt: CompleteReceipt, signature: Signature): SignedReceipt {
  const signedAt = new Date().toISOString();
  const revisionNumber = receipt.revisionNumber + 1;
  const fileName = buildPdfFileName({ ...receipt, revisionNumber });
  return {
    ...receipt,
    ...signature,
    status: 'signed',
    pdfUri: `${getReceiptDirectory(receipt.id)}/${fileName}`,
    revisionNumber,
    signedAt,
    updatedAt: signedAt,
  };
}

/** Creates the PDF and marks the receipt as signed. Does nothing if it is signed already. */
export function signReceipt(
  context: ServiceContext,
  receiptId: string,
  signature: Signature,
): Promise<'signed' | 'incomplete'> {
  const { database, fileStore, pdfRenderer, receiptMutex } = context;
  return receiptMutex.runExclusive(async () => {
    const storedReceipt = await database.read((sql) => getReceipt(sql, receiptId));
    if (!isEditable(storedReceipt.status)) return 'signed';
    const checkedReceipt = await recheckReceipt(context, storedReceipt);
    if (!isComplete(checkedReceipt)) return 'incomplete';

    const receipt = buildSignedReceipt(checkedReceipt, signature);
    const html = buildReceiptHtml(receipt, {
      photoJpegBase64: await fileStore.readBase64(receipt.billPhotoUri),
      usesCssPageMargins: pdfRenderer.usesCssPageMargins,
    });
    const pdfFile = { temporaryUri: await pdfRenderer.renderPdf(html), path: receipt.pdfUri };
    await storeReceiptFile(context, pdfFile, (sql) => saveReceipt(sql, receipt));
    return 'signed';
  });
}

/** A host who signs on the day of the meal is assumed to be in the restaurant's town. */
export async function suggestSigningCity(
  { database }: ServiceContext,
  { mealDate, placeAddress }: Receipt,
): Promise<string> {
  const mealCity = mealDate === getToday() ? extractCity(placeAddress) : '';
  return mealCity || database.read(getLastSigningCity);
}
