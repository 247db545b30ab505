import compact from 'lodash/compact';

import { SMALL_INVOICE_LIMIT_CENTS } from '@/constants/limits';
import { findPossibleDuplicate, getReceipt } from '@/database/receiptRepository';
import { getSettings } from '@/database/settingsRepository';
import type { Receipt } from '@/interfaces/models';
import type { ServiceContext } from '@/services/serviceContext';
import { isVagueOccasion } from '@/utils/vagueOccasion';

import { suggestSigningCity } from './signingCity';

/** Something that endangers the deduction. No note prevents signing. */
export interface SigningNote {
  type: 'vagueOccasion' | 'hostOnBill' | 'possibleDuplicate';
  /** The occasion, or the place of the other receipt. */
  subject?: string;
}

export interface SigningPreview {
  receipt: Receipt;
  signingCity: string;
  notes: SigningNote[];
}

function listNotes({ occasion, totalCents }: Receipt, duplicate: Receipt | null): SigningNote[] {
  return compact<SigningNote>([
    isVagueOccasion(occasion) && { type: 'vagueOccasion', subject: occasion },
    (totalCents ?? 0) > SMALL_INVOICE_LIMIT_CENTS && { type: 'hostOnBill' },
    duplicate && { type: 'possibleDuplicate', subject: duplicate.placeName },
  ]);
}

export function getSigningPreview(
  { database }: ServiceContext,
  receiptId: string,
): Promise<SigningPreview> {
  return database.read(async (sql) => {
    const receipt = await getReceipt(sql, receiptId);
    return {
      receipt,
      signingCity: suggestSigningCity(receipt, (await getSettings(sql)).lastTypedCity),
      notes: listNotes(receipt, await findPossibleDuplicate(sql, receipt)),
    };
  });
}
