// Hermes has no reliable Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import {
  MAX_AMOUNT_CENTS,
  MAX_BILL_PAGE_COUNT,
  MAX_BILL_PDF_BYTES,
  MAX_BILL_PDF_PAGE_COUNT,
  MAX_GUEST_COUNT,
  MAX_MAIL_ATTACHMENT_BYTES,
  MAX_MAIL_ATTACHMENT_COUNT,
  MAX_OCCASION_LENGTH,
  MAX_TEXT_LENGTH,
  MIN_OCCASION_LENGTH,
} from '@/constants/limits';
import type { Language } from '@/interfaces/models';
import { formatCents } from '@/utils/money';

import { de } from './de';
import { en, type Translation } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { de: { translation: de }, en: { translation: en } },
    initAsync: false,
    interpolation: {
      // React Native renders strings as text.
      escapeValue: false,
      defaultVariables: {
        maxAmount: formatCents(MAX_AMOUNT_CENTS, language),
        maxPageCount: MAX_BILL_PAGE_COUNT,
        maxPdfMegabytes: MAX_BILL_PDF_BYTES / 1e6,
        maxPdfPageCount: MAX_BILL_PDF_PAGE_COUNT,
        maxAttachmentCount: MAX_MAIL_ATTACHMENT_COUNT,
        maxMailMegabytes: MAX_MAIL_ATTACHMENT_BYTES / 1e6,
        maxGuestCount: MAX_GUEST_COUNT,
        maxOccasionLength: MAX_OCCASION_LENGTH,
        maxTextLength: MAX_TEXT_LENGTH,
        minOccasionLength: MIN_OCCASION_LENGTH,
      },
    },
  });
  return instance;
}
