import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import { listReceiptIdsWithinQuota } from '@/database/recordedFileRepository';
import type { FileStore } from '@/interfaces/storage';
import { withReceiptLock } from '@/services/withReceiptLock';
import {
  getReceiptDirectory,
  parseReceiptId,
  RECEIPTS_DIRECTORY,
  toOverflowPath,
  toRecordedPath,
} from '@/utils/receiptPaths';

/** For the other data in the backup, and for its own overhead. */
const RESERVED_BYTES = 1_000_000;

async function moveFile(fileStore: FileStore, path: string, newPath: string): Promise<void> {
  const file = await fileStore.findFile(path);
  if (file) await fileStore.importFile(file.uri, newPath);
}

async function excludeReceipt(fileStore: FileStore, receiptId: string): Promise<void> {
  const directory = getReceiptDirectory(receiptId);
  for (const path of await fileStore.listFiles(directory))
    await moveFile(fileStore, path, toOverflowPath(path));
  await fileStore.deletePath(directory);
}

async function includeReceipt(fileStore: FileStore, receiptId: string): Promise<void> {
  const directory = toOverflowPath(getReceiptDirectory(receiptId));
  for (const path of await fileStore.listFiles(directory))
    await moveFile(fileStore, path, toRecordedPath(path));
}

/**
 * Android makes no cloud backup at all of an app that exceeds the quota. This moves the files that
 * do not fit to a directory that the backup excludes, and moves them back when they fit again.
 */
export const limitCloudBackup = withReceiptLock(
  async ({ database, fileStore, system }): Promise<void> => {
    if (system.cloudBackupQuotaBytes === null) return;
    const maxBytes = system.cloudBackupQuotaBytes - RESERVED_BYTES;
    const fittingIds = await database.read((sql) => listReceiptIdsWithinQuota(sql, maxBytes));
    const includedIds = uniq(
      compact((await fileStore.listFiles(RECEIPTS_DIRECTORY)).map(parseReceiptId)),
    );

    try {
      for (const receiptId of difference(includedIds, fittingIds))
        await excludeReceipt(fileStore, receiptId);
      for (const receiptId of fittingIds) await includeReceipt(fileStore, receiptId);
    } finally {
      // Screens hold the URIs of moved files.
      database.notifyListeners();
    }
  },
);
