import { assert, constantFrom, integer, property } from 'fast-check';

import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { formatCents, parseAmount, parseOptionalAmount } from '@/utils/money';

test.each([
  ...['84,50', '84.50', '84,5', ' 84,50 € ', '€84.50', '84,50 EUR', '84,50 Euro'].map((text) => [
    8450,
    text,
  ]),
  ...['84', '84,', '84,-', '84,–', '84.- €'].map((text) => [8400, text]),
  ...['1.234,56', '1,234.56', '1 234,56', '1\u202f234,56', '1’234.56'].map((text) => [
    123456,
    text,
  ]),
  [1999, '19,99'],
  [50, ',50'],
  [1999, '\u200e19,99\u00a0€'],
  [123400, '1.234,-'],
  [9999999, '99.999,99'],
])('parseAmount returns %i cents for "%s"', (expectedCents, text) => {
  expect(parseAmount(text)).toEqual({ cents: expectedCents, error: null });
});

test.each([
  ...['100000', '1.000.000'].map((text) => ['amountTooHigh', text]),
  ...['1.234', '12,345'].map((text) => ['amountDecimals', text]),
  ...['-5', '1e3', '12,3,4', 'abc', '', ',', '84 50', '8€4', '1.23,45'].map((text) => [
    'amountInvalid',
    text,
  ]),
])('parseAmount reports %s for "%s"', (expectedError, text) => {
  expect(parseAmount(text)).toEqual({ cents: null, error: expectedError });
});

test('parseOptionalAmount returns 0 cents for blank text', () => {
  expect(parseOptionalAmount(' ').cents).toBe(0);
});

test('parseAmount inverts formatCents in both languages', () => {
  assert(
    property(
      integer({ min: 0, max: MAX_AMOUNT_CENTS }),
      constantFrom('de', 'en'),
      (cents, language) => {
        expect(parseAmount(formatCents(cents, language)).cents).toBe(cents);
      },
    ),
    { seed: 1 },
  );
});
