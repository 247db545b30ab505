import { FAVOURITE_KINDS } from '@/interfaces/models';
import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { createDraft, finishEditing } from '@/services/receipts/drafts';

import { buildEntry, buildGuest } from '../../support/builders';
import {
  addDraft,
  addFavourite,
  addSignedReceipt,
  correctReceipt,
  createServices,
  readFavourites,
  readReceipt,
  readSettings,
  restartServices,
} from '../../support/services';

const ALL_TOGGLES = {
  place: true,
  occasion: true,
  guestIds: buildEntry().guests.map(({ id }) => id),
};

let services;

beforeEach(async () => {
  services = await createServices();
});

async function enterAndLeave(overrides?) {
  const receiptId = await createDraft(services);
  await finishEditing(services, receiptId, buildEntry(overrides));
  return receiptId;
}

async function readAllFavourites() {
  return (await Promise.all(FAVOURITE_KINDS.map((kind) => readFavourites(services, kind)))).flat();
}

test.each([
  ['leaving', enterAndLeave],
  ['signing', (overrides) => addSignedReceipt(services, overrides)],
])('%s saves the toggled guest, place and occasion', async (_description, finishReceipt) => {
  await finishReceipt({
    favouriteToggles: ALL_TOGGLES,
    guests: [...buildEntry().guests, buildGuest('Mia')],
  });

  expect(await readAllFavourites()).toMatchObject([
    { label: 'Dr. Anna Müller', detail: 'Nordwerk GmbH' },
    { label: 'Trattoria da Lucia', detail: 'Lindenstraße 14, 80331 München' },
    { label: 'Abstimmung Rahmenvertrag' },
  ]);
});

test('deleting a draft saves neither its favourites nor its host', async () => {
  const receiptId = await addDraft(services, { favouriteToggles: ALL_TOGGLES });

  await deleteReceipt(services, receiptId);
  await finishEditing(services, receiptId, buildEntry({ favouriteToggles: ALL_TOGGLES }));

  expect(await readAllFavourites()).toEqual([]);
  expect((await readSettings(services)).hostName).toBe('');
});

test('the switches are still on after a restart', async () => {
  const receiptId = await addDraft(services, { favouriteToggles: ALL_TOGGLES });

  expect((await readReceipt(await restartServices(services), receiptId)).favouriteToggles).toEqual(
    ALL_TOGGLES,
  );
});

test('only the switch of a place without an address stays on', async () => {
  const receiptId = await enterAndLeave({ favouriteToggles: ALL_TOGGLES, placeAddress: '' });

  expect((await readReceipt(services, receiptId)).favouriteToggles).toEqual({
    place: true,
    occasion: false,
    guestIds: [],
  });
});

test('a toggled occasion that is empty is skipped', async () => {
  await enterAndLeave({ favouriteToggles: ALL_TOGGLES, occasion: ' ' });

  expect(await readFavourites(services, 'occasion')).toEqual([]);
});

test('only the first host is stored in the settings', async () => {
  await enterAndLeave({ hostName: 'Jonas Weber' });
  await enterAndLeave({ hostName: 'Mia Schneider' });

  expect((await readSettings(services)).hostName).toBe('Jonas Weber');
});

test('a receipt counts a favourite once, however often it is finished', async () => {
  await addFavourite(services, 'occasion', 'Abstimmung Rahmenvertrag');

  await correctReceipt(services, await addSignedReceipt(services));

  expect(await readAllFavourites()).toMatchObject([{ useCount: 1 }]);
});

test('a favourite that was replaced before leaving is not counted', async () => {
  await addFavourite(services, 'occasion', 'Messe');

  await finishEditing(services, await addDraft(services, { occasion: 'Messe' }), buildEntry());

  expect(await readAllFavourites()).toMatchObject([{ useCount: 0 }]);
});
