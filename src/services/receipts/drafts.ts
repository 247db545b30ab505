import isEqual from 'lodash/isEqual';

import { deleteRemovedPages, listBillPages } from '@/database/billPageRepository';
import {
  deleteReceiptRows,
  findReceipt,
  getReceipt,
  saveReceipt,
} from '@/database/receiptRepository';
import { getSettings } from '@/database/settingsRepository';
import type { Receipt, ReceiptEntry, Settings } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';
import { saveReusableValues } from '@/services/favourites/reusableValues';
import { deleteUnreferencedFiles } from '@/services/files/storedFiles';
import { withReceiptLock } from '@/services/withReceiptLock';
import { cleanAddress } from '@/utils/address';
import {
  getRecordedDate,
  parseCalendarDate,
  toCalendarDate,
  toLocalTimestamp,
} from '@/utils/calendarDate';
import { parseAmount, parseOptionalAmount } from '@/utils/money';
import { isEditable } from '@/utils/receiptStatus';
import { cleanText } from '@/utils/text';

import { updateDraft } from './updateReceipt';

export function buildDraft(
  id: string,
  createdAt: Date,
  { hostName, hostCompany }: Pick<Settings, 'hostName' | 'hostCompany'>,
): Receipt {
  return {
    id,
    status: 'draft',
    mealDate: toCalendarDate(createdAt),
    dateEnteredOn: toCalendarDate(createdAt),
    placeName: '',
    placeAddress: '',
    occasion: '',
    hostName,
    hostCompany,
    guests: [],
    totalText: '',
    tipText: '',
    paidText: '',
    foreignAmountText: '',
    foreignCurrency: '',
    totalCents: null,
    tipCents: 0,
    currency: 'EUR',
    favouriteToggles: { place: false, occasion: false, guestIds: [] },
    countedFavouriteIds: [],
    signingCity: null,
    currentRevisionId: null,
    revisionNumber: 0,
    isReopened: false,
    createdAt: createdAt.toISOString(),
    createdAtLocal: toLocalTimestamp(createdAt),
    updatedAt: createdAt.toISOString(),
  };
}

/** Returns only the `ReceiptEntry` fields of `entry`, with its texts cleaned. */
export function extractEntry(entry: ReceiptEntry): ReceiptEntry {
  return {
    mealDate: entry.mealDate,
    dateEnteredOn: entry.dateEnteredOn,
    placeName: cleanText(entry.placeName),
    placeAddress: cleanAddress(entry.placeAddress),
    occasion: cleanText(entry.occasion),
    hostName: cleanText(entry.hostName),
    hostCompany: cleanText(entry.hostCompany),
    guests: entry.guests,
    totalText: entry.totalText,
    tipText: entry.tipText,
    paidText: entry.paidText,
    foreignAmountText: entry.foreignAmountText,
    foreignCurrency: cleanText(entry.foreignCurrency).toUpperCase(),
    favouriteToggles: { ...entry.favouriteToggles },
  };
}

/** Resolves to the id of the new draft. */
export const createDraft = withReceiptLock(({ database, system }): Promise<string> =>
  database.write(async (sql) => {
    const draft = buildDraft(system.createUuid(), new Date(), await getSettings(sql));
    await saveReceipt(sql, draft);
    return draft.id;
  }),
);

function applyEntry(sql: SqlConnection, receiptId: string, entry: ReceiptEntry): Promise<void> {
  return updateDraft(sql, receiptId, {
    ...extractEntry(entry),
    totalCents: parseAmount(entry.totalText).cents,
    tipCents: parseOptionalAmount(entry.tipText).cents,
  });
}

/** Does nothing if the receipt was deleted while the save was scheduled. */
export const saveEntry = withReceiptLock(
  ({ database }, receiptId: string, entry: ReceiptEntry): Promise<void> =>
    database.write(async (sql) => {
      if (await findReceipt(sql, receiptId)) await applyEntry(sql, receiptId, entry);
    }),
);

/** Deletes the receipt if it holds nothing that a new draft would not have. */
export async function discardUntouchedDraft(sql: SqlConnection, receiptId: string): Promise<void> {
  const receipt = await getReceipt(sql, receiptId);
  const createdOn = getRecordedDate(receipt.createdAtLocal);
  const newDraft = buildDraft(receiptId, parseCalendarDate(createdOn), await getSettings(sql));
  const isUntouched =
    receipt.revisionNumber === 0 &&
    isEqual(extractEntry(receipt), extractEntry(newDraft)) &&
    (await listBillPages(sql, receiptId)).length === 0;
  if (isUntouched) await deleteReceiptRows(sql, receiptId);
}

/** Runs when the user leaves the editor. `entry` is `null` if the last changes were discarded. */
export const finishEditing = withReceiptLock(
  async (context, receiptId: string, entry: ReceiptEntry | null): Promise<void> => {
    await context.database.write(async (sql) => {
      const receipt = await findReceipt(sql, receiptId);
      if (!receipt || !isEditable(receipt.status)) return;

      if (entry && !isEqual(extractEntry(entry), extractEntry(receipt)))
        await applyEntry(sql, receiptId, entry);
      await saveReusableValues(sql, context.system, receiptId);
      await deleteRemovedPages(sql);
      // A picked file that is still being checked has no row yet.
      if (!context.billMutex.isLocked()) await discardUntouchedDraft(sql, receiptId);
    });
    await deleteUnreferencedFiles(context);
  },
);
