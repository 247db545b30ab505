import { getSettings } from '@/database/settingsRepository';
import { saveReusableValues } from '@/services/favourites/favourites';

import { buildEntry, buildGuest } from '../../support/builders';
import { createServices, readFavourites } from '../../support/services';

const NO_TOGGLES = { place: false, occasion: false, guestIds: [] };

let services;

beforeEach(async () => {
  services = await createServices();
});

test('a toggled place is saved with its address', async () => {
  const entry = buildEntry({ placeName: ' Kaito ', placeAddress: 'Ring 1,  Köln' });
  await saveReusableValues(services, entry, { ...NO_TOGGLES, place: true });
  expect(await readFavourites(services, 'place')).toMatchObject([
    { label: 'Kaito', detail: 'Ring 1, Köln' },
  ]);
});

test('only toggled guests are saved', async () => {
  const guests = [buildGuest('Mia'), buildGuest('Emre')];
  await saveReusableValues(services, buildEntry({ guests }), {
    ...NO_TOGGLES,
    guestIds: [guests[1].id],
  });
  expect(await readFavourites(services, 'person')).toMatchObject([{ label: 'Emre' }]);
});

test('a toggled occasion that is empty is skipped', async () => {
  await saveReusableValues(services, buildEntry({ occasion: ' ' }), {
    ...NO_TOGGLES,
    occasion: true,
  });
  expect(await readFavourites(services, 'occasion')).toEqual([]);
});

test('only the first host is stored in the settings', async () => {
  await saveReusableValues(services, buildEntry({ hostName: 'Jonas Weber' }), NO_TOGGLES);
  await saveReusableValues(services, buildEntry({ hostName: 'Mia Schneider' }), NO_TOGGLES);
  expect((await services.database.read(getSettings)).hostName).toBe('Jonas Weber');
});
