import { deleteReceipt } from '@/services/receipts/deleteReceipt';
import { sendReceipt } from '@/services/sending/sendReceipt';

import {
  addSignedReceipt,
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

test('deleting removes the dispatches', async () => {
  await sendReceipt(services, { receiptId, channel: 'email' });
  await deleteReceipt(services, receiptId);
  expect(await readDispatches(services, receiptId)).toEqual([]);
});

test('deleting keeps only the files of other receipts', async () => {
  const { billPhotoUri, pdfUri } = await readReceipt(services, await addSignedReceipt(services));
  await deleteReceipt(services, receiptId);
  expect([...services.fileStore.files.keys()]).toEqual([billPhotoUri, pdfUri]);
});

test('deleting removes cached originals of photos', async () => {
  services.fileStore.createTemporaryFile('original with GPS tags');
  await deleteReceipt(services, receiptId);
  expect(services.fileStore.temporaryFiles.size).toBe(0);
});
