import { confirmHandover, handOverPdf } from '@/services/sending/handover';

import {
  addSignedReceipt,
  changeSettings,
  createServices,
  readDispatches,
  readReceipt,
} from '../../support/services';

let services;
let receiptId;

beforeEach(async () => {
  services = await createServices();
  receiptId = await addSignedReceipt(services);
});

function sendPdf(channel, retriedDispatchId?) {
  return handOverPdf(services, { receiptId, channel, retriedDispatchId });
}

async function readState() {
  const { status } = await readReceipt(services, receiptId);
  return { status, dispatches: await readDispatches(services, receiptId) };
}

test('the mail has the default recipient, a German subject and the PDF under its name', async () => {
  await changeSettings(services, { defaultEmail: 'belege@kanzlei.example' });
  await sendPdf('email');
  expect(services.mailComposer.composeMail).toHaveBeenCalledWith({
    recipients: ['belege@kanzlei.example'],
    subject: 'Bewirtungsbeleg 07.03.2025 Trattoria da Lucia',
    body: expect.stringContaining('Bewirtungsbeleg vom 07.03.2025'),
    attachmentUri: `file:///documents/receipts/${receiptId}/Bewirtung_2025-03-07_trattoria-da-lucia.pdf`,
  });
});

test.each([
  ['done', { status: 'sent', dispatches: [{ status: 'done', error: null }] }],
  ['cancelled', { status: 'signed', dispatches: [{ status: 'failed', error: 'cancelled' }] }],
  ['unknown', { status: 'signed', dispatches: [{ status: 'pending' }] }],
])('the outcome "%s" gives %j', async (outcome, expectedState) => {
  services.printer.printPdf.mockResolvedValue(outcome);
  await sendPdf('print');
  expect(await readState()).toMatchObject(expectedState);
});

test.each([
  ['done', 'sent'],
  ['cancelled', 'signed'],
])('confirming an unknown outcome as %s leaves the receipt %s', async (answer, expectedStatus) => {
  const { dispatchId } = await sendPdf('share');
  await confirmHandover(services, dispatchId, answer);
  expect((await readState()).status).toBe(expectedStatus);
});

test('without a mail account the user is prompted and no dispatch is added', async () => {
  services.mailComposer.isAvailable.mockResolvedValue(false);
  expect(await sendPdf('email')).toEqual({ type: 'noMailAccount' });
  expect((await readState()).dispatches).toEqual([]);
});

test('a missing PDF file fails before the print dialog opens', async () => {
  services.fileStore.files.clear();
  await sendPdf('print');
  expect(services.printer.printPdf).not.toHaveBeenCalled();
  expect((await readState()).dispatches).toMatchObject([
    { status: 'failed', error: 'fileMissing' },
  ]);
});

test('an exception is reported with the receipt id and the channel', async () => {
  const error = new Error('native failure');
  services.mailComposer.composeMail.mockRejectedValue(error);
  await sendPdf('email');
  expect(services.crashReporter.reports).toEqual([{ error, receiptId, channel: 'email' }]);
});

test('a retry updates the failed dispatch', async () => {
  services.mailComposer.composeMail.mockRejectedValueOnce(new Error('native failure'));
  await sendPdf('email');
  const [{ id }] = (await readState()).dispatches;
  await sendPdf('email', id);
  expect((await readState()).dispatches).toMatchObject([{ id, status: 'done', error: null }]);
});
