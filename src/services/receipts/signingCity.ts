import { subHours } from 'date-fns/subHours';

import { updateSettings } from '@/database/settingsRepository';
import type { Receipt } from '@/interfaces/models';
import { withReceiptLock } from '@/services/withReceiptLock';
import { extractCity } from '@/utils/address';
import { getToday, toCalendarDate } from '@/utils/calendarDate';
import { cleanText } from '@/utils/text';

import { updateDraft } from './updateReceipt';

/** Until this hour of the next morning, the host is assumed to be in the restaurant's town. */
const END_OF_EVENING_HOUR = 5;

export function suggestSigningCity(
  { signingCity, mealDate, placeAddress }: Receipt,
  lastTypedCity: string,
): string {
  if (signingCity !== null) return signingCity;
  const eveningDate = toCalendarDate(subHours(new Date(), END_OF_EVENING_HOUR));
  const isAtRestaurant = mealDate === getToday() || mealDate === eveningDate;
  return isAtRestaurant ? extractCity(placeAddress) : lastTypedCity;
}

/** Only for a town that the user typed, so that a prefilled one never reaches another receipt. */
export const saveSigningCity = withReceiptLock(
  ({ database }, receiptId: string, text: string): Promise<void> =>
    database.write(async (sql) => {
      const signingCity = cleanText(text);
      await updateDraft(sql, receiptId, { signingCity });
      await updateSettings(sql, { lastTypedCity: signingCity });
    }),
);
