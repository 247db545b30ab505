import { findReceipt, getReceipt, saveReceipt } from '@/database/receiptRepository';
import { getSettings, updateSettings } from '@/database/settingsRepository';
import { addUnreferencedPath } from '@/database/unreferencedPathRepository';
import {
  deleteUnreferencedFiles,
  getReceiptDirectory,
  storeReceiptFile,
} from '@/services/files/receiptFiles';
import { applyChanges } from '@/services/receipts/drafts';
import type { ServiceContext } from '@/services/serviceContext';

export interface PhotoSource {
  uri: string;
  /** Clockwise, a multiple of 90. */
  rotationDegrees: number;
}

export interface BillPhoto {
  /** Absolute. `null` if the receipt has no photo or its file is missing. */
  uri: string | null;
  isFileMissing: boolean;
}

/** Replaces the receipt's photo. If it rejects, the previous photo is still attached. */
export function attachPhoto(
  context: ServiceContext,
  receiptId: string,
  { uri, rotationDegrees }: PhotoSource,
): Promise<void> {
  return context.receiptMutex.runExclusive(async () => {
    const temporaryUri = await context.imageProcessor.normalizePhoto(uri, rotationDegrees);
    const path = `${getReceiptDirectory(receiptId)}/bill-${context.system.createUuid()}.jpg`;
    await storeReceiptFile(context, { temporaryUri, path }, async (sql) => {
      const receipt = await getReceipt(sql, receiptId);
      await saveReceipt(sql, applyChanges(receipt, { billPhotoUri: path }));
      if (receipt.billPhotoUri) await addUnreferencedPath(sql, receipt.billPhotoUri);
    });
    await deleteUnreferencedFiles(context);
  });
}

/** Resolves to the URI of the picked photo, or to `null` on cancel. */
export async function pickLibraryPhoto(
  { database, photoLibrary }: ServiceContext,
  receiptId: string,
): Promise<string | null> {
  await database.write((sql) => updateSettings(sql, { pendingPhotoReceiptId: receiptId }));
  return photoLibrary.pickPhoto();
}

/** Attaches the photo that the user picked after Android had destroyed the app. */
export async function recoverPendingPhoto(context: ServiceContext): Promise<void> {
  const uri = await context.photoLibrary.getPendingPhoto();
  if (!uri) return;
  const { pendingPhotoReceiptId } = await context.database.read(getSettings);
  if (pendingPhotoReceiptId) {
    await attachPhoto(context, pendingPhotoReceiptId, { uri, rotationDegrees: 0 });
  }
}

/** Waits for a photo that is still being attached. */
export function findBillPhoto(
  { database, fileStore, receiptMutex }: ServiceContext,
  receiptId: string,
): Promise<BillPhoto> {
  return receiptMutex.runExclusive(async () => {
    const path = (await database.read((sql) => findReceipt(sql, receiptId)))?.billPhotoUri;
    if (!path) return { uri: null, isFileMissing: false };
    const uri = await fileStore.findUri(path);
    return { uri, isFileMissing: uri === null };
  });
}
