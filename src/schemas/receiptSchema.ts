import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { MAX_GUEST_COUNT } from '@/constants/limits';
import type { PageState } from '@/interfaces/bill';
import type { FavouriteToggles, Guest, ReceiptEntry } from '@/interfaces/models';
import { getToday } from '@/utils/calendarDate';
import { buildPersonKey, listParticipants } from '@/utils/participants';

import { findAmountErrors } from './amountRules';
import { favouriteSchemas, isValidPerson } from './favouriteSchema';
import {
  addressSchema,
  asValidationKey,
  createRequiredTextSchema,
  occasionSchema,
  optionalTextSchema,
  type ValidationKey,
} from './fields';

/** In the order in which the editor shows them. */
const CHECKED_FIELDS = [
  'bill',
  'mealDate',
  'foreignAmountText',
  'foreignCurrency',
  'totalText',
  'paidText',
  'tipText',
  'placeName',
  'placeAddress',
  'occasion',
  'hostName',
  'hostCompany',
  'guests',
] as const;

export type CheckedField = (typeof CHECKED_FIELDS)[number];

const fieldsSchema = z.object({
  mealDate: z.iso.date(asValidationKey('dateMissing')),
  dateEnteredOn: z.string(),
  foreignAmountText: z.string(),
  foreignCurrency: z.string(),
  totalText: z.string(),
  paidText: z.string(),
  tipText: z.string(),
  placeName: favouriteSchemas.place.shape.label,
  placeAddress: addressSchema,
  occasion: occasionSchema,
  hostName: createRequiredTextSchema('hostMissing'),
  hostCompany: optionalTextSchema,
  guests: z
    .array(z.custom<Guest>())
    .min(1, asValidationKey('guestsMissing'))
    .max(MAX_GUEST_COUNT, asValidationKey('tooManyGuests'))
    .refine((guests) => guests.every(isValidPerson), asValidationKey('guestInvalid')),
  favouriteToggles: z.custom<FavouriteToggles>(),
});

function isDateInFuture({ mealDate, dateEnteredOn }: ReceiptEntry): boolean {
  return mealDate > dateEnteredOn && mealDate > getToday();
}

function hasUniqueParticipants(entry: ReceiptEntry): boolean {
  const participants = listParticipants(entry);
  return uniqBy(participants, buildPersonKey).length === participants.length;
}

/** The part of the completeness check that concerns the form. */
export const receiptSchema = fieldsSchema.superRefine((entry, context) => {
  const errorByField: Partial<Record<CheckedField, ValidationKey | null>> = {
    ...findAmountErrors(entry),
    mealDate: isDateInFuture(entry) ? 'dateInFuture' : null,
    guests: hasUniqueParticipants(entry) ? null : 'hostIsGuest',
  };
  for (const [field, message] of Object.entries(errorByField)) {
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  }
});

export function listFailingBillFields(pageStates: PageState[]): CheckedField[] {
  const isComplete = pageStates.length > 0 && pageStates.every((state) => state === 'ready');
  return isComplete ? [] : ['bill'];
}

export function listFailingEntryFields(entry: ReceiptEntry): CheckedField[] {
  const issues = receiptSchema.safeParse(entry).error?.issues ?? [];
  return CHECKED_FIELDS.filter((field) => issues.some(({ path }) => path[0] === field));
}

/** The completeness check. */
export function listFailingFields(entry: ReceiptEntry, pageStates: PageState[]): CheckedField[] {
  return [...listFailingBillFields(pageStates), ...listFailingEntryFields(entry)];
}
