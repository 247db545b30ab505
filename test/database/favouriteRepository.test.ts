import { deleteFavourite, saveFavourite } from '@/database/favouriteRepository';

import {
  addFavourite,
  addSignedReceipt,
  createServices,
  readFavourites,
  readReceipt,
} from '../support/services';

let services;

beforeEach(async () => {
  services = await createServices();
});

async function listLabels(kind, query?) {
  return (await readFavourites(services, kind, query)).map(({ label }) => label);
}

test('a label that differs in case and surrounding spaces is a duplicate', async () => {
  await addFavourite(services, 'occasion', 'Ärztekongress');
  expect(await addFavourite(services, 'occasion', ' ärztekongress ')).toBe('duplicate');
  expect(await listLabels('occasion')).toEqual(['Ärztekongress']);
});

test('one name at two companies gives two favourites', async () => {
  await addFavourite(services, 'person', 'Thomas Müller', { detail: 'Nordwerk GmbH' });
  await addFavourite(services, 'person', 'Thomas Müller', { detail: 'Helio AG' });
  expect(await listLabels('person')).toHaveLength(2);
});

test('matches are sorted by word prefix, then by use count', async () => {
  await addFavourite(services, 'place', 'Tango Bar', { useCount: 9 });
  await addFavourite(services, 'place', 'Gondel', { useCount: 1 });
  await addFavourite(services, 'place', 'Zum Goldenen Löwen', { useCount: 2 });
  expect(await listLabels('place', 'go')).toEqual(['Zum Goldenen Löwen', 'Gondel', 'Tango Bar']);
});

test.each([
  ['editing', (sql, favourite) => saveFavourite(sql, { ...favourite, label: 'Anna Schmidt' })],
  ['deleting', (sql, favourite) => deleteFavourite(sql, favourite.id)],
])('%s a favourite does not alter a receipt', async (_description, changeFavourite) => {
  await addFavourite(services, 'person', 'Dr. Anna Müller', { detail: 'Nordwerk GmbH' });
  const [favourite] = await readFavourites(services, 'person');
  const receipt = await readReceipt(services, await addSignedReceipt(services));
  await services.database.write((sql) => changeFavourite(sql, favourite));
  expect(await readReceipt(services, receipt.id)).toEqual(receipt);
});
