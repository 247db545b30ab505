import times from 'lodash/times';

import { dismissBackupReminder, getBackupStatus } from '@/services/backup/backupStatus';
import { confirmBackup, createBackup } from '@/services/backup/createBackup';

import { buildBackupOptions, createArchive } from '../../support/backups';
import {
  addCompleteReceipt,
  addSignedReceipt,
  correctReceipt,
  createServices,
  readLatestRevision,
} from '../../support/services';

let services;

beforeEach(async () => {
  services = await createServices();
});

function addSignedReceipts(count) {
  return Promise.all(times(count, () => addSignedReceipt(services)));
}

test('a backup without enough free space says so', async () => {
  services.fileStore.freeBytes = 1_000;

  await expect(createArchive(services)).rejects.toMatchObject({ failure: 'noSpace' });
});

test('an archive that was not stored as written is refused', async () => {
  await addSignedReceipt(services);
  const { openFile, getContent } = services.fileStore;
  services.fileStore.openFile = (uri) => {
    if (uri.endsWith('.tar')) getContent(uri)[4_000] ^= 1;
    return openFile(uri);
  };

  await expect(createArchive(services)).rejects.toMatchObject({ failure: 'damaged' });
});

test('a damaged file is omitted and counted', async () => {
  services.fileStore.truncateFile(
    (await readLatestRevision(services, await addSignedReceipt(services))).pdfUri,
  );

  expect((await createBackup(services, buildBackupOptions())).omittedFileCount).toBe(1);
});

test('a backup counts only once it is confirmed', async () => {
  await addSignedReceipt(services);
  const backup = await createBackup(services, buildBackupOptions());
  expect(await getBackupStatus(services)).toMatchObject({ lastBackupAt: null, missingCount: 1 });

  await confirmBackup(services, backup);

  expect(await getBackupStatus(services)).toMatchObject({
    lastBackupAt: backup.createdAt,
    missingCount: 0,
  });
});

test('a correction is not in the backup of its earlier version', async () => {
  const receiptId = await addSignedReceipt(services);
  await confirmBackup(services, await createBackup(services, buildBackupOptions()));

  await correctReceipt(services, receiptId);

  expect((await getBackupStatus(services)).missingCount).toBe(1);
});

test.each([
  [9, false],
  [10, true],
])('with %d signed receipts, isReminderDue is %p', async (count, isReminderDue) => {
  await addSignedReceipts(count);
  await addCompleteReceipt(services);

  expect(await getBackupStatus(services)).toMatchObject({ isReminderDue });
});

test.each([
  [9, false],
  [10, true],
])('%d receipts after a dismissal, isReminderDue is %p', async (count, isReminderDue) => {
  await addSignedReceipts(10);
  await dismissBackupReminder(services);

  await addSignedReceipts(count);

  expect(await getBackupStatus(services)).toMatchObject({ isReminderDue });
});
