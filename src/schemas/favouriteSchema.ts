import { z } from 'zod';

import type { Person } from '@/interfaces/models';

import {
  addressSchema,
  createRequiredTextSchema,
  occasionSchema,
  optionalTextSchema,
} from './fields';

export const personSchema = z.object({
  name: createRequiredTextSchema('nameMissing'),
  company: optionalTextSchema,
});

/** The rules for a person, a place and an occasion, as a favourite and on a receipt. */
export const favouriteSchemas = {
  person: z.object({ label: personSchema.shape.name, detail: personSchema.shape.company }),
  place: z.object({
    label: createRequiredTextSchema('placeNameMissing'),
    detail: addressSchema,
  }),
  occasion: z.object({
    label: occasionSchema,
    detail: optionalTextSchema,
  }),
};

export type FavouriteValues = z.infer<typeof favouriteSchemas.person>;

export function isValidPerson(person: Person): boolean {
  return personSchema.safeParse(person).success;
}
