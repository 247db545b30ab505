import { listFailingFields, receiptSchema } from '@/schemas/receiptSchema';
import { buildDraft } from '@/services/receipts/drafts';

import { buildEntry, buildGuest, buildGuests } from '../support/builders';

// 00:30 on 1 January in Berlin.
jest.useFakeTimers({ now: new Date('2026-12-31T23:30:00Z') });

function findFirstIssue(overrides) {
  return receiptSchema.safeParse(buildEntry(overrides)).error?.issues[0];
}

test.each([
  ["today's date shortly after midnight", { mealDate: '2027-01-01' }],
  [
    'a date that was today where it was entered',
    { mealDate: '2027-01-02', dateEnteredOn: '2027-01-02' },
  ],
  ['an amount paid that equals the total', { paidText: '186,40', tipText: '' }],
  ['a large foreign amount', { foreignAmountText: '3.250.000', foreignCurrency: 'idr' }],
  ['an empty tip', { tipText: '' }],
  ['a tip equal to the total', { totalText: '20', tipText: '20,00' }],
  ['100 guests', { guests: buildGuests(100) }],
  ['a 200-character name', { placeName: 'x'.repeat(200) }],
  ['a 500-character occasion', { occasion: 'x'.repeat(500) }],
  [
    'one name at two companies',
    { guests: ['A', 'B'].map((company) => buildGuest('Thomas Müller', company)) },
  ],
])('the check accepts %s', (_description, overrides) => {
  expect(findFirstIssue(overrides)).toBeUndefined();
});

test.each([
  ['dateMissing', 'mealDate', ''],
  ['dateInFuture', 'mealDate', '2027-01-02'],
  ['placeNameMissing', 'placeName', '  '],
  ['placeAddressMissing', 'placeAddress', ''],
  ['textTooLong', 'placeAddress', 'x'.repeat(201)],
  ['occasionMissing', 'occasion', ''],
  ['occasionTooShort', 'occasion', ' ab '],
  ['occasionTooLong', 'occasion', 'x'.repeat(501)],
  ['hostMissing', 'hostName', ''],
  ['guestsMissing', 'guests', []],
  ['guestInvalid', 'guests', [buildGuest(' ')]],
  ['tooManyGuests', 'guests', buildGuests(101)],
  ['hostIsGuest', 'guests', [buildGuest('jonas weber', 'Weber Consulting')]],
  ['totalMissing', 'totalText', ''],
  ['totalZero', 'totalText', '0,00'],
  ['amountDecimals', 'totalText', '1.234'],
  ['amountInvalid', 'tipText', '-5'],
  ['tipTooHigh', 'tipText', '186,41'],
  ['paidTooLow', 'paidText', '186,39'],
  ['tipTooHigh', 'paidText', '372,81'],
  ['amountInvalid', 'paidText', 'viel'],
])('the check reports %s at %s', (expectedMessage, field, value) => {
  expect(findFirstIssue({ [field]: value })).toMatchObject({
    path: [field],
    message: expectedMessage,
  });
});

test.each([
  ['286,50', '', 'currencyInvalid'],
  ['286,50', '$', 'currencyInvalid'],
  ['286,50', 'eur', 'currencyInvalid'],
  ['', 'CHF', 'foreignAmountMissing'],
  ['12.000', 'JPY', 'amountDecimals'],
])(
  'the foreign amount "%s" with the currency "%s" gives %s',
  (foreignAmountText, foreignCurrency, expectedMessage) => {
    expect(findFirstIssue({ foreignAmountText, foreignCurrency }).message).toBe(expectedMessage);
  },
);

test('a new draft fails at every required field', () => {
  const draft = buildDraft('id', new Date(), { hostName: '', hostCompany: '' });

  expect(listFailingFields(draft, [])).toEqual([
    'bill',
    'totalText',
    'placeName',
    'placeAddress',
    'occasion',
    'hostName',
    'guests',
  ]);
});

test.each(['preparing', 'failed', 'fileDamaged'])(
  'a page in the state %s fails the bill',
  (state) => {
    expect(listFailingFields(buildEntry(), ['ready', state])).toEqual(['bill']);
  },
);

test('the tip is compared with the total although another field fails', () => {
  expect(listFailingFields(buildEntry({ occasion: '', tipText: '500' }), ['ready'])).toEqual([
    'tipText',
    'occasion',
  ]);
});
