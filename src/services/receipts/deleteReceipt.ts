import { deleteReceiptRows } from '@/database/receiptRepository';
import { addUnreferencedPaths } from '@/database/unreferencedPathRepository';
import { deleteUnreferencedFiles } from '@/services/files/storedFiles';
import { withReceiptLock } from '@/services/withReceiptLock';
import { getReceiptDirectory } from '@/utils/receiptPaths';

/** Deletes the receipt with its revisions, dispatches and files, and any cached copy of them. */
export const deleteReceipt = withReceiptLock(async (context, receiptId: string): Promise<void> => {
  const { database, fileStore, crashReporter } = context;
  await database.write(async (sql) => {
    await deleteReceiptRows(sql, receiptId);
    await addUnreferencedPaths(sql, [getReceiptDirectory(receiptId)]);
  });
  await deleteUnreferencedFiles(context);
  await fileStore.deleteTemporaryFiles().catch(crashReporter.reportError);
});
