import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { saveEntry } from '@/services/receipts/drafts';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { signReceipt } from '@/services/receipts/signing';

import { buildEntry, SIGNATURE } from '../support/builders';
import { describeAtomicity } from '../support/faults';
import {
  addCompleteReceipt,
  addCorrection,
  addSignedReceipt,
  correctReceipt,
  sendReceipts,
} from '../support/services';

jest.useFakeTimers();

async function addQueuedReceipt(services) {
  const receiptId = await addSignedReceipt(services);
  await correctReceipt(services, receiptId);
  await sendReceipts(services, 'dropbox', receiptId);
  return receiptId;
}

describeAtomicity('saving a draft', addCompleteReceipt, (services, id) =>
  saveEntry(services, id, buildEntry({ occasion: 'Messe' })),
);
describeAtomicity('signing', addCompleteReceipt, (services, id) =>
  signReceipt(services, id, SIGNATURE),
);
describeAtomicity('signing a correction', addCorrection, (services, id) =>
  signReceipt(services, id, SIGNATURE),
);
describeAtomicity('editing', addQueuedReceipt, revertReceiptToDraft);
describeAtomicity('deleting', addQueuedReceipt, deleteReceipt);
