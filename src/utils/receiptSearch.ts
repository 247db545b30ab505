import uniq from 'lodash/uniq';

import type { MealValues, Receipt } from '@/interfaces/models';

import { formatDate, formatDocumentDate } from './dateFormat';
import { formatAmountInput } from './money';
import { getReference } from './receiptReference';
import {
  buildSearchKey,
  listSpellings,
  type SearchTerm,
  splitAtPunctuation,
  splitSearchWords,
} from './search';
import { parsePaidAmount } from './tip';

type SearchableFields = Omit<MealValues, 'hostName' | 'hostCompany'> &
  Pick<Receipt, 'id' | 'totalCents' | 'tipCents'>;

const CURRENCY_AFTER_NUMBER_PATTERN = /([\d-]) ?euro?\b/gi;
const PUNCTUATED_NUMBER_PATTERN = /^€?\d+([.,/-]\d+)+[./€]?$/;

/** Like `buildSearchKey`, with the reference, the date, the month's names and the amounts. */
export function buildReceiptSearchKey(receipt: SearchableFields): string {
  const { mealDate, totalCents, tipCents } = receipt;
  const textKey = buildSearchKey([
    receipt.placeName,
    receipt.placeAddress,
    receipt.occasion,
    ...receipt.guests.flatMap(({ name, company }) => [name, company]),
    formatDate(mealDate, 'monthName', 'de'),
    formatDate(mealDate, 'monthName', 'en'),
    getReference(receipt.id),
  ]);
  const amounts = totalCents === null ? [] : uniq([totalCents, totalCents + (tipCents ?? 0)]);
  return [
    textKey,
    formatDocumentDate(mealDate),
    ...amounts.map((cents) => formatAmountInput(cents, 'de')),
  ].join(' ');
}

/** Reads "12.3.", "12/03/26", "2026-03-12", "3/2026" and "2026-03" as parts of " 12.03.2026". */
function listDateSpellings(numbers: string[]): string[] {
  const isYearFirst = numbers[0]?.length === 'YYYY'.length;
  const [first = '', second = '', year = ''] = isYearFirst ? [...numbers].reverse() : numbers;
  if (second.length === 'YYYY'.length) return [`.${first.padStart(2, '0')}.${second}`];

  const dayAndMonth = ` ${first.padStart(2, '0')}.${second.padStart(2, '0')}.`;
  return [dayAndMonth + year, `${dayAndMonth}20${year}`];
}

/** "12.03" can be a date, an amount or part of a text. */
function listNumberSpellings(word: string): SearchTerm {
  const numbers = splitAtPunctuation(word);
  const { cents } = parsePaidAmount(word);
  return [
    ` ${numbers.join(' ')} `,
    ...(cents === null ? [] : [` ${formatAmountInput(cents, 'de')}`]),
    ...(/[,€]/.test(word) ? [] : listDateSpellings(numbers)),
  ];
}

export function parseReceiptQuery(query: string): SearchTerm[] {
  return uniq(splitSearchWords(query.replace(CURRENCY_AFTER_NUMBER_PATTERN, '$1'))).map((word) =>
    PUNCTUATED_NUMBER_PATTERN.test(word) ? listNumberSpellings(word) : listSpellings(word),
  );
}
