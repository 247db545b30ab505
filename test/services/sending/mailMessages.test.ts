import { splitIntoMails } from '@/services/sending/mailMessages';
import { changeSettings } from '@/services/settings';

import {
  addSignedReceipt,
  correctReceipt,
  createServices,
  sendReceipts,
} from '../../support/services';

jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });

let services;
let receiptId;

beforeEach(async () => {
  services = await createServices();
  receiptId = await addSignedReceipt(services);
});

async function sendMail(...receiptIds) {
  await sendReceipts(services, 'email', ...receiptIds);
  const [message] = services.mailComposer.composeMail.mock.lastCall;
  return { ...message, body: message.body.replaceAll('\u00a0', ' ') };
}

test('the mail has the default recipient, a German subject and the PDF under its name', async () => {
  await changeSettings(services, { defaultEmail: 'belege@kanzlei.example' });

  expect(await sendMail(receiptId)).toEqual({
    recipients: ['belege@kanzlei.example'],
    subject: 'Bewirtungsbeleg 07.03.2025 Trattoria da Lucia',
    body: expect.stringContaining('Bewirtungsbeleg vom 07.03.2025'),
    attachmentUris: [expect.stringMatching(/\/Bewirtung_2025-03-07_trattoria-da-lucia\.pdf$/)],
  });
});

test('the mail of a correction names the revision that was sent', async () => {
  await sendMail(receiptId);
  await correctReceipt(services, receiptId);
  await correctReceipt(services, receiptId);

  expect(await sendMail(receiptId)).toMatchObject({
    subject: 'Bewirtungsbeleg 07.03.2025 Trattoria da Lucia (Korrektur, Fassung 3)',
    body: expect.stringContaining('Fassung 3 ersetzt Fassung 1 vom 08.01.2027'),
  });
});

test('version 2 is no correction if version 1 was never sent', async () => {
  await correctReceipt(services, receiptId);

  expect(JSON.stringify(await sendMail(receiptId))).not.toContain('Korrektur');
});

test('the mail of several receipts lists date, place, reference and amounts, and their sum', async () => {
  const otherId = await addSignedReceipt(services, {
    mealDate: '2025-03-09',
    placeName: 'Kaito',
    totalText: '50',
    tipText: '5',
  });

  const { subject, body } = await sendMail(receiptId, otherId);

  expect(subject).toBe('Bewirtungsbelege 07.03.2025 bis 09.03.2025');
  expect(body).toContain('09.03.2025 Kaito (Beleg 3F2A9C1E)\n50,00 € + 5,00 € Trinkgeld = 55,00 €');
  expect(body).toContain('Summe: 236,40 € + 23,60 € Trinkgeld = 260,00 €');
});

test.each([
  [Array(23).fill(0.5), [10, 10, 3]],
  [
    [7, 7, 0.1],
    [2, 1],
  ],
  [
    [1, 20, 1],
    [1, 1, 1],
  ],
])('PDFs of %j MB give mails with %j attachments', (megabytes, expectedCounts) => {
  const mails = splitIntoMails(megabytes.map((size) => ({ pdfSize: size * 1e6 })));

  expect(mails.map(({ length }) => length)).toEqual(expectedCounts);
});
