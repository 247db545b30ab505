import type { RecordedFile } from '@/database/recordedFileRepository';
import {
  addUnreferencedPaths,
  listUnreferencedPaths,
  removeReferencedPaths,
  removeUnreferencedPaths,
} from '@/database/unreferencedPathRepository';
import type { Revision } from '@/interfaces/revision';
import type { FileFault, FileInfo, FileStore, SqlConnection } from '@/interfaces/storage';
import type { ServiceContext } from '@/services/serviceContext';
import { createYielder } from '@/utils/createYielder';
import { toOverflowPath } from '@/utils/receiptPaths';

export interface NewFile {
  temporaryUri: string;
  path: string;
}

export type CheckedFile = { uri: string; fault: null } | { uri: null; fault: FileFault };

async function findStoredFile(fileStore: FileStore, path: string): Promise<FileInfo | null> {
  return (await fileStore.findFile(path)) ?? fileStore.findFile(toOverflowPath(path));
}

/** A file whose size differs from the recorded one counts as damaged. */
export async function checkStoredFile(
  fileStore: FileStore,
  { path, size }: RecordedFile,
): Promise<CheckedFile> {
  const file = await findStoredFile(fileStore, path);
  if (!file) return { uri: null, fault: 'fileMissing' };
  if (size !== null && file.size !== size) return { uri: null, fault: 'fileDamaged' };
  return { uri: file.uri, fault: null };
}

export function checkPdf(
  fileStore: FileStore,
  { pdfUri, pdfSize }: Revision,
): Promise<CheckedFile> {
  return checkStoredFile(fileStore, { path: pdfUri, size: pdfSize });
}

async function deleteStoredPath(fileStore: FileStore, path: string): Promise<void> {
  await fileStore.deletePath(path);
  await fileStore.deletePath(toOverflowPath(path));
}

/** Resolves to the size of the stored file. */
async function importFile(fileStore: FileStore, { temporaryUri, path }: NewFile): Promise<number> {
  // A restore replaces a damaged file.
  await deleteStoredPath(fileStore, path);
  await fileStore.importFile(temporaryUri, path);
  const file = await fileStore.findFile(path);
  if (!file) throw new Error(`importFile: file is missing or empty after import (path=${path})`);
  return file.size;
}

/**
 * Stores files, then commits the rows that `saveReferences` writes. The paths are listed as
 * unreferenced in between, so that a failure or a crash leaves no orphaned file. The caller holds
 * the receipt lock.
 */
export async function storeFiles<FileType extends NewFile, Result>(
  { database, fileStore }: ServiceContext,
  files: FileType[],
  saveReferences: (
    sql: SqlConnection,
    storedFiles: (FileType & { size: number })[],
  ) => Promise<Result>,
): Promise<Result> {
  await database.write((sql) =>
    addUnreferencedPaths(
      sql,
      files.map(({ path }) => path),
    ),
  );

  const yieldToUi = createYielder();
  const storedFiles: (FileType & { size: number })[] = [];
  for (const file of files) {
    storedFiles.push({ ...file, size: await importFile(fileStore, file) });
    await yieldToUi();
  }

  return database.write(async (sql) => {
    const result = await saveReferences(sql, storedFiles);
    await removeReferencedPaths(sql);
    return result;
  });
}

/**
 * The caller holds the receipt lock. Never rejects: the user's change is already committed, and a
 * path that could not be deleted stays listed for the next call.
 */
export async function deleteUnreferencedFiles({
  database,
  fileStore,
  crashReporter,
}: ServiceContext): Promise<void> {
  try {
    const deletedPaths: string[] = [];
    for (const path of await database.read(listUnreferencedPaths)) {
      await deleteStoredPath(fileStore, path).then(
        () => deletedPaths.push(path),
        crashReporter.reportError,
      );
    }
    if (deletedPaths.length > 0)
      await database.write((sql) => removeUnreferencedPaths(sql, deletedPaths));
  } catch (error) {
    crashReporter.reportError(error);
  }
}
