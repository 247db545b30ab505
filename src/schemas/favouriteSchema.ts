import { z } from 'zod';

import type { Person } from '@/interfaces/models';

import { createRequiredTextSchema, occasionSchema, optionalTextSchema } from './fields';

/** The rules for a person, a place and an occasion, as a favourite and on a receipt. */
export const favouriteSchemas = {
  person: z.object({
    label: createRequiredTextSchema('nameMissing'),
    detail: optionalTextSchema,
  }),
  place: z.object({
    label: createRequiredTextSchema('placeNameMissing'),
    detail: createRequiredTextSchema('placeAddressMissing'),
  }),
  occasion: z.object({
    label: occasionSchema,
    detail: optionalTextSchema,
  }),
};

export type FavouriteValues = z.infer<typeof favouriteSchemas.person>;

export function isValidPerson({ name, company }: Person): boolean {
  return favouriteSchemas.person.safeParse({ label: name, detail: company }).success;
}
