import { listBillPages } from '@/database/billPageRepository';
import { listDispatches } from '@/database/dispatchRepository';
import { getReceipt, saveReceipt } from '@/database/receiptRepository';
import type { Receipt, ReceiptStatus } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';
import { listFailingFields } from '@/schemas/receiptSchema';
import { isEditable, isSent } from '@/utils/receiptStatus';

type ReceiptChanges = Partial<Omit<Receipt, 'id' | 'status'>>;

async function deriveStatus(sql: SqlConnection, receipt: Receipt): Promise<ReceiptStatus> {
  const { id, currentRevisionId, isReopened } = receipt;
  if (currentRevisionId)
    return isSent(currentRevisionId, await listDispatches(sql, [id])) ? 'sent' : 'signed';

  const pageStates = (await listBillPages(sql, id)).map(({ state }) => state);
  return listFailingFields(receipt, pageStates).length === 0 && !isReopened ? 'complete' : 'draft';
}

/** The only writer of the status. */
async function saveReceiptWithStatus(sql: SqlConnection, receipt: Receipt): Promise<void> {
  await saveReceipt(sql, { ...receipt, status: await deriveStatus(sql, receipt) });
}

/** Call it also after a change to dispatches, which the status depends on. */
export async function updateReceipt(
  sql: SqlConnection,
  receiptId: string,
  changes: ReceiptChanges = {},
): Promise<void> {
  await saveReceiptWithStatus(sql, { ...(await getReceipt(sql, receiptId)), ...changes });
}

/** Records a change to the content. Rejects if the receipt is signed. */
export async function updateDraft(
  sql: SqlConnection,
  receiptId: string,
  changes: ReceiptChanges = {},
): Promise<void> {
  const receipt = await getReceipt(sql, receiptId);
  if (!isEditable(receipt.status)) {
    throw new Error(
      `updateDraft: expected status "draft" or "complete", got "${receipt.status}" (receiptId=${receiptId})`,
    );
  }
  await saveReceiptWithStatus(sql, {
    ...receipt,
    ...changes,
    isReopened: false,
    updatedAt: new Date().toISOString(),
  });
}
