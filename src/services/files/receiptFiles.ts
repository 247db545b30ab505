import {
  addUnreferencedPath,
  listUnreferencedPaths,
  removeUnreferencedPath,
} from '@/database/unreferencedPathRepository';
import type { SqlConnection } from '@/interfaces/storage';
import type { ServiceContext } from '@/services/serviceContext';

interface NewFile {
  temporaryUri: string;
  path: string;
}

export function getReceiptDirectory(receiptId: string): string {
  return `receipts/${receiptId}`;
}

/**
 * Stores a file, then commits the row that `saveReference` writes. `path` is listed as
 * unreferenced in between, so that a failure or a crash leaves no orphaned file.
 */
export async function storeReceiptFile(
  { database, fileStore }: ServiceContext,
  { temporaryUri, path }: NewFile,
  saveReference: (sql: SqlConnection) => Promise<void>,
): Promise<void> {
  await database.write((sql) => addUnreferencedPath(sql, path));
  // A failed attempt can have left a file at path.
  await fileStore.deletePath(path);
  await fileStore.importFile(temporaryUri, path);
  if (!(await fileStore.findUri(path))) {
    throw new Error(`storeReceiptFile: file is missing or empty after import (path=${path})`);
  }
  await database.write(async (sql) => {
    await saveReference(sql);
    await removeUnreferencedPath(sql, path);
  });
}

/**
 * The caller holds `receiptMutex`. Never rejects: the user's change is already committed, and a
 * path that could not be deleted stays listed for the next call.
 */
export async function deleteUnreferencedFiles(context: ServiceContext): Promise<void> {
  const { database, fileStore, crashReporter } = context;
  try {
    for (const path of await database.read(listUnreferencedPaths)) {
      await fileStore.deletePath(path);
      await database.write((sql) => removeUnreferencedPath(sql, path));
    }
  } catch (error) {
    crashReporter.reportError(error);
  }
}
