import { listCheckedPages } from '@/services/bill/pages';
import { editPicture } from '@/services/bill/preparePages';
import { checkPdf } from '@/services/files/storedFiles';
import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { findReceiptDetail } from '@/services/receipts/receiptDetail';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { linkDropbox } from '@/services/sending/dropboxAccount';
import { changeSettings } from '@/services/settings';
import { NO_EDIT, rotateEdit } from '@/utils/pictureEdit';

import { createArchive, restoreArchive } from '../../support/backups';
import { readStorage } from '../../support/faults';
import {
  addSignedReceipt,
  correctReceipt,
  createServices,
  readReceipt,
  readSettings,
  readUploadSummary,
  restartServices,
  sendReceipts,
} from '../../support/services';

jest.useFakeTimers();

let source;
let target;
let receiptId;

/** Both devices start with the same signed receipt. */
beforeEach(async () => {
  [source, target] = [await createServices(), await createServices()];
  receiptId = await addSignedReceipt(source);
  await mergeIntoTarget();
  jest.advanceTimersByTime(1_000);
});

async function mergeIntoTarget() {
  return restoreArchive(target, await createArchive(source));
}

test('an old backup changes nothing that is newer', async () => {
  await revertReceiptToDraft(target, receiptId);
  await editPicture(target, (await listCheckedPages(target, receiptId))[0].id, rotateEdit(NO_EDIT));
  await addSignedReceipt(target);
  const expectedState = await readStorage(target);

  await mergeIntoTarget();

  expect(await readStorage(target)).toEqual(expectedState);
});

test("a copy with more revisions replaces the device's later draft", async () => {
  await correctReceipt(source, receiptId, { occasion: 'Signed' });
  jest.advanceTimersByTime(1_000);
  await revertReceiptToDraft(target, receiptId);

  expect(await mergeIntoTarget()).toMatchObject({ updatedReceiptCount: 1, addedFileCount: 1 });
  expect(await readStorage(target)).toEqual(await readStorage(source));
});

test('two different signings of version 2 are both kept, and the later one is current', async () => {
  await correctReceipt(target, receiptId, { occasion: 'Earlier' });
  jest.advanceTimersByTime(1_000);
  await correctReceipt(source, receiptId, { occasion: 'Later' });

  await mergeIntoTarget();

  const { revisions, currentRevision } = await findReceiptDetail(target, receiptId);
  expect(currentRevision.signedValues.occasion).toBe('Later');
  expect(
    await Promise.all(revisions.map((revision) => checkPdf(target.fileStore, revision))),
  ).toMatchObject(Array(3).fill({ fault: null }));
});

test('a dispatch from the backup makes the receipt sent', async () => {
  await sendReceipts(source, 'email', receiptId);

  await mergeIntoTarget();

  expect((await readReceipt(target, receiptId)).status).toBe('sent');
});

test.each([
  ['missing', ({ files }) => files.clear()],
  ['damaged', ({ files, truncateFile }) => [...files.keys()].forEach(truncateFile)],
])('files that are %s are back', async (_description, damageFiles) => {
  damageFiles(target.fileStore);

  expect(await mergeIntoTarget()).toMatchObject({ addedReceiptCount: 0, addedFileCount: 2 });
  expect(await readStorage(target)).toEqual(await readStorage(source));
});

test('the cleanup that a deletion left open spares the restored files', async () => {
  jest.spyOn(target.fileStore, 'deletePath').mockRejectedValueOnce(new Error('injected fault'));
  await deleteReceipt(target, receiptId);

  await mergeIntoTarget();

  expect(await readStorage(await restartServices(target))).toEqual(await readStorage(source));
});

test('only empty settings are filled', async () => {
  await changeSettings(source, { defaultEmail: 'belege@kanzlei.example', dropboxFolder: 'Belege' });
  await changeSettings(target, { hostName: 'Mia Schneider', hostCompany: '' });

  await mergeIntoTarget();

  expect(await readSettings(target)).toMatchObject({
    hostName: 'Mia Schneider',
    hostCompany: '',
    defaultEmail: 'belege@kanzlei.example',
    dropboxFolder: 'Belege',
  });
});

test('a restored upload does not start, even for the same account', async () => {
  await Promise.all([linkDropbox(source), linkDropbox(target)]);
  await sendReceipts(source, 'dropbox', receiptId);
  target.uploadQueue.startProcessing();

  await mergeIntoTarget();
  await target.uploadQueue.processUploads();

  expect(target.dropbox.uploadFile).not.toHaveBeenCalled();
  expect((await readUploadSummary(target)).otherAccountCount).toBe(1);
});
