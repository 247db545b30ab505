import { unzipSync } from 'fflate';

import { loadPdf } from '@/pdf/pdfDocuments';
import { makeNamesUnique } from '@/services/sending/outgoingFiles';
import { confirmOutcome, sendThroughDialog } from '@/services/sending/systemDialogs';

import {
  addSignedReceipt,
  correctReceipt,
  createServices,
  readDispatches,
  readLatestRevision,
  readReceipt,
  sendReceipts,
} from '../../support/services';

let services;
let receiptId;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  services = await createServices();
  receiptId = await addSignedReceipt(services);
});

async function readState(id = receiptId) {
  const { status } = await readReceipt(services, id);
  return { status, dispatches: await readDispatches(services, id) };
}

test.each([
  ['done', { status: 'sent', dispatches: [{ status: 'done', error: null }] }],
  ['cancelled', { status: 'signed', dispatches: [{ status: 'failed', error: 'cancelled' }] }],
  ['unknown', { status: 'signed', dispatches: [{ status: 'pending' }] }],
])('the outcome "%s" gives %j', async (outcome, expectedState) => {
  services.printer.printPdf.mockResolvedValue(outcome);

  await sendReceipts(services, 'print', receiptId);

  expect(await readState()).toMatchObject(expectedState);
});

test.each([
  [true, 'sent'],
  [false, 'signed'],
])('the answer %p to an unknown outcome leaves the receipt %s', async (wasSent, expectedStatus) => {
  const { dispatches } = await sendReceipts(services, 'share', receiptId);

  await confirmOutcome(services, dispatches, wasSent);

  expect((await readState()).status).toBe(expectedStatus);
});

test('a confirmation keeps the time at which the dialog was opened', async () => {
  const { dispatches } = await sendReceipts(services, 'share', receiptId);
  jest.setSystemTime(new Date('2027-01-11T12:00:00Z'));

  await confirmOutcome(services, dispatches, true);

  expect((await readState()).dispatches).toMatchObject([{ at: '2027-01-08T12:00:00.000Z' }]);
});

test('without a mail account no dispatch is added', async () => {
  services.mailComposer.isAvailable.mockResolvedValue(false);

  expect(await sendReceipts(services, 'email', receiptId)).toMatchObject({
    error: 'noMailAccount',
  });
  expect((await readState()).dispatches).toEqual([]);
});

test.each([
  ['fileMissing', (fileStore, path) => fileStore.files.delete(path)],
  ['fileDamaged', (fileStore, path) => fileStore.truncateFile(path)],
])('the fault %s is recorded before the print dialog opens', async (error, damageFile) => {
  damageFile(services.fileStore, (await readLatestRevision(services, receiptId)).pdfUri);

  await sendReceipts(services, 'print', receiptId);

  expect(services.printer.printPdf).not.toHaveBeenCalled();
  expect((await readState()).dispatches).toMatchObject([{ status: 'failed', error }]);
});

test('an exception is reported with the receipt id and the channel', async () => {
  const error = new Error('native failure');
  services.mailComposer.composeMail.mockRejectedValue(error);

  await sendReceipts(services, 'email', receiptId);

  expect(services.crashReporter.reports).toEqual([{ error, receiptId, channel: 'email' }]);
});

describe('sharing an earlier revision', () => {
  let revision;

  beforeEach(async () => {
    revision = await readLatestRevision(services, receiptId);
    await correctReceipt(services, receiptId, { tipText: '20' });
    await confirmOutcome(
      services,
      (await sendThroughDialog(services, 'share', [revision])).dispatches,
      true,
    );
  });

  test('passes on its own PDF', () => {
    const { fileStore, shareSheet } = services;

    expect(
      fileStore
        .getContent(shareSheet.shareFile.mock.lastCall[0])
        .equals(fileStore.files.get(revision.pdfUri)),
    ).toBe(true);
  });

  test('does not make the current one sent', async () => {
    expect((await readState()).status).toBe('signed');
  });
});

describe('with two receipts', () => {
  let receiptIds;

  beforeEach(async () => {
    receiptIds = [receiptId, await addSignedReceipt(services, { placeName: 'Kaito' })];
  });

  test('each gets its own dispatch', async () => {
    await sendReceipts(services, 'email', ...receiptIds);

    for (const id of receiptIds)
      expect(await readState(id)).toMatchObject({
        status: 'sent',
        dispatches: [{ channel: 'email' }],
      });
  });

  test('Print opens one dialog with all pages', async () => {
    await sendReceipts(services, 'print', ...receiptIds);

    const [[uri], ...otherCalls] = services.printer.printPdf.mock.calls;
    expect((await loadPdf(await services.fileStore.readBytes(uri))).getPageCount()).toBe(4);
    expect(otherCalls).toEqual([]);
  });

  test('Share passes on one ZIP file with the unchanged PDFs', async () => {
    await sendReceipts(services, 'share', ...receiptIds);

    const [uri] = services.shareSheet.shareFile.mock.lastCall;
    const members = unzipSync(await services.fileStore.readBytes(uri));
    expect(uri).toMatch(/\/Bewirtungsbelege_2025-03\.zip$/);
    for (const id of receiptIds) {
      const { fileName, pdfUri } = await readLatestRevision(services, id);
      expect(services.fileStore.files.get(pdfUri).equals(members[fileName])).toBe(true);
    }
  });
});

test('stored PDFs with one name leave under different names', () => {
  const pdfs = makeNamesUnique([{ fileName: 'a.pdf' }, { fileName: 'a.pdf' }]);

  expect(pdfs.map(({ fileName }) => fileName)).toEqual(['a.pdf', 'a (2).pdf']);
});
