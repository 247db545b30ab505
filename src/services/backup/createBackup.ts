import sumBy from 'lodash/sumBy';

import {
  addBackedUpRevisions,
  listRevisionIds,
} from '@/database/backup/backedUpRevisionRepository';
import { countReceipts } from '@/database/receiptRepository';
import { getDatabaseBytes, listRecordedFiles } from '@/database/recordedFileRepository';
import { updateSettings } from '@/database/settingsRepository';
import type { Backup } from '@/interfaces/backup';
import { waitForPages } from '@/services/bill/pages';
import { checkStoredFile } from '@/services/files/storedFiles';
import type { ServiceContext } from '@/services/serviceContext';
import { withReceiptLock } from '@/services/withReceiptLock';
import { createYielder } from '@/utils/createYielder';

import { type ArchivedFile, SNAPSHOT_PATH, verifyArchive, writeArchive } from './archiveFormat';
import { assertFreeSpace } from './assertFreeSpace';
import { type BackupOptions, createFileCounter } from './backupProgress';

/** Holds the lock, so that the database and the files are of one moment. */
const writeBackup = withReceiptLock(async (context, options: BackupOptions): Promise<Backup> => {
  const { database, fileStore, sqlSnapshots } = context;
  const recordedFiles = await database.read(listRecordedFiles);
  // The database is written twice: as a snapshot, and into the archive.
  await assertFreeSpace(
    fileStore,
    sumBy(recordedFiles, ({ size }) => size ?? 0) + 2 * (await database.read(getDatabaseBytes)),
  );

  const yieldToUi = createYielder();
  const files: ArchivedFile[] = [];
  for (const file of recordedFiles) {
    const { uri } = await checkStoredFile(fileStore, file);
    if (uri) files.push({ path: file.path, uri });
    await yieldToUi();
  }

  const snapshot = { path: SNAPSHOT_PATH, uri: await database.read(sqlSnapshots.createSnapshot) };
  const info = {
    createdAt: new Date().toISOString(),
    receiptCount: await database.read(countReceipts),
  };
  const countFile = createFileCounter(options, 'writing');
  return {
    ...info,
    uri: await writeArchive(context, info, [snapshot, ...files], (path) =>
      countFile(path, info.receiptCount),
    ),
    revisionIds: await database.read(listRevisionIds),
    omittedFileCount: recordedFiles.length - files.length,
  };
});

/** Writes an archive and reads it back. It counts as made only after `confirmBackup`. */
export async function createBackup(
  context: ServiceContext,
  options: BackupOptions,
): Promise<Backup> {
  const { fileStore } = context;
  await waitForPages(context);
  // Frees the space of an earlier archive.
  await fileStore.deleteTemporaryFiles();
  try {
    const backup = await writeBackup(context, options);
    const countFile = createFileCounter(options, 'verifying');
    await verifyArchive(context, backup.uri, (member) => {
      countFile(member.path, backup.receiptCount);
      return member.readContent();
    });
    return backup;
  } catch (error) {
    await fileStore.deleteTemporaryFiles();
    throw error;
  }
}

export function confirmBackup({ database }: ServiceContext, backup: Backup): Promise<void> {
  return database.write(async (sql) => {
    await addBackedUpRevisions(sql, backup.revisionIds);
    await updateSettings(sql, { lastBackupAt: backup.createdAt, dismissedReminderCount: 0 });
  });
}
