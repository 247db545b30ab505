import { listDispatches } from '@/database/dispatchRepository';
import { findReceipt } from '@/database/receiptRepository';
import type { Dispatch, Receipt } from '@/interfaces/models';
import type { ServiceContext } from '@/services/serviceContext';

export interface ReceiptDetail {
  receipt: Receipt;
  dispatches: Dispatch[];
  /** Absolute. `null` if the file is missing. */
  pdfFileUri: string | null;
}

/** Resolves to `null` if the receipt was deleted or is not signed. */
export function findReceiptDetail(
  { database, fileStore }: ServiceContext,
  receiptId: string,
): Promise<ReceiptDetail | null> {
  return database.read(async (sql) => {
    const receipt = await findReceipt(sql, receiptId);
    if (!receipt?.pdfUri) return null;
    return {
      receipt,
      dispatches: await listDispatches(sql, receiptId),
      pdfFileUri: await fileStore.findUri(receipt.pdfUri),
    };
  });
}
