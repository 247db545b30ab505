import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from '@/interfaces/models';

import { getRecordedDate } from './calendarDate';

const LOCALES = { de, en: enGB };

const PATTERNS = {
  day: { de: 'd', en: 'd' },
  month: { de: 'LLL', en: 'LLL' },
  dayMonth: { de: 'd. MMM', en: 'd MMM' },
  monthYear: { de: 'LLLL yyyy', en: 'LLLL yyyy' },
  date: { de: 'd. MMM yyyy', en: 'd MMM yyyy' },
  numericDate: { de: 'dd.MM.yyyy', en: 'dd/MM/yyyy' },
  weekdayDate: { de: 'EEE, d. MMM yyyy', en: 'EEE, d MMM yyyy' },
  dateTime: { de: 'd. MMM yyyy, HH:mm', en: 'd MMM yyyy, HH:mm' },
  monthName: { de: 'LLLL', en: 'LLLL' },
};

export type DateStyle = keyof typeof PATTERNS;

/** `isoText` is a calendar date or an ISO timestamp. The result is in the device's time zone. */
export function formatDate(isoText: string, style: DateStyle, language: Language): string {
  return format(parseISO(isoText), PATTERNS[style][language], { locale: LOCALES[language] });
}

/** Formats a calendar date or a local timestamp for the PDF and for mails, which are German. */
export function formatDocumentDate(isoText: string): string {
  return formatDate(getRecordedDate(isoText), 'numericDate', 'de');
}

/** Keeps the UTC offset of `localTimestamp`, whatever the device's time zone is. */
export function formatDocumentTime(localTimestamp: string): string {
  const time = localTimestamp.slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
  const offset = localTimestamp.slice(-'+HH:mm'.length);
  return `${formatDocumentDate(localTimestamp)} um ${time} Uhr (UTC${offset})`;
}
