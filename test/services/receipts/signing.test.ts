import { loadPdf } from '@/pdf/pdfDocuments';
import { listCheckedPages } from '@/services/bill/pages';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';
import { signReceipt } from '@/services/receipts/signing';

import { SIGNATURE } from '../../support/builders';
import { buildJpeg } from '../../support/sampleFiles';
import {
  addCompleteReceipt,
  addCorrection,
  addDraft,
  addSignedReceipt,
  correctReceipt,
  createServices,
  readLatestRevision,
  readReceipt,
  restartServices,
} from '../../support/services';

let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T08:41:00Z') });
  services = await createServices();
});

async function readPdfBytes(receiptId) {
  return services.fileStore.files.get((await readLatestRevision(services, receiptId)).pdfUri);
}

async function readFormHtml(receiptId) {
  return (await loadPdf(new Uint8Array(await readPdfBytes(receiptId)))).getSubject();
}

test('signing stores a revision with the values, the local time and a relative path', async () => {
  const receiptId = await addSignedReceipt(services);

  expect(await readLatestRevision(services, receiptId)).toMatchObject({
    revisionNumber: 1,
    signedAt: '2027-01-08T09:41:00.000+01:00',
    signedValues: { totalCents: 18_640, tipCents: 1_860, signingCity: 'München' },
    pdfUri: expect.stringMatching(/^receipts\/.*\/Bewirtung_2025-03-07_trattoria-da-lucia\.pdf$/),
    pageCount: 2,
  });
});

test('the form has the signature', async () => {
  expect(await readFormHtml(await addSignedReceipt(services))).toContain(SIGNATURE.signatureSvg);
});

test('the form quotes a bill in another currency', async () => {
  const receiptId = await addSignedReceipt(services, {
    foreignAmountText: '286.5',
    foreignCurrency: ' chf',
  });

  expect(await readFormHtml(receiptId)).toContain('laut Anlage 286,50\u00a0CHF, umgerechnet');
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

test.each([
  ['missing', (fileStore, path) => fileStore.files.delete(path)],
  ['truncated', (fileStore, path) => fileStore.truncateFile(path)],
])('a receipt whose photo is %s is not signed', async (_description, damageFile) => {
  const receiptId = await addCompleteReceipt(services);
  damageFile(services.fileStore, (await listCheckedPages(services, receiptId))[0].path);

  expect(await signReceipt(services, receiptId, SIGNATURE)).toBe('incomplete');
});

test('an empty form file leaves the receipt complete', async () => {
  const receiptId = await addCompleteReceipt(services);
  services.pdfRenderer.renderPdf.mockResolvedValue(services.fileStore.addTemporaryFile(''));

  await expect(signReceipt(services, receiptId, SIGNATURE)).rejects.toThrow('No PDF header');
  expect((await readReceipt(services, receiptId)).status).toBe('complete');
});

test.each([
  ['the cache is cleared', (fileStore) => fileStore.temporaryFiles.clear()],
  ['the document directory moves', (fileStore) => (fileStore.documentDirectory = 'file:///moved')],
])('the PDF has the photo after %s', async (_description, changeStorage) => {
  const receiptId = await addCompleteReceipt(services);
  changeStorage(services.fileStore);

  await signReceipt(services, receiptId, SIGNATURE);

  expect((await readPdfBytes(receiptId)).includes(buildJpeg('camera 0°'))).toBe(true);
});

test('a second meal at one place on one day gets the file name suffix _2', async () => {
  await addSignedReceipt(services);

  const { fileName } = await readLatestRevision(services, await addSignedReceipt(services));

  expect(fileName).toBe('Bewirtung_2025-03-07_trattoria-da-lucia_2.pdf');
});

describe('Edit', () => {
  let receiptId;

  beforeEach(async () => {
    receiptId = await addSignedReceipt(services);
    jest.setSystemTime(new Date('2027-01-10T12:00:00Z'));
  });

  test('returns the receipt to a draft without a current revision', async () => {
    await revertReceiptToDraft(services, receiptId);

    expect(await readReceipt(services, receiptId)).toMatchObject({
      status: 'draft',
      currentRevisionId: null,
    });
  });

  test('keeps the PDF of version 1', async () => {
    const expectedBytes = await readPdfBytes(receiptId);

    await revertReceiptToDraft(services, receiptId);
    services = await restartServices(services);

    expect((await readPdfBytes(receiptId)).equals(expectedBytes)).toBe(true);
  });

  test('leads to a PDF that names the replaced revision and the changed fields', async () => {
    await correctReceipt(services, receiptId, {
      occasion: 'Messe',
      tipText: '20',
      totalText: '186.4',
    });

    expect(await readFormHtml(receiptId)).toMatch(
      /Fassung 2, ersetzt die Fassung vom 08.01.2027 um 09:41 Uhr.*>Geändert: Anlass, Trinkgeld</s,
    );
  });
});

test.each(["UPDATE revisions SET signedAt = ''", 'DELETE FROM revisions'])(
  'the database refuses "%s"',
  async (statement) => {
    await addCorrection(services);

    await expect(services.sql.execAsync(statement)).rejects.toThrow('revisions: a row is');
  },
);
