import { listBillPages } from '@/database/billPageRepository';
import { listDispatches } from '@/database/dispatchRepository';
import { getReceipt, saveReceipt } from '@/database/receiptRepository';
import type { BillPage } from '@/interfaces/bill';
import type { Dispatch } from '@/interfaces/dispatch';
import type { Receipt, ReceiptStatus } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';
import { listFailingFields } from '@/schemas/receiptSchema';
import { isEditable, isSent } from '@/utils/receiptStatus';

type ReceiptChanges = Partial<Omit<Receipt, 'id' | 'status'>>;

function deriveStatus(receipt: Receipt, pages: BillPage[], dispatches: Dispatch[]): ReceiptStatus {
  if (receipt.currentRevisionId)
    return isSent(receipt.currentRevisionId, dispatches) ? 'sent' : 'signed';
  const failingFields = listFailingFields(
    receipt,
    pages.map(({ state }) => state),
  );
  return failingFields.length === 0 && !receipt.isReopened ? 'complete' : 'draft';
}

/** The only writer of the status. Call it also after a change to pages or dispatches. */
export async function updateReceipt(
  sql: SqlConnection,
  receiptId: string,
  changes: ReceiptChanges = {},
): Promise<void> {
  const receipt = { ...(await getReceipt(sql, receiptId)), ...changes };
  const status = deriveStatus(
    receipt,
    await listBillPages(sql, receiptId),
    await listDispatches(sql, [receiptId]),
  );
  await saveReceipt(sql, { ...receipt, status });
}

/** Records a change to the content. Rejects if the receipt is signed. */
export async function updateDraft(
  sql: SqlConnection,
  receiptId: string,
  changes: ReceiptChanges = {},
): Promise<void> {
  const { status } = await getReceipt(sql, receiptId);
  if (!isEditable(status)) {
    throw new Error(
      `updateDraft: expected status "draft" or "complete", got "${status}" (receiptId=${receiptId})`,
    );
  }
  await updateReceipt(sql, receiptId, {
    ...changes,
    isReopened: false,
    updatedAt: new Date().toISOString(),
  });
}
