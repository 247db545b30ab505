import type { Dispatch } from '@/interfaces/dispatch';
import type { Receipt, ReceiptStatus } from '@/interfaces/models';

/** A receipt that is not editable has a signature and a PDF. */
export function isEditable(status: ReceiptStatus): boolean {
  return status === 'draft' || status === 'complete';
}

export function isSent(revisionId: string, dispatches: Dispatch[]): boolean {
  return dispatches.some(
    (dispatch) => dispatch.revisionId === revisionId && dispatch.status === 'done',
  );
}

/** A correction is a receipt that was signed before and is being edited again. */
export function isCorrection({ status, revisionNumber }: Receipt): boolean {
  return isEditable(status) && revisionNumber > 0;
}
