import isEqual from 'lodash/isEqual';

import type { SignedValues } from '@/interfaces/revision';

/** The labels are those of the PDF, in its order. */
const VALUE_GETTERS: Record<string, (values: SignedValues) => unknown> = {
  'Tag der Bewirtung': ({ mealDate }) => mealDate,
  'Ort der Bewirtung': ({ placeName, placeAddress }) => [placeName, placeAddress],
  Anlass: ({ occasion }) => occasion,
  Rechnungsbetrag: ({ totalCents, foreignAmount }) => [totalCents, foreignAmount],
  Trinkgeld: ({ tipCents }) => tipCents,
  'Bewirtende Person': ({ hostName, hostCompany }) => [hostName, hostCompany],
  Gäste: ({ guests }) => guests.map(({ name, company }) => [name, company]),
  Anlagen: ({ billPaths }) => billPaths,
};

export function listChangedFields(previousValues: SignedValues, values: SignedValues): string[] {
  return Object.entries(VALUE_GETTERS)
    .filter(([, getValue]) => !isEqual(getValue(previousValues), getValue(values)))
    .map(([label]) => label);
}
