import times from 'lodash/times';

import { deleteReceipt } from '@/services/receipts/deleteReceipt';

import { readStorage } from '../../support/faults';
import {
  addSignedReceipt,
  correctReceipt,
  createServices,
  sendReceipts,
} from '../../support/services';

let services;
let receiptId;

beforeEach(async () => {
  services = await createServices();
  receiptId = await addSignedReceipt(services);
});

test('deleting removes every revision, dispatch and file of the receipt, and nothing else', async () => {
  const expectedState = await readStorage(services);
  const correctedId = await addSignedReceipt(services);
  await sendReceipts(services, 'email', correctedId);
  await correctReceipt(services, correctedId, { tipText: '20' });

  await deleteReceipt(services, correctedId);

  expect(await readStorage(services)).toEqual(expectedState);
});

test('deleting removes cached originals of photos', async () => {
  services.fileStore.addTemporaryFile('original with GPS tags');

  await deleteReceipt(services, receiptId);

  expect(services.fileStore.temporaryFiles.size).toBe(0);
});

test('a directory that cannot be deleted does not keep the files of nine other receipts', async () => {
  const { deletePath, files } = services.fileStore;
  const expectedPaths = [...files.keys()];
  const otherIds = await Promise.all(times(9, () => addSignedReceipt(services)));
  services.fileStore.deletePath = (path) =>
    path.includes(receiptId) ? Promise.reject(new Error('injected fault')) : deletePath(path);

  for (const id of [receiptId, ...otherIds]) await deleteReceipt(services, id);

  expect([...files.keys()]).toEqual(expectedPaths);
});
