import { deleteReceiptRows } from '@/database/receiptRepository';
import { addUnreferencedPath } from '@/database/unreferencedPathRepository';
import { deleteUnreferencedFiles, getReceiptDirectory } from '@/services/files/receiptFiles';
import type { ServiceContext } from '@/services/serviceContext';

/** Deletes the receipt with its dispatches, its files and any cached copy of its photo. */
export function deleteReceipt(context: ServiceContext, receiptId: string): Promise<void> {
  const { database, fileStore, crashReporter, receiptMutex } = context;
  return receiptMutex.runExclusive(async () => {
    await database.write(async (sql) => {
      await deleteReceiptRows(sql, receiptId);
      await addUnreferencedPath(sql, getReceiptDirectory(receiptId));
    });
    await deleteUnreferencedFiles(context);
    await fileStore.deleteTemporaryFiles().catch(crashReporter.reportError);
  });
}
