import range from 'lodash/range';

import type { AmountTexts, Language } from '@/interfaces/models';

import { formatAmountInput, parseAmount } from './money';

interface RoundAmount {
  paidCents: number;
  tipPercent: number;
}

const MIN_TIP_RATE = 0.04;
const MAX_TIP_RATE = 0.11;
const MAX_ROUND_AMOUNT_COUNT = 3;

/** From €5,000 down to €0.50. */
const ROUNDING_STEPS_CENTS = [
  ...[100_000, 10_000, 1_000, 100].flatMap((unit) => [5 * unit, 2 * unit, unit]),
  50,
];

/** The amount paid has no limit of its own: the tip's limit applies. */
export function parsePaidAmount(paidText: string): ReturnType<typeof parseAmount> {
  return parseAmount(paidText, Number.MAX_SAFE_INTEGER);
}

/** Returns the amounts that follow from the user's change of `editedField`. */
export function reconcileAmounts(
  { totalText, tipText, paidText }: AmountTexts,
  editedField: keyof AmountTexts,
  language: Language,
): AmountTexts {
  const keepsTip = editedField === 'tipText' || (editedField === 'totalText' && paidText === '');
  if (keepsTip) return { totalText, tipText, paidText: '' };

  const totalCents = parseAmount(totalText).cents;
  const paidCents = parsePaidAmount(paidText).cents;
  const hasTip = totalCents !== null && paidCents !== null && paidCents > totalCents;
  return {
    totalText,
    paidText,
    tipText: hasTip ? formatAmountInput(paidCents - totalCents, language) : '',
  };
}

/** Returns the text of "Paid incl. tip": as typed, or the sum if a tip was typed. */
export function getDisplayedPaidText(
  { totalText, tipText, paidText }: AmountTexts,
  language: Language,
): string {
  const totalCents = parseAmount(totalText).cents;
  const tipCents = parseAmount(tipText).cents;
  const isCalculated = paidText === '' && totalCents !== null && tipCents !== null;
  return isCalculated ? formatAmountInput(totalCents + tipCents, language) : paidText;
}

/** Returns up to three round amounts that include a tip of about 5 to 10%. */
export function suggestRoundAmounts(totalCents: number): RoundAmount[] {
  const amountsByStep = ROUNDING_STEPS_CENTS.map((step) =>
    range(
      Math.ceil((totalCents * (1 + MIN_TIP_RATE)) / step) * step,
      totalCents * (1 + MAX_TIP_RATE),
      step,
    ),
  );
  // The largest step that leaves a choice.
  const amounts = amountsByStep.find(({ length }) => length > 1) ?? amountsByStep.at(-1) ?? [];

  return amounts.slice(0, MAX_ROUND_AMOUNT_COUNT).map((paidCents) => ({
    paidCents,
    tipPercent: Math.round((100 * (paidCents - totalCents)) / totalCents),
  }));
}
