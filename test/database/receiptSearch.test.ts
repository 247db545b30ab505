import { assert, asyncProperty, constantFrom, nat, string } from 'fast-check';

import { createDraft, saveEntry } from '@/services/receipts/drafts';

import { buildEntry, buildGuest } from '../support/builders';
import { addDraft, createServices, readReceipts } from '../support/services';

let services;

beforeEach(async () => {
  services = await createServices();
});

async function searchIds(query) {
  return (await readReceipts(services, { query })).map(({ id }) => id);
}

const ANNA = { guests: [buildGuest('Dr. Anna Müller', 'Nordwerk GmbH')] };
const REGENSBURG_MEAL = {
  mealDate: '2026-03-12',
  placeAddress: 'Domplatz 3, 93047 Regensburg',
  totalText: '87,30',
  tipText: '7,70',
};

test.each([
  ...[
    'müller',
    'MÜLLER',
    'mueller',
    'muller',
    'mu\u0308ller',
    'Müller, Anna',
    'Müller,Anna',
    'nordw',
  ].map((query) => [query, ANNA]),
  ...[
    '12.03.',
    '12.3.2026',
    '12.03.26',
    '12/03/2026',
    '2026-03-12',
    '03/2026',
    '12. März',
    'maerz',
    'march 2026',
  ].map((query) => [query, REGENSBURG_MEAL]),
  ...['87,30', '87.3', '95.00', '€95', '95,- Euro', '12.03., 95,00 €', 'Regensburg'].map(
    (query) => [query, REGENSBURG_MEAL],
  ),
  ['1.234,56 EUR', { totalText: '1234.56' }],
  ['luigis', { placeName: "Luigi's" }],
  ['luigi’s', { placeName: 'Luigis' }],
  ['kickoff', { occasion: 'Kick-off' }],
  ['kick-off', { occasion: 'Kick off' }],
  ['Krämer&Söhne', { guests: [buildGuest('Tobias', 'Krämer & Söhne')] }],
  ['2.0', { occasion: 'Release 2.0' }],
  ['müller', { guests: [buildGuest('Tom Mueller')] }],
  ['yilmaz', { guests: [buildGuest('Emre Yılmaz')] }],
  ['weiss', { guests: [buildGuest('Weiß')] }],
  ['lukasz', { guests: [buildGuest('Łukasz Wójcik')] }],
  ['nguyen', { guests: [buildGuest('Nguyễn Thị Hà')] }],
  ['abschluss', { occasion: 'Projektabschluss' }],
  ['entwicklung', { occasion: 'Neuentwicklung' }],
  ['cafe', { placeName: 'Café Morgenrot' }],
  ['%', { occasion: '5 % Rabatt' }],
  ['_', { occasion: 'Projekt_7' }],
  ['(q1)', { occasion: 'Audit (Q1)' }],
])('the query "%s" finds only the receipt with %j', async (query, overrides) => {
  await addDraft(services, { guests: [], mealDate: '2026-12-03' });
  const expectedId = await addDraft(services, { guests: [], ...overrides });

  expect(await searchIds(query)).toEqual([expectedId]);
});

test("the PDF's reference finds its receipt", async () => {
  await addDraft(services);
  services.system.createUuid = () => 'ae9b21c4-0000';
  const expectedId = await addDraft(services);

  expect(await searchIds('AE9B21C4')).toEqual([expectedId]);
});

test.each(['7,30', '2.3.', '3,93'])(
  'the query "%s" does not match a part of another number',
  async (query) => {
    await addDraft(services, REGENSBURG_MEAL);

    expect(await searchIds(query)).toEqual([]);
  },
);

test('every substring of an occasion finds its receipt', async () => {
  const receiptId = await createDraft(services);
  const occasions = string({ unit: constantFrom(...'aoueeäöüÄßsİı-( %'), maxLength: 12 });

  await assert(
    asyncProperty(occasions, nat(6), nat(12), async (occasion, start, end) => {
      await saveEntry(
        services,
        receiptId,
        buildEntry({ occasion, placeName: '', placeAddress: '', guests: [] }),
      );
      expect(await searchIds(occasion.slice(start, end))).toEqual([receiptId]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
