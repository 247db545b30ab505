import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import type { Language } from '@/interfaces/models';
import type { ForeignAmount } from '@/interfaces/revision';

import { cleanText } from './text';

type AmountError = 'amountInvalid' | 'amountDecimals' | 'amountTooHigh';
type ParsedAmount = { cents: number; error: null } | { cents: null; error: AmountError };

const CURRENCY_PATTERN = /^(€|euro?)|(€|euro?)$/gi;
/** The dash in "84,-" stands for zero cents. */
const ZERO_CENTS_PATTERN = /([.,]) ?[-–—]+$/;
const NUMBER_PATTERNS = [
  /^(?=.*\d)(\d*)(?:[.,](\d*))?$/, // 1234,56 or 1234.56
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,56
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234.56
  /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/, // 1 234,56 or 1'234.56
];

export function parseAmount(text: string, maxCents = MAX_AMOUNT_CENTS): ParsedAmount {
  const numberText = cleanText(text)
    .normalize('NFKC')
    .replace(CURRENCY_PATTERN, '')
    .trim()
    .replace(ZERO_CENTS_PATTERN, '$1');
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match) return { cents: null, error: 'amountInvalid' };

  const [, integerPart = '', decimals = ''] = match;
  // "1.234" is ambiguous: the point can be a decimal or a grouping separator.
  if (decimals.length > 2) return { cents: null, error: 'amountDecimals' };

  const cents = Number(integerPart.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (cents > maxCents) return { cents: null, error: 'amountTooHigh' };
  return { cents, error: null };
}

/** Like `parseAmount`, but empty text is 0. */
export function parseOptionalAmount(text: string): ParsedAmount {
  return cleanText(text) === '' ? { cents: 0, error: null } : parseAmount(text);
}

const CURRENCY_FORMATS: Record<Language, Intl.NumberFormat> = {
  de: new Intl.NumberFormat('de-DE', { style: 'currency', currency: 'EUR' }),
  en: new Intl.NumberFormat('en-GB', { style: 'currency', currency: 'EUR' }),
};

export function formatCents(cents: number, language: Language): string {
  return CURRENCY_FORMATS[language].format(cents / 100);
}

/** Returns the text that a user would type for `cents`. */
export function formatAmountInput(cents: number, language: Language): string {
  return (cents / 100).toFixed(2).replace('.', language === 'de' ? ',' : '.');
}

/** Bills in these currencies show no decimals. */
const WHOLE_UNIT_CURRENCIES = ['CLP', 'HUF', 'IDR', 'ISK', 'JPY', 'KRW', 'VND'];

export function formatForeignAmount(
  { cents, currency }: ForeignAmount,
  language: Language,
): string {
  const isWhole = WHOLE_UNIT_CURRENCIES.includes(currency) && cents % 100 === 0;
  const numberFormat = new Intl.NumberFormat(language, { minimumFractionDigits: isWhole ? 0 : 2 });
  return `${numberFormat.format(cents / 100)}\u00a0${currency}`;
}
