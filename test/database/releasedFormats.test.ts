import { readFileSync } from 'node:fs';

import { MIGRATIONS } from '@/database/migrations';
import { getSettings } from '@/database/settingsRepository';
import { FAVOURITE_KINDS } from '@/interfaces/models';
import { findSuggestions } from '@/services/favourites/suggestions';
import { signReceipt } from '@/services/receipts/signing';
import { startServices } from '@/services/startServices';

import { SIGNATURE } from '../support/builders';
import { createFakeAdapters } from '../support/fakeAdapters';
import { readDispatches, readFavourites, readReceipt, readReceipts } from '../support/services';
import { openSqlite } from '../support/sqlite';

jest.useFakeTimers({ now: new Date('2030-01-01') });

// Each format version has a database file and a JSON file with its content. Neither ever changes.
describe.each(MIGRATIONS.map((_script, index) => index + 1))('format version %d', (version) => {
  const expected = JSON.parse(readFileSync(`test/fixtures/format-${version}.json`));
  const receiptIds = expected.receipts.map(({ id }) => id);
  const filePaths = expected.receipts
    .flatMap(({ billPhotoUri, pdfUri }) => [billPhotoUri, pdfUri])
    .filter(Boolean);
  let services;

  beforeEach(async () => {
    const adapters = await createFakeAdapters();
    adapters.sql = await openSqlite(readFileSync(`test/fixtures/format-${version}.sqlite`));
    for (const path of filePaths) adapters.fileStore.files.set(path, 'content');
    services = await startServices(adapters);
  });

  async function readAll(readItems, keys) {
    return (await Promise.all(keys.map((key) => readItems(services, key)))).flat();
  }

  test('keeps its receipts', async () => {
    expect(await readAll(readReceipt, receiptIds)).toMatchObject(expected.receipts);
  });

  test('keeps its dispatches', async () => {
    expect(await readAll(readDispatches, receiptIds)).toMatchObject(expected.dispatches);
  });

  test('keeps its favourites', async () => {
    expect(await readAll(readFavourites, FAVOURITE_KINDS)).toMatchObject(expected.favourites);
  });

  test('keeps its settings', async () => {
    expect(await services.database.read(getSettings)).toMatchObject(expected.settings);
  });

  test('keeps its files', () => {
    expect([...services.fileStore.files.keys()]).toEqual(filePaths);
  });

  test('can be searched', async () => {
    expect(await readReceipts(services, { query: 'loewen wojcik' })).toMatchObject([
      { placeName: 'Zum Goldenen Löwen' },
    ]);
  });

  test('gives suggestions from its history', async () => {
    const request = { kind: 'occasion', query: 'abschluss', receiptId: 'new' };

    expect(await findSuggestions(services, request)).toMatchObject([{ label: 'Projektabschluss' }]);
  });

  test('has a complete receipt that can be signed', async () => {
    const [{ id }] = await readReceipts(services, { status: 'complete' });

    expect(await signReceipt(services, id, SIGNATURE)).toBe('signed');
  });
});
