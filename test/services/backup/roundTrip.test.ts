import { array, assert, asyncProperty, constantFrom, record, string } from 'fast-check';
import range from 'lodash/range';
import sum from 'lodash/sum';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { FORMAT_VERSION } from '@/database/migrations/migrations';
import { BLOCK_SIZE } from '@/services/backup/writeTar';
import { listCheckedPages } from '@/services/bill/pages';
import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { findReceiptDetail } from '@/services/receipts/receiptDetail';

import { createArchive, restoreArchive } from '../../support/backups';
import { readStorage } from '../../support/faults';
import {
  addCompleteReceipt,
  addCorrection,
  addDraft,
  addFavourite,
  addPreparedPhoto,
  addSignedReceipt,
  correctReceipt,
  createServices,
  readLatestRevision,
  readReceipts,
  sendReceipts,
} from '../../support/services';

let source;
let target;

beforeEach(async () => {
  [source, target] = [await createServices(), await createServices()];
});

const RECEIPT_BUILDERS = {
  addDraft,
  addCompleteReceipt,
  addCorrection,
  async addResentReceipt(services, overrides) {
    const receiptId = await addSignedReceipt(services, overrides);
    await sendReceipts(services, 'email', receiptId);
    await correctReceipt(services, receiptId, { tipText: '1' });
    await sendReceipts(services, 'share', receiptId);
  },
};

test('restoring on an empty install gives equal rows and files', async () => {
  const receipts = array(
    record({
      builderName: constantFrom(...Object.keys(RECEIPT_BUILDERS)),
      text: string({ unit: 'grapheme' }),
    }),
    { maxLength: 4 },
  );

  await assert(
    asyncProperty(receipts, async (specifications) => {
      [source, target] = [await createServices(), await createServices()];
      for (const { builderName, text } of specifications) {
        await RECEIPT_BUILDERS[builderName](source, { placeName: `Café ${text}` });
        await addFavourite(source, 'occasion', text);
      }

      await restoreArchive(target, await createArchive(source));

      expect(await readStorage(target)).toEqual(await readStorage(source));
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a file of several blocks is restored', async () => {
  await addPreparedPhoto(
    source,
    await addDraft(source),
    randomBytes(BLOCK_SIZE * 0.75).toString('hex'),
  );

  await restoreArchive(target, await createArchive(source));

  expect((await readStorage(target)).files).toEqual((await readStorage(source)).files);
});

test('tar extracts a PDF from the archive', async () => {
  const { pdfUri } = await readLatestRevision(
    source,
    await addSignedReceipt(source, { placeName: 'x'.repeat(200) }),
  );

  const pdf = execFileSync('tar', ['-xOf', '-', pdfUri], { input: await createArchive(source) });

  expect(pdf.equals(source.fileStore.files.get(pdfUri))).toBe(true);
});

test('the archive has no trace of a deleted receipt', async () => {
  await deleteReceipt(source, await addSignedReceipt(source, { occasion: 'Vertraulich' }));

  expect((await createArchive(source)).includes('Vertraulich')).toBe(false);
});

describe('a second restore', () => {
  let archive;
  let result;

  beforeEach(async () => {
    await RECEIPT_BUILDERS.addResentReceipt(source);
    await addFavourite(source, 'occasion', 'Messe');
    archive = await createArchive(source);
    await restoreArchive(target, archive);
    result = await restoreArchive(target, archive);
  });

  test('adds nothing', async () => {
    expect(sum(Object.values(result))).toBe(0);
    expect(await readStorage(target)).toEqual(await readStorage(source));
  });

  test('does not make the next archive larger', async () => {
    expect((await createArchive(target)).length).toBe(archive.length);
  });
});

// Each released format has an archive that never changes. Format version 1 had no backups.
test.each(range(2, FORMAT_VERSION + 1))(
  'the archive of format version %d restores',
  async (version) => {
    await restoreArchive(target, readFileSync(`test/fixtures/backup-${version}.tar`));

    const [{ id }, draft] = await readReceipts(target);
    expect(await findReceiptDetail(target, id)).toMatchObject({
      receipt: {
        status: 'sent',
        placeName: 'Zunfthaus Zürich',
        foreignCurrency: 'CHF',
        paidText: '205',
      },
      currentRevision: { pdfFile: { fault: null } },
      revisions: [{ revisionNumber: 2 }, { revisionNumber: 1 }],
      dispatches: [{ channel: 'email', status: 'done' }],
    });
    expect(await listCheckedPages(target, id)).toMatchObject([
      { kind: 'picture', state: 'ready' },
      { kind: 'pdf', state: 'ready' },
    ]);
    expect(draft.status).toBe('draft');
  },
);
