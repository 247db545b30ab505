import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { MAX_GUEST_COUNT } from '@/constants/limits';
import type { Guest } from '@/interfaces/models';
import { getToday } from '@/utils/calendarDate';
import { parseOptionalAmount } from '@/utils/money';
import { buildPersonKey, listParticipants } from '@/utils/participants';

import { favouriteSchemas, isValidPerson } from './favouriteSchema';
import { createRequiredTextSchema, occasionSchema, optionalTextSchema, asValidationKey } from './fields';

const amountSchema = z.string().superRefine((text, context) => {
  const { error } = parseOptionalAmount(text);
  if (error) context.addIssue({ code: 'custom', message: asValidationKey(error) });
});

const fieldsSchema = z.object({
  billPhotoUri: z
    .string()
    .nullable()
    .refine((uri): boolean => uri !== null, asValidationKey('photoMissing')),
  mealDate: z.iso
    .date(asValidationKey('dateMissing'))
    .refine((date) => date <= getToday(), asValidationKey('dateInFuture')),
  placeName: favouriteSchemas.place.shape.label,
  placeAddress: favouriteSchemas.place.shape.detail,
  occasion: occasionSchema,
  hostName: createRequiredTextSchema('hostMissing'),
  hostCompany: optionalTextSchema,
  guests: z
    .array(z.custom<Guest>())
    .min(1, asValidationKey('guestsMissing'))
    .max(MAX_GUEST_COUNT, asValidationKey('tooManyGuests'))
    .refine((guests) => guests.every(isValidPerson), asValidationKey('guestInvalid')),
  totalText: amountSchema
    .refine((text) => text.trim() !== '', asValidationKey('totalMissing'))
    .refine((text) => parseOptionalAmount(text).cents !== 0, asValidationKey('totalZero')),
  tipText: amountSchema,
});

type CheckedFields = z.infer<typeof fieldsSchema>;
export type CheckedField = keyof CheckedFields;

/** In the order in which the editor shows them. */
export const CHECKED_FIELDS: CheckedField[] = fieldsSchema.keyof().options;

function isTipWithinTotal({ totalText, tipText }: CheckedFields): boolean {
  const totalCents = parseOptionalAmount(totalText).cents;
  const tipCents = parseOptionalAmount(tipText).cents;
  // An amount that is missing or invalid has its own message.
  return !totalCents || !tipCents || tipCents <= totalCents;
}

function hasUniqueParticipants(fields: CheckedFields): boolean {
  const participants = listParticipants(fields);
  return uniqBy(participants, buildPersonKey).length === participants.length;
}

/** The completeness check. */
export const receiptSchema = fieldsSchema
  .refine(isTipWithinTotal, { path: ['tipText'], error: asValidationKey('tipTooHigh') })
  .refine(hasUniqueParticipants, { path: ['guests'], error: asValidationKey('hostIsGuest') });

export function listFailingFields(fields: CheckedFields): CheckedField[] {
  const issues = receiptSchema.safeParse(fields).error?.issues ?? [];
  return uniq(issues.map((issue) => issue.path[0] as CheckedField));
}
