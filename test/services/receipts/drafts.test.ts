import { listCheckedPages, removePage } from '@/services/bill/pages';
import { buildDraft, createDraft, finishEditing, saveEntry } from '@/services/receipts/drafts';
import { changeSettings } from '@/services/settings';

import { buildEntry } from '../../support/builders';
import {
  addCompleteReceipt,
  addCorrection,
  addDraft,
  addPreparedPhoto,
  createServices,
  readPageLabels,
  readReceipt,
  readRevisions,
  readSettings,
  restartServices,
} from '../../support/services';

jest.useFakeTimers({ now: new Date('2026-12-31T23:30:00Z') });

let services;

beforeEach(async () => {
  services = await createServices();
});

test('a draft created at 00:30 on 1 January in Berlin is dated 1 January', async () => {
  expect((await readReceipt(services, await createDraft(services))).mealDate).toBe('2027-01-01');
});

test('a new draft has the host from the settings', async () => {
  const host = { hostName: 'Jonas Weber', hostCompany: 'Weber Consulting' };
  await changeSettings(services, host);
  expect(await readReceipt(services, await createDraft(services))).toMatchObject(host);
});

test('amounts are stored as cents', async () => {
  const receiptId = await addCompleteReceipt(services, { totalText: '1.234,56 €', tipText: '' });
  expect(await readReceipt(services, receiptId)).toMatchObject({
    status: 'complete',
    totalCents: 123456,
    tipCents: 0,
  });
});

test('an invalid amount is kept as typed and returns the receipt to draft', async () => {
  const receiptId = await addCompleteReceipt(services);
  await saveEntry(services, receiptId, buildEntry({ tipText: '12,3,4' }));
  expect(await readReceipt(services, receiptId)).toMatchObject({
    status: 'draft',
    tipText: '12,3,4',
    tipCents: null,
  });
});

test('an untouched draft is discarded at the next start', async () => {
  const receiptId = await createDraft(services);
  expect(await readReceipt(await restartServices(services), receiptId)).toBeNull();
});

test.each([
  { mealDate: '2026-12-24' },
  { tipText: '5' },
  { placeAddress: 'Köln' },
  { hostCompany: 'Helio AG' },
])('a draft with only %j is kept', async (changes) => {
  const draft = await readReceipt(services, await createDraft(services));
  await finishEditing(services, draft.id, { ...draft, ...changes });
  expect(await readReceipt(services, draft.id)).toMatchObject(changes);
});

test('a draft whose photo is still being stored is kept', async () => {
  const receiptId = await createDraft(services);

  await Promise.all([
    addPreparedPhoto(services, receiptId),
    finishEditing(services, receiptId, null),
  ]);

  expect(await readPageLabels(services, receiptId)).toEqual(['camera 0°']);
});

test('a correction is kept although all its content was removed', async () => {
  const receiptId = await addCorrection(services);
  await removePage(services, (await listCheckedPages(services, receiptId))[0]);

  await finishEditing(
    services,
    receiptId,
    buildDraft(receiptId, new Date(), await readSettings(services)),
  );

  expect(await readRevisions(services, receiptId)).toHaveLength(1);
});

test('the lines of a pasted address are stored with commas', async () => {
  const receiptId = await addDraft(services, {
    placeAddress: 'Lindenstraße 14,\r\n80331 München\nDeutschland\n',
  });

  expect((await readReceipt(services, receiptId)).placeAddress).toBe(
    'Lindenstraße 14, 80331 München, Deutschland',
  );
});
