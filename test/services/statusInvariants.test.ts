import { array, assert, asyncProperty, constantFrom } from 'fast-check';

import { listFailingFields } from '@/schemas/receiptSchema';
import { attachPhoto } from '@/services/bill/photos';
import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { saveEntry } from '@/services/receipts/drafts';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { signReceipt } from '@/services/receipts/signing';
import { linkDropbox } from '@/services/sending/dropboxAccount';
import { confirmHandover } from '@/services/sending/handover';
import { sendReceipt } from '@/services/sending/sendReceipt';

import { buildEntry, PHOTO, SIGNATURE } from '../support/builders';
import {
  addCompleteReceipt,
  createServices,
  readDispatches,
  readReceipt,
} from '../support/services';

const ACTIONS = {
  saveValidEntry: (services, id) => saveEntry(services, id, buildEntry()),
  saveInvalidEntry: (services, id) => saveEntry(services, id, buildEntry({ totalText: 'abc' })),
  attachPhoto: (services, id) => attachPhoto(services, id, PHOTO),
  signReceipt: (services, id) => signReceipt(services, id, SIGNATURE),
  revertReceiptToDraft,
  deleteReceipt,
  sendMail: (services, receiptId) => sendReceipt(services, { receiptId, channel: 'email' }),
  cancelPrint: (services, receiptId) => sendReceipt(services, { receiptId, channel: 'print' }),
  sharePdf: (services, receiptId) => sendReceipt(services, { receiptId, channel: 'share' }),
  uploadPdf: (services, receiptId) => sendReceipt(services, { receiptId, channel: 'dropbox' }),
  async confirmShare(services, id) {
    const dispatch = (await readDispatches(services, id)).find(
      ({ channel }) => channel === 'share',
    );
    if (dispatch) await confirmHandover(services, dispatch.id, 'done');
  },
};

async function expectValidStatus(services, receipt) {
  const isSigned = receipt.status === 'signed' || receipt.status === 'sent';
  const hasDoneDispatch = (await readDispatches(services, receipt.id)).some(
    ({ status, revisionNumber }) => status === 'done' && revisionNumber === receipt.revisionNumber,
  );
  expect(services.fileStore.files.has(receipt.pdfUri)).toBe(isSigned);
  expect(receipt.signatureSvg !== null).toBe(isSigned);
  expect(receipt.status === 'sent').toBe(isSigned && hasDoneDispatch);
  if (receipt.status !== 'draft') expect(listFailingFields(receipt)).toEqual([]);
}

test('no sequence of overlapping actions reaches an invalid status', async () => {
  const batches = array(array(constantFrom(...Object.keys(ACTIONS)), { maxLength: 3 }), {
    maxLength: 20,
    size: 'max',
  });
  const reachedStatuses = new Set();
  let uploadCount = 0;

  await assert(
    asyncProperty(batches, async (actionBatches) => {
      const services = await createServices();
      services.printer.printPdf.mockResolvedValue('cancelled');
      await linkDropbox(services);
      services.uploadQueue.startProcessing();
      let receiptId = await addCompleteReceipt(services);

      for (const actionNames of actionBatches) {
        await Promise.allSettled(actionNames.map((name) => ACTIONS[name](services, receiptId)));
        await services.uploadQueue.processUploads();
        if (!(await readReceipt(services, receiptId)))
          receiptId = await addCompleteReceipt(services);
        const receipt = await readReceipt(services, receiptId);
        await expectValidStatus(services, receipt);
        reachedStatuses.add(receipt.status);
      }
      uploadCount += services.dropbox.uploadFile.mock.calls.length;
    }),
    { seed: 1 },
  );

  expect(reachedStatuses).toEqual(new Set(['draft', 'complete', 'signed', 'sent']));
  expect(uploadCount).toBeGreaterThan(0);
});
