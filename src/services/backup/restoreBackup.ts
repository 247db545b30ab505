import intersectionBy from 'lodash/intersectionBy';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';

import { listOutdatedReceiptIds, mergeSnapshot } from '@/database/backup/mergeSnapshot';
import { validateSnapshot } from '@/database/backup/validateSnapshot';
import { NewerFormatError, openDatabase } from '@/database/database';
import { listRecordedFiles } from '@/database/recordedFileRepository';
import { getSettings, updateSettings } from '@/database/settingsRepository';
import { clearUploadAccounts } from '@/database/uploadRepository';
import type { ArchiveInfo, RestoreResult } from '@/interfaces/backup';
import type { SqlConnection } from '@/interfaces/storage';
import {
  checkStoredFile,
  deleteUnreferencedFiles,
  type NewFile,
  storeFiles,
} from '@/services/files/storedFiles';
import { writeTemporaryFile } from '@/services/files/temporaryFiles';
import { updateReceipt } from '@/services/receipts/updateReceipt';
import type { ServiceContext } from '@/services/serviceContext';
import { withReceiptLock } from '@/services/withReceiptLock';

import { SNAPSHOT_PATH, verifyArchive } from './archiveFormat';
import { assertFreeSpace } from './assertFreeSpace';
import { BackupError } from './BackupError';
import { type BackupOptions, createFileCounter } from './backupProgress';

interface StagedArchive {
  info: ArchiveInfo;
  snapshotUri: string;
  /** The files that the device lacks. */
  files: NewFile[];
}

/** Verifies the archive and extracts what is needed to temporary files. Changes no stored data. */
async function stageArchive(
  context: ServiceContext,
  archiveUri: string,
  options: BackupOptions,
): Promise<StagedArchive> {
  const { database, fileStore } = context;
  const recordedFileByPath = keyBy(await database.read(listRecordedFiles), 'path');
  const countFile = createFileCounter(options, 'verifying');
  const stagedFiles: NewFile[] = [];

  const info = await verifyArchive(
    context,
    archiveUri,
    async ({ path, size, readContent }, { receiptCount }) => {
      countFile(path, receiptCount);
      const recordedFile = recordedFileByPath[path];
      if (recordedFile && !(await checkStoredFile(fileStore, recordedFile)).fault)
        return readContent();

      await assertFreeSpace(fileStore, size);
      let blockSums: string[] = [];
      const temporaryUri = await writeTemporaryFile(fileStore, null, async (writeBytes) => {
        blockSums = await readContent(writeBytes);
      });
      stagedFiles.push({ temporaryUri, path });
      return blockSums;
    },
  );

  const [[snapshot], files] = partition(stagedFiles, { path: SNAPSHOT_PATH });
  if (!snapshot) throw new BackupError('damaged');
  return { info, snapshotUri: snapshot.temporaryUri, files };
}

/** Migrates and validates the snapshot on its own connection. Resolves to its database path. */
async function prepareSnapshot(
  { fileStore, sqlSnapshots }: ServiceContext,
  snapshotUri: string,
): Promise<string> {
  const snapshot = await sqlSnapshots.openSnapshot(snapshotUri);
  try {
    await openDatabase(snapshot, fileStore);
    await validateSnapshot(snapshot);
    await clearUploadAccounts(snapshot);
    return snapshot.databasePath;
  } catch (error) {
    throw new BackupError(error instanceof NewerFormatError ? 'newerFormat' : 'damaged');
  } finally {
    await snapshot.closeAsync();
  }
}

async function mergeRows(
  sql: SqlConnection,
  { info, files }: StagedArchive,
): Promise<RestoreResult> {
  const counts = await mergeSnapshot(sql);
  for (const receiptId of await listOutdatedReceiptIds(sql)) await updateReceipt(sql, receiptId);

  const { lastBackupAt } = await getSettings(sql);
  if (!lastBackupAt || lastBackupAt < info.createdAt)
    await updateSettings(sql, { lastBackupAt: info.createdAt });

  const addedFileCount = intersectionBy(files, await listRecordedFiles(sql), 'path').length;
  return { ...counts, addedFileCount };
}

async function mergeArchive(
  context: ServiceContext,
  archive: StagedArchive,
): Promise<RestoreResult> {
  const { database } = context;
  const snapshotPath = await prepareSnapshot(context, archive.snapshotUri);
  // SQLite refuses these two statements within a transaction.
  await database.read((sql) => sql.runAsync('ATTACH DATABASE ? AS snapshot', [snapshotPath]));
  try {
    return await storeFiles(context, archive.files, (sql) => mergeRows(sql, archive));
  } finally {
    await database.read((sql) => sql.execAsync('DETACH DATABASE snapshot'));
  }
}

/** Verifies the whole archive, then merges it in one transaction. Rejects with a `BackupError`. */
export const restoreBackup = withReceiptLock(
  async (context, archiveUri: string, options: BackupOptions): Promise<RestoreResult> => {
    try {
      const archive = await stageArchive(context, archiveUri, options);
      if (options.signal.aborted) throw new BackupError('cancelled');
      const { receiptCount } = archive.info;
      options.onProgress({ phase: 'merging', doneCount: receiptCount, receiptCount });
      return await mergeArchive(context, archive);
    } finally {
      await deleteUnreferencedFiles(context);
      await context.fileStore.deleteTemporaryFiles().catch(context.crashReporter.reportError);
    }
  },
);
