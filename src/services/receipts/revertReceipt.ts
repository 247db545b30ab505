import { cancelPendingUploads } from '@/database/dispatchRepository';
import { getReceipt, saveReceipt } from '@/database/receiptRepository';
import { addUnreferencedPath } from '@/database/unreferencedPathRepository';
import { deleteUnreferencedFiles } from '@/services/files/receiptFiles';
import type { ServiceContext } from '@/services/serviceContext';

/** Removes the signature and the PDF. The dispatch history stays. */
export function revertReceiptToDraft(context: ServiceContext, receiptId: string): Promise<void> {
  return context.receiptMutex.runExclusive(async () => {
    await context.database.write(async (sql) => {
      const receipt = await getReceipt(sql, receiptId);
      if (!receipt.pdfUri) return;
      await saveReceipt(sql, {
        ...receipt,
        status: 'draft',
        pdfUri: null,
        signatureSvg: null,
        signedAt: null,
        previousSignedAt: receipt.signedAt,
        updatedAt: new Date().toISOString(),
      });
      await cancelPendingUploads(sql, receiptId);
      await addUnreferencedPath(sql, receipt.pdfUri);
    });
    await deleteUnreferencedFiles(context);
  });
}
