import { findPdfRefusal } from '@/pdf/findPdfRefusal';

import { buildPdf } from '../support/sampleFiles';

test.each([
  ['20 pages', null, () => buildPdf(20)],
  ['an owner password', null, () => buildPdf(1, (pdf) => pdf.encrypt({ ownerPassword: 'secret' }))],
  ['zeros after its end', null, async () => Buffer.concat([await buildPdf(), Buffer.alloc(4_096)])],
  ['21 pages', 'pdfTooLong', () => buildPdf(21)],
  [
    'a user password',
    'pdfPassword',
    () => buildPdf(1, (pdf) => pdf.encrypt({ userPassword: 'secret' })),
  ],
  ['no end', 'pdfDamaged', async () => (await buildPdf()).subarray(0, -300)],
  ['no catalog', 'pdfDamaged', () => '%PDF-1.7\n%%EOF'],
  ['other content', 'notPdf', () => '<html>Bitte anmelden</html>'],
])('a file with %s gives the refusal %p', async (_description, expectedRefusal, buildContent) => {
  expect(await findPdfRefusal(new Uint8Array(Buffer.from(await buildContent())))).toBe(
    expectedRefusal,
  );
});
