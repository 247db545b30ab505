import { z } from 'zod';

import { MAX_OCCASION_LENGTH, MAX_TEXT_LENGTH, MIN_OCCASION_LENGTH } from '@/constants/limits';
import type { Translation } from '@/i18n/en';
import { cleanAddress } from '@/utils/address';
import { cleanText } from '@/utils/text';

export type ValidationKey = keyof Translation['validation'];

/** Schemas report translation keys as messages. This function only type-checks `key`. */
export function asValidationKey(key: ValidationKey): string {
  return key;
}

const textSchema = z.string().overwrite(cleanText);

export const optionalTextSchema = textSchema.max(MAX_TEXT_LENGTH, asValidationKey('textTooLong'));

export function createRequiredTextSchema(missingKey: ValidationKey): z.ZodString {
  return optionalTextSchema.min(1, missingKey);
}

export const occasionSchema = textSchema
  .min(1, asValidationKey('occasionMissing'))
  .min(MIN_OCCASION_LENGTH, asValidationKey('occasionTooShort'))
  .max(MAX_OCCASION_LENGTH, asValidationKey('occasionTooLong'));

export const addressSchema = z
  .string()
  .overwrite(cleanAddress)
  .min(1, asValidationKey('placeAddressMissing'))
  .max(MAX_TEXT_LENGTH, asValidationKey('textTooLong'));
