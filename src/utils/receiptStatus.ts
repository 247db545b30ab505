import type { ReceiptStatus } from '@/interfaces/models';

/** A receipt that is not editable has a signature and a PDF. */
export function isEditable(status: ReceiptStatus): boolean {
  return status === 'draft' || status === 'complete';
}
