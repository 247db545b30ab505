import type { TFunction } from 'i18next';

import type { Translation } from './en';

export function describeMissingFields(
  t: TFunction,
  fields: (keyof Translation['missing'])[],
): string {
  return t('receipts.missing', { fields: fields.map((field) => t(`missing.${field}`)).join(', ') });
}
