import { cancelUploadsOfReplacedRevisions } from '@/database/uploadRepository';
import { withReceiptLock } from '@/services/withReceiptLock';

import { updateReceipt } from './updateReceipt';

/** Returns a signed receipt to draft. Its revisions and its history stay. */
export const revertReceiptToDraft = withReceiptLock(
  ({ database }, receiptId: string): Promise<void> =>
    database.write(async (sql) => {
      await updateReceipt(sql, receiptId, {
        currentRevisionId: null,
        isReopened: true,
        updatedAt: new Date().toISOString(),
      });
      await cancelUploadsOfReplacedRevisions(sql);
    }),
);
