import { useTranslation } from 'react-i18next';

import type { Language } from '@/interfaces/models';
import { type DateStyle, formatDate } from '@/utils/dateFormat';
import { formatCents } from '@/utils/money';

interface Formatters {
  language: Language;
  formatCents: (cents: number) => string;
  formatDate: (isoText: string, style: DateStyle) => string;
}

/** Returns the formatters for the interface language. */
export function useFormat(): Formatters {
  const language = useTranslation().i18n.language as Language;
  return {
    language,
    formatCents: (cents) => formatCents(cents, language),
    formatDate: (isoText, style) => formatDate(isoText, style, language),
  };
}
