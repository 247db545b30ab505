import { saveEntry } from '@/services/receipts/drafts';
import { signReceipt } from '@/services/receipts/signing';
import { linkDropbox } from '@/services/sending/dropboxAccount';

import { buildEntry, SIGNATURE } from '../support/builders';
import {
  addCompleteReceipt,
  addDraft,
  addSignedReceipt,
  createServices,
  readReceipt,
  sendReceipts,
} from '../support/services';

let services;
let receiptId;

beforeEach(async () => {
  services = await createServices();
  receiptId = await addCompleteReceipt(services);
});

test('autosaves, a signing and an upload that overlap are all stored', async () => {
  await linkDropbox(services);
  const draftId = await addDraft(services);
  const uploadedId = await addSignedReceipt(services);
  await sendReceipts(services, 'dropbox', uploadedId);

  services.uploadQueue.startProcessing();
  await Promise.all([
    services.uploadQueue.processUploads(),
    saveEntry(services, draftId, buildEntry({ occasion: 'First' })),
    signReceipt(services, receiptId, SIGNATURE),
    saveEntry(services, draftId, buildEntry({ occasion: 'Second' })),
  ]);

  const receipts = await Promise.all(
    [draftId, receiptId, uploadedId].map((id) => readReceipt(services, id)),
  );
  expect(receipts).toMatchObject([
    { occasion: 'Second' },
    { status: 'signed' },
    { status: 'sent' },
  ]);
});

test('an autosave that started before signing is in the PDF', async () => {
  await Promise.all([
    saveEntry(services, receiptId, buildEntry({ occasion: 'Last change' })),
    signReceipt(services, receiptId, SIGNATURE),
  ]);
  expect(services.pdfRenderer.renderPdf).toHaveBeenCalledWith(
    expect.stringContaining('Last change'),
  );
});

test('an autosave that started after signing is rejected, so that row and PDF agree', async () => {
  void signReceipt(services, receiptId, SIGNATURE);
  await expect(
    saveEntry(services, receiptId, buildEntry({ occasion: 'Too late' })),
  ).rejects.toThrow('got "signed"');
});
