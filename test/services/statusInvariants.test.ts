import { array, assert, asyncProperty, constantFrom } from 'fast-check';

import { listCheckedPages, removePage } from '@/services/bill/pages';
import { finishEditing, saveEntry } from '@/services/receipts/drafts';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { signReceipt } from '@/services/receipts/signing';
import { linkDropbox } from '@/services/sending/dropboxAccount';
import { confirmOutcome, listUnconfirmedDialogs } from '@/services/sending/systemDialogs';
import { isEditable, isSent } from '@/utils/receiptStatus';

import { buildEntry, SIGNATURE } from '../support/builders';
import { readStorage } from '../support/faults';
import {
  addCompleteReceipt,
  addPreparedPhoto,
  createServices,
  readLatestRevision,
  sendReceipts,
} from '../support/services';

/** The only refusal that these actions may meet. */
const SIGNED_RECEIPT_ERROR = /^updateDraft: expected status "draft" or "complete"/;

function createSendAction(channel) {
  return async (services, id) =>
    (await readLatestRevision(services, id)) && sendReceipts(services, channel, id);
}

const ACTIONS = {
  saveValidEntry: (services, id) => saveEntry(services, id, buildEntry()),
  saveInvalidEntry: (services, id) => saveEntry(services, id, buildEntry({ totalText: 'abc' })),
  addPreparedPhoto,
  async removeLastPage(services, id) {
    const page = (await listCheckedPages(services, id)).at(-1);
    if (page) await removePage(services, page);
  },
  finishEditing: (services, id) => finishEditing(services, id, null),
  signReceipt: (services, id) => signReceipt(services, id, SIGNATURE),
  revertReceiptToDraft,
  sendMail: createSendAction('email'),
  cancelPrint: createSendAction('print'),
  sharePdf: createSendAction('share'),
  uploadPdf: createSendAction('dropbox'),
  confirmShares: async (services) =>
    confirmOutcome(services, (await listUnconfirmedDialogs(services)).flat(), true),
};

/** Runs batches of overlapping actions, and calls `checkState` after each batch. */
function assertAfterAllSequences(checkState) {
  const batches = array(array(constantFrom(...Object.keys(ACTIONS)), { maxLength: 3 }), {
    maxLength: 30,
    size: 'max',
  });

  return assert(
    asyncProperty(batches, async (actionBatches) => {
      const services = await createServices();
      services.printer.printPdf.mockResolvedValue('cancelled');
      await linkDropbox(services);
      const stopProcessing = services.uploadQueue.startProcessing();
      const receiptId = await addCompleteReceipt(services);

      for (const actionNames of actionBatches) {
        const previousState = await readStorage(services);
        const results = await Promise.allSettled(
          actionNames.map((name) => ACTIONS[name](services, receiptId)),
        );
        await services.uploadQueue.processUploads();
        for (const { reason } of results)
          if (reason) expect(reason.message).toMatch(SIGNED_RECEIPT_ERROR);
        checkState(await readStorage(services), previousState);
      }
      stopProcessing();
      expect(services.crashReporter.reports).toEqual([]);
    }),
    { seed: 1, numRuns: 60 },
  );
}

test('no sequence of overlapping actions reaches an invalid status', async () => {
  const reachedStatuses = new Set();

  await assertAfterAllSequences(({ receipts: [receipt], revisions, billPages, dispatches }) => {
    const { status, currentRevisionId, totalCents } = receipt;
    const hasPage = billPages.some(({ removedAt }) => !removedAt);
    expect(currentRevisionId).toBe(isEditable(status) ? null : revisions.at(-1).id);
    expect(status === 'sent').toBe(isSent(currentRevisionId, dispatches));
    if (status !== 'draft')
      expect({ hasPage, totalCents }).toEqual({ hasPage: true, totalCents: 18_640 });
    reachedStatuses.add(status);
  });

  expect(reachedStatuses).toEqual(new Set(['draft', 'complete', 'signed', 'sent']));
});

test('no sequence of actions without Delete removes or changes a revision', async () => {
  let maxRevisionCount = 0;

  await assertAfterAllSequences(({ revisions, files }, previousState) => {
    const previousPdfs = previousState.files.filter(([path]) => path.endsWith('.pdf'));
    expect(revisions).toEqual(expect.arrayContaining(previousState.revisions));
    expect(files).toEqual(expect.arrayContaining(previousPdfs));
    maxRevisionCount = Math.max(maxRevisionCount, revisions.length);
  });

  expect(maxRevisionCount).toBeGreaterThan(1);
});
