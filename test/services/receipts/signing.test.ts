import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { signReceipt, suggestSigningCity } from '@/services/receipts/signing';

import { buildEntry, SIGNATURE } from '../../support/builders';
import {
  addCompleteReceipt,
  addDraft,
  addSignedReceipt,
  createServices,
  readReceipt,
} from '../../support/services';

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T08:41:00Z') });
  services = await createServices();
});

async function readPdf(receiptId) {
  return services.fileStore.files.get((await readReceipt(services, receiptId)).pdfUri);
}

test('signing stores the signature and a relative PDF path', async () => {
  const receiptId = await addSignedReceipt(services);
  expect(await readReceipt(services, receiptId)).toMatchObject({
    ...SIGNATURE,
    status: 'signed',
    signedAt: '2027-01-08T08:41:00.000Z',
    pdfUri: `receipts/${receiptId}/Bewirtung_2025-03-07_trattoria-da-lucia.pdf`,
  });
});

test('signing twice at once renders one PDF', async () => {
  const receiptId = await addCompleteReceipt(services);
  await Promise.all([
    signReceipt(services, receiptId, SIGNATURE),
    signReceipt(services, receiptId, SIGNATURE),
  ]);
  expect(services.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
});

test('an incomplete receipt is not signed', async () => {
  expect(await signReceipt(services, await addDraft(services), SIGNATURE)).toBe('incomplete');
});

test('a missing photo file returns the receipt to draft', async () => {
  const receiptId = await addCompleteReceipt(services);
  services.fileStore.files.clear();
  await signReceipt(services, receiptId, SIGNATURE);
  expect(await readReceipt(services, receiptId)).toMatchObject({
    status: 'draft',
    billPhotoUri: null,
  });
});

test('an empty PDF file leaves the receipt complete', async () => {
  const receiptId = await addCompleteReceipt(services);
  services.pdfRenderer.renderPdf.mockResolvedValue(services.fileStore.createTemporaryFile(''));
  await expect(signReceipt(services, receiptId, SIGNATURE)).rejects.toThrow('missing or empty');
  expect((await readReceipt(services, receiptId)).status).toBe('complete');
});

test.each([
  ['the cache is cleared', (fileStore) => fileStore.temporaryFiles.clear()],
  ['the document directory moves', (fileStore) => (fileStore.documentDirectory = 'file:///moved')],
])('the PDF has the photo after %s', async (_description, changeStorage) => {
  const receiptId = await addCompleteReceipt(services);
  changeStorage(services.fileStore);
  await signReceipt(services, receiptId, SIGNATURE);
  expect(await readPdf(receiptId)).toContain(
    `data:image/jpeg;base64,${btoa('JPEG of camera.jpg')}`,
  );
});

test('the PDF of a second signing names the revision that it replaces', async () => {
  const receiptId = await addSignedReceipt(services);
  jest.setSystemTime(new Date('2027-01-10T12:00:00Z'));
  await revertReceiptToDraft(services, receiptId);
  await signReceipt(services, receiptId, SIGNATURE);
  expect(await readPdf(receiptId)).toContain(
    'Fassung 2, ersetzt die Fassung vom 08.01.2027 um 09:41 Uhr',
  );
});

test.each([
  ["the restaurant's town on the day of the meal", '2027-01-08', 'Köln'],
  ['the town of the last signing on a later day', '2027-01-07', SIGNATURE.signingCity],
])('the suggested signing city is %s', async (_description, mealDate, expectedCity) => {
  await addSignedReceipt(services);
  const receipt = buildEntry({ mealDate, placeAddress: 'Ring 1, 50672 Köln' });
  expect(await suggestSigningCity(services, receipt)).toBe(expectedCity);
});
