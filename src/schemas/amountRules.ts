import { MAX_FOREIGN_AMOUNT_CENTS } from '@/constants/limits';
import type { AmountTexts, ReceiptEntry } from '@/interfaces/models';
import { parseAmount, parseOptionalAmount } from '@/utils/money';
import { cleanText } from '@/utils/text';
import { parsePaidAmount } from '@/utils/tip';

import type { ValidationKey } from './fields';

type Amounts = AmountTexts & Pick<ReceiptEntry, 'foreignAmountText' | 'foreignCurrency'>;

function findTotalError({ totalText }: Amounts): ValidationKey | null {
  if (cleanText(totalText) === '') return 'totalMissing';
  const { cents, error } = parseAmount(totalText);
  return cents === 0 ? 'totalZero' : error;
}

function findPaidError({ totalText, paidText }: Amounts): ValidationKey | null {
  if (cleanText(paidText) === '') return null;
  const { cents, error } = parsePaidAmount(paidText);
  const totalCents = parseAmount(totalText).cents;
  // A total that is missing or invalid has its own message.
  if (error || !totalCents) return error;
  if (cents < totalCents) return 'paidTooLow';
  return cents - totalCents > totalCents ? 'tipTooHigh' : null;
}

function findTipError({ totalText, tipText, paidText }: Amounts): ValidationKey | null {
  // The message about a calculated tip belongs to the amount paid.
  if (paidText !== '') return null;
  const { cents, error } = parseOptionalAmount(tipText);
  const totalCents = parseAmount(totalText).cents;
  if (error || !totalCents) return error;
  return cents > totalCents ? 'tipTooHigh' : null;
}

function findForeignAmountError({
  foreignAmountText,
  foreignCurrency,
}: Amounts): ValidationKey | null {
  if (cleanText(foreignAmountText) === '')
    return cleanText(foreignCurrency) ? 'foreignAmountMissing' : null;
  const { cents, error } = parseAmount(foreignAmountText, MAX_FOREIGN_AMOUNT_CENTS);
  if (cents === 0) return 'foreignAmountMissing';
  // The message for amountTooHigh names the limit in euros.
  return error === 'amountTooHigh' ? 'amountInvalid' : error;
}

function findCurrencyError({ foreignAmountText, foreignCurrency }: Amounts): ValidationKey | null {
  const code = cleanText(foreignCurrency).toUpperCase();
  if (code === '' && cleanText(foreignAmountText) === '') return null;
  return /^[A-Z]{3}$/.test(code) && code !== 'EUR' ? null : 'currencyInvalid';
}

export function findAmountErrors(amounts: Amounts): Record<keyof Amounts, ValidationKey | null> {
  return {
    foreignAmountText: findForeignAmountError(amounts),
    foreignCurrency: findCurrencyError(amounts),
    totalText: findTotalError(amounts),
    paidText: findPaidError(amounts),
    tipText: findTipError(amounts),
  };
}
