import { array, assert, constantFrom, integer, property, tuple } from 'fast-check';
import clamp from 'lodash/clamp';

import { MAX_AMOUNT_CENTS } from '@/constants/limits';
import { formatAmountInput, parseAmount } from '@/utils/money';
import { getDisplayedPaidText, reconcileAmounts, suggestRoundAmounts } from '@/utils/tip';

const FIELDS = ['totalText', 'tipText', 'paidText'];

/** Returns the three texts that the editor shows after `edits`. */
function applyEdits(...edits) {
  let amounts = { totalText: '', tipText: '', paidText: '' };
  for (const [field, text] of edits)
    amounts = reconcileAmounts({ ...amounts, [field]: text }, field, 'de');
  return { ...amounts, paidText: getDisplayedPaidText(amounts, 'de') };
}

test('paying 120 for 109,40 gives a tip of 10,60', () => {
  expect(applyEdits(['totalText', '109,40'], ['paidText', '120']).tipText).toBe('10,60');
});

test('a tip of 10,60 on 109,40 gives 120,00 paid', () => {
  expect(applyEdits(['totalText', '109,40'], ['tipText', '10,60']).paidText).toBe('120,00');
});

test('a new total keeps the amount paid if that was edited last', () => {
  expect(applyEdits(['tipText', '5'], ['paidText', '120'], ['totalText', '110'])).toMatchObject({
    paidText: '120',
    tipText: '10,00',
  });
});

test('a new total keeps the tip if that was edited last', () => {
  expect(applyEdits(['paidText', '120'], ['tipText', '5'], ['totalText', '110'])).toMatchObject({
    paidText: '115,00',
    tipText: '5',
  });
});

test('clearing the amount paid clears the tip', () => {
  expect(applyEdits(['totalText', '110'], ['tipText', '5'], ['paidText', ''])).toMatchObject({
    paidText: '',
    tipText: '',
  });
});

test('after any sequence of edits, total + tip = paid unless less than the total was paid', () => {
  const texts = integer({ min: 0, max: 30_000 }).map((cents) =>
    cents % 7 === 0 ? '' : String(cents / 100),
  );

  assert(
    property(array(tuple(constantFrom(...FIELDS), texts)), (edits) => {
      const amounts = applyEdits(...edits);
      const [total, tip, paid] = FIELDS.map((field) => parseAmount(amounts[field]).cents);
      if (total !== null) expect(total + (tip ?? 0)).toBe(Math.max(total, paid ?? total));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [18_640, [19_500, 20_000, 20_500]],
  [10_940, [11_500, 12_000]],
  [3_820, [4_000, 4_200]],
  [320, [350]],
  [0, []],
])('a total of %d cents gets the round amounts %j', (totalCents, expectedAmounts) => {
  expect(suggestRoundAmounts(totalCents).map(({ paidCents }) => paidCents)).toEqual(
    expectedAmounts,
  );
});

test('every round amount gives a valid tip of 4 to 11%', () => {
  assert(
    property(integer({ min: 1, max: MAX_AMOUNT_CENTS }), (totalCents) => {
      for (const { paidCents, tipPercent } of suggestRoundAmounts(totalCents)) {
        const { tipText } = applyEdits(
          ['totalText', formatAmountInput(totalCents, 'de')],
          ['paidText', formatAmountInput(paidCents, 'de')],
        );
        expect(parseAmount(tipText).cents).toBe(paidCents - totalCents);
        expect(clamp(tipPercent, 4, 11)).toBe(tipPercent);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
