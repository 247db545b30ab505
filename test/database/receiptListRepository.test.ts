import times from 'lodash/times';

import { RECEIPT_PAGE_SIZE } from '@/database/receiptListRepository';
import { createDraft } from '@/services/receipts/drafts';

import {
  addCompleteReceipt,
  addCorrection,
  addDraft,
  addSignedReceipt,
  correctReceipt,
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

describe('the month totals', () => {
  test('include the receipts that are not loaded', async () => {
    await Promise.all(
      times(RECEIPT_PAGE_SIZE + 2, () =>
        addSignedReceipt(services, { totalText: '20', tipText: '1' }),
      ),
    );

    expect((await readReceipts(services))[0].monthTotals).toEqual({
      signedCount: 32,
      totalCents: 64_000,
      tipCents: 3_200,
    });
  });

  test('count no draft, no earlier revision and no other month', async () => {
    await addCompleteReceipt(services);
    await addCorrection(services);
    await addSignedReceipt(services, { mealDate: '2025-02-28' });
    await correctReceipt(services, await addSignedReceipt(services), {
      mealDate: '2025-03-31',
      totalText: '50',
    });

    expect((await readReceipts(services))[0].monthTotals).toMatchObject({
      signedCount: 1,
      totalCents: 5_000,
    });
  });
});

test('the search is combined with the status filter', async () => {
  await addDraft(services, { placeName: 'Kaito' });
  await addCompleteReceipt(services);
  const expectedId = await addCompleteReceipt(services, { placeName: 'Kaito' });
  expect(await listIds({ query: 'kaito', status: 'complete' })).toEqual([expectedId]);
});
