import { readFileSync } from 'node:fs';

import { openDatabase } from '@/database/database';
import { listCheckedPages } from '@/services/bill/pages';
import { findReceiptDetail } from '@/services/receipts/receiptDetail';
import { signReceipt } from '@/services/receipts/signing';
import { startServices } from '@/services/startServices';

import { SIGNATURE } from '../support/builders';
import { createFakeAdapters } from '../support/fakeAdapters';
import { FAULT_KINDS, runWithFaults } from '../support/faults';
import { buildJpeg } from '../support/sampleFiles';
import { readReceipts, readUploadSummary } from '../support/services';
import { openSqlite } from '../support/sqlite';

jest.useFakeTimers({ now: new Date('2030-01-01') });

/** None of the fixture's files exists. */
async function createAdapters(fixtureName) {
  const adapters = await createFakeAdapters();
  adapters.sql = await openSqlite(readFileSync(`test/fixtures/${fixtureName}.sqlite`));
  return adapters;
}

test.each(FAULT_KINDS)('format version 1 stays intact when %s', async (_description, isFailing) => {
  async function runMigration(shouldFail) {
    const adapters = await createAdapters('format-1');
    const stepCount = await runWithFaults(
      adapters,
      () => openDatabase(adapters.sql, adapters.fileStore),
      shouldFail,
    );
    return {
      stepCount,
      isUnchanged: readFileSync('test/fixtures/format-1.sqlite').equals(adapters.sql.exportFile()),
    };
  }
  const reference = await runMigration(() => false);
  expect(reference.isUnchanged).toBe(false);

  for (let faultIndex = 0; faultIndex < reference.stepCount; faultIndex++) {
    const { isUnchanged } = await runMigration((stepIndex) => isFailing(stepIndex, faultIndex));
    // Only the last step, which enables foreign keys, comes after the commit.
    expect(isUnchanged).toBe(faultIndex < reference.stepCount - 1);
  }
});

describe('with the edge cases of format version 1', () => {
  let services;

  beforeEach(async () => {
    services = await startServices(await createAdapters('format-1-edge-cases'));
  });

  async function readDetail(query) {
    const [{ id }] = await readReceipts(services, { query });
    return findReceiptDetail(services, id);
  }

  test('a receipt under correction keeps its history', async () => {
    expect(await readDetail('Under correction')).toMatchObject({
      receipt: { status: 'draft', revisionNumber: 1, signingCity: 'München' },
      revisions: [{ revisionNumber: 1, signedValues: null }],
      dispatches: [{ channel: 'email', status: 'done' }],
    });
  });

  test('signing a receipt under correction gives version 2', async () => {
    const { receipt } = await readDetail('Under correction');
    const [{ path }] = await listCheckedPages(services, receipt.id);
    services.fileStore.files.set(path, buildJpeg('photo'));

    await signReceipt(services, receipt.id, SIGNATURE);

    expect(services.pdfRenderer.renderPdf.mock.lastCall[0]).toContain(
      'Fassung 2, ersetzt die Fassung vom 08.01.2027 um 13:00 Uhr (UTC+01:00)',
    );
  });

  test('a signed receipt without its PDF keeps its values', async () => {
    expect((await readDetail('Queued twice')).currentRevision).toMatchObject({
      signedValues: { totalCents: 18_640 },
      pdfFile: { fault: 'fileMissing' },
    });
  });

  test('of two pending uploads of one PDF, the later one is cancelled', async () => {
    expect((await readDetail('Queued twice')).dispatches).toMatchObject([
      { error: 'cancelled' },
      { status: 'pending' },
    ]);
  });

  test('only a failed upload that was never repeated is reported', async () => {
    expect(await readUploadSummary(services)).toMatchObject({
      failedCount: 1,
      latestFailure: 'insufficientSpace',
    });
  });
});
