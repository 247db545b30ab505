import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import range from 'lodash/range';
import { readFileSync } from 'node:fs';

import { FORMAT_VERSION } from '@/database/migrations/migrations';
import { FAVOURITE_KINDS } from '@/interfaces/models';
import { listCheckedPages } from '@/services/bill/pages';
import { findSuggestions } from '@/services/favourites/suggestions';
import { findReceiptDetail } from '@/services/receipts/receiptDetail';
import { signReceipt } from '@/services/receipts/signing';
import { startServices } from '@/services/startServices';

import { createArchive, restoreArchive } from '../support/backups';
import { SIGNATURE } from '../support/builders';
import { createFakeAdapters } from '../support/fakeAdapters';
import { readStorage } from '../support/faults';
import { buildJpeg } from '../support/sampleFiles';
import {
  createServices,
  readDispatches,
  readFavourites,
  readReceipt,
  readReceipts,
  readRevisions,
  readSettings,
} from '../support/services';
import { openSqlite } from '../support/sqlite';

jest.useFakeTimers({ now: new Date('2030-01-01') });

// Each format version has a database file that never changes. All hold the content of this file.
const expected = JSON.parse(readFileSync('test/fixtures/format-1.json'));
const receiptIds = expected.receipts.map(({ id }) => id);
const signedReceipts = expected.receipts.filter(({ pdfUri }) => pdfUri);
const filePaths = expected.receipts
  .flatMap(({ billPhotoUri, pdfUri }) => [billPhotoUri, pdfUri])
  .filter(Boolean);

describe.each(range(1, FORMAT_VERSION + 1))('format version %d', (version) => {
  let services;

  beforeEach(async () => {
    const adapters = await createFakeAdapters();
    adapters.sql = await openSqlite(readFileSync(`test/fixtures/format-${version}.sqlite`));
    for (const path of filePaths) adapters.fileStore.files.set(path, buildJpeg(path));
    services = await startServices(adapters);
  });

  async function readAll(readItems, keys) {
    return (await Promise.all(keys.map((key) => readItems(services, key)))).flat();
  }

  test('keeps its receipts', async () => {
    const movedFields = [
      'billPhotoUri',
      'pdfUri',
      'signatureSvg',
      'signedAt',
      'previousSignedAt',
      'signingCity',
    ];

    expect(await readAll(readReceipt, receiptIds)).toMatchObject(
      expected.receipts.map((receipt) => omit(receipt, movedFields)),
    );
  });

  test('keeps each photo as a ready page', async () => {
    const paths = compact(expected.receipts.map(({ billPhotoUri }) => billPhotoUri));

    expect(await readAll(listCheckedPages, receiptIds)).toMatchObject(
      paths.map((path) => ({ path, state: 'ready' })),
    );
  });

  test.each(signedReceipts)('keeps the document of its $status receipt', async (receipt) => {
    const { currentRevision } = await findReceiptDetail(services, receipt.id);
    const row = await services.sql.getFirstAsync(
      'SELECT signatureSvg FROM revisions WHERE id = ?',
      [currentRevision.id],
    );

    expect({
      ...currentRevision,
      ...row,
      signedAt: new Date(currentRevision.signedAt).toISOString(),
    }).toMatchObject({
      ...pick(receipt, 'pdfUri', 'revisionNumber', 'signatureSvg', 'signedAt'),
      fileName: receipt.pdfUri.split('/').at(-1),
      signedValues: pick(
        receipt,
        'mealDate',
        'placeName',
        'guests',
        'totalCents',
        'tipCents',
        'signingCity',
      ),
      pdfFile: { fault: null },
    });
  });

  test('keeps its dispatches with their revision numbers', async () => {
    const revisionById = keyBy(await readAll(readRevisions, receiptIds), 'id');
    const dispatches = await readAll(readDispatches, receiptIds);

    expect(
      dispatches.map((dispatch) => ({
        ...dispatch,
        revisionNumber: revisionById[dispatch.revisionId].revisionNumber,
      })),
    ).toMatchObject(expected.dispatches);
  });

  test('keeps its favourites', async () => {
    expect(await readAll(readFavourites, FAVOURITE_KINDS)).toMatchObject(expected.favourites);
  });

  test('keeps its settings', async () => {
    expect(await readSettings(services)).toMatchObject(expected.settings);
  });

  test('keeps the names and bytes of its files', () => {
    expect([...services.fileStore.files]).toEqual(filePaths.map((path) => [path, buildJpeg(path)]));
  });

  test('violates no foreign key', async () => {
    expect(await services.sql.getAllAsync('PRAGMA foreign_key_check')).toEqual([]);
  });

  test('runs its pending upload', async () => {
    const stopProcessing = services.uploadQueue.startProcessing();
    await services.uploadQueue.processUploads();
    stopProcessing();

    expect(services.dropbox.uploadFile.mock.calls.map(([path]) => path)).toEqual([
      '/Geschäftsessen/2027/Bewirtung_2027-01-05_brasserie-am-ring.pdf',
    ]);
  });

  test('can be searched', async () => {
    expect(await readReceipts(services, { query: 'loewen wojcik 7.1. 205,00' })).toMatchObject([
      { placeName: 'Zum Goldenen Löwen' },
    ]);
  });

  test('gives suggestions from its receipts', async () => {
    const request = { kind: 'company', query: 'krämer&söhne', receiptId: 'new' };

    expect(await findSuggestions(services, request)).toMatchObject([
      { label: 'Krämer & Söhne KG' },
    ]);
  });

  test('has a complete receipt that can be signed', async () => {
    const [{ id }] = await readReceipts(services, { status: 'complete' });

    expect(await signReceipt(services, id, SIGNATURE)).toBe('signed');
  });

  test('can be backed up and restored', async () => {
    const otherServices = await createServices();

    await restoreArchive(otherServices, await createArchive(services));

    expect(await readStorage(otherServices)).toMatchObject(
      omit(await readStorage(services), 'dispatches'),
    );
  });
});
