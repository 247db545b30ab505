import { assert, asyncProperty, constantFrom, nat, string } from 'fast-check';

import { RECEIPT_PAGE_SIZE } from '@/database/receiptRepository';
import { createDraft, saveEntry } from '@/services/receipts/drafts';

import { buildEntry, buildGuest } from '../support/builders';
import {
  addCompleteReceipt,
  addDraft,
  addSignedReceipt,
  createServices,
  readReceipts,
} from '../support/services';

jest.useFakeTimers();

let services;

beforeEach(async () => {
  services = await createServices();
});

async function listIds(options?) {
  return (await readReceipts(services, options)).map(({ id }) => id);
}

test('receipts are sorted by meal date, then by creation time, descending', async () => {
  const lunchId = await addDraft(services, { mealDate: '2025-03-07' });
  jest.advanceTimersByTime(1);
  const dinnerId = await addDraft(services, { mealDate: '2025-03-07' });
  jest.advanceTimersByTime(1);
  const earlierMealId = await addDraft(services, { mealDate: '2025-02-01' });
  expect(await listIds()).toEqual([dinnerId, lunchId, earlierMealId]);
});

test('pages contain each receipt once, even if the creation times are equal', async () => {
  const ids = await Promise.all(
    Array.from({ length: RECEIPT_PAGE_SIZE + 5 }, () => createDraft(services)),
  );
  const firstPage = await readReceipts(services);
  const secondPage = await readReceipts(services, { cursor: firstPage.at(-1) });
  expect(firstPage).toHaveLength(RECEIPT_PAGE_SIZE);
  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(ids.sort());
});

test('the list loads no signature', async () => {
  await addSignedReceipt(services);
  expect((await readReceipts(services))[0]).not.toHaveProperty('signatureSvg');
});

test('the search is combined with the status filter', async () => {
  await addDraft(services, { placeName: 'Kaito' });
  await addCompleteReceipt(services);
  const expectedId = await addCompleteReceipt(services, { placeName: 'Kaito' });
  expect(await listIds({ query: 'kaito', status: 'complete' })).toEqual([expectedId]);
});

const ANNA = { guests: [buildGuest('Dr. Anna Müller', 'Nordwerk GmbH')] };

test.each([
  ...['müller', 'MÜLLER', 'mueller', 'muller', 'mu\u0308ller', 'müller anna', 'nordw'].map(
    (query) => [query, ANNA],
  ),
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
  ["'", { placeName: 'Luigi’s' }],
  ['(', { occasion: 'Audit (Q1)' }],
])('the query "%s" finds only the receipt with %j', async (query, overrides) => {
  await addDraft(services, { guests: [] });
  const expectedId = await addDraft(services, { guests: [], ...overrides });
  expect(await listIds({ query })).toEqual([expectedId]);
});

test('every substring of an occasion finds its receipt', async () => {
  const receiptId = await createDraft(services);
  const occasions = string({ unit: constantFrom(...'aoueeäöüÄßsİı-( %'), maxLength: 12 });
  await assert(
    asyncProperty(occasions, nat(6), nat(12), async (occasion, start, end) => {
      await saveEntry(services, receiptId, buildEntry({ occasion, placeName: '', guests: [] }));
      expect(await listIds({ query: occasion.slice(start, end) })).toEqual([receiptId]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
