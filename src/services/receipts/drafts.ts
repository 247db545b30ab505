import isEqual from 'lodash/isEqual';

import {
  deleteReceiptRows,
  findReceipt,
  getReceipt,
  saveReceipt,
} from '@/database/receiptRepository';
import { getSettings } from '@/database/settingsRepository';
import type { Receipt, ReceiptEntry, Settings } from '@/interfaces/models';
import { listFailingFields } from '@/schemas/receiptSchema';
import type { ServiceContext } from '@/services/serviceContext';
import { toCalendarDate } from '@/utils/calendarDate';
import { parseAmount, parseOptionalAmount } from '@/utils/money';
import { isEditable } from '@/utils/receiptStatus';
import { cleanText } from '@/utils/text';

type ReceiptChanges = Partial<ReceiptEntry & Pick<Receipt, 'billPhotoUri'>>;

export function buildDraft(
  id: string,
  createdAt: string,
  { hostName, hostCompany }: Pick<Settings, 'hostName' | 'hostCompany'>,
): Receipt {
  return {
    id,
    status: 'draft',
    mealDate: toCalendarDate(new Date(createdAt)),
    placeName: '',
    placeAddress: '',
    occasion: '',
    hostName,
    hostCompany,
    guests: [],
    totalText: '',
    tipText: '',
    totalCents: null,
    tipCents: 0,
    currency: 'EUR',
    billPhotoUri: null,
    pdfUri: null,
    signatureSvg: null,
    signedAt: null,
    signingCity: '',
    revisionNumber: 0,
    previousSignedAt: null,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Returns `receipt` with `changes`, and with the amounts and the status that follow from them. */
export function applyChanges(receipt: Receipt, changes: ReceiptChanges): Receipt {
  if (!isEditable(receipt.status)) {
    throw new Error(
      `applyChanges: expected status "draft" or "complete", got "${receipt.status}" (receiptId=${receipt.id})`,
    );
  }
  const changedReceipt = { ...receipt, ...changes };
  return {
    ...changedReceipt,
    status: listFailingFields(changedReceipt).length === 0 ? 'complete' : 'draft',
    totalCents: parseAmount(changedReceipt.totalText).cents,
    tipCents: parseOptionalAmount(changedReceipt.tipText).cents,
    updatedAt: new Date().toISOString(),
  };
}

/** Returns only the `ReceiptEntry` fields of `entry`, with names and the occasion cleaned. */
export function extractEntry(entry: ReceiptEntry): ReceiptEntry {
  return {
    mealDate: entry.mealDate,
    placeName: cleanText(entry.placeName),
    placeAddress: cleanText(entry.placeAddress),
    occasion: cleanText(entry.occasion),
    hostName: cleanText(entry.hostName),
    hostCompany: cleanText(entry.hostCompany),
    guests: entry.guests,
    totalText: entry.totalText,
    tipText: entry.tipText,
  };
}

/** Resolves to the id of the new draft. */
export function createDraft({ database, system }: ServiceContext): Promise<string> {
  return database.write(async (sql) => {
    const draft = buildDraft(system.createUuid(), new Date().toISOString(), await getSettings(sql));
    await saveReceipt(sql, draft);
    return draft.id;
  });
}

export function saveEntry(
  { database, receiptMutex }: ServiceContext,
  receiptId: string,
  entry: ReceiptEntry,
): Promise<void> {
  const changes = extractEntry(entry);
  return receiptMutex.runExclusive(() =>
    database.write(async (sql) => {
      await saveReceipt(sql, applyChanges(await getReceipt(sql, receiptId), changes));
    }),
  );
}

/** Deletes the receipt if it holds nothing that a new draft would not have. */
export function discardUntouchedDraft(
  { database, receiptMutex }: ServiceContext,
  receiptId: string,
): Promise<void> {
  return receiptMutex.runExclusive(() =>
    database.write(async (sql) => {
      const receipt = await findReceipt(sql, receiptId);
      if (!receipt) return;
      const newDraft = buildDraft(receiptId, receipt.createdAt, await getSettings(sql));
      if (isEqual(receipt, { ...newDraft, updatedAt: receipt.updatedAt })) {
        await deleteReceiptRows(sql, receiptId);
      }
    }),
  );
}
