import { degrees, PDFBool, PDFName } from '@cantoo/pdf-lib';

import { assemblePdf } from '@/pdf/assemblePdf';
import { loadPdf } from '@/pdf/pdfDocuments';

import { buildEntry } from '../support/builders';
import { buildPdf } from '../support/sampleFiles';

// The Jest preset installs Expo's TextDecoder, which supports only UTF-8, as on a phone.
const CONTENT = { receiptId: '3f9a21c4-0000', revisionNumber: 1, signedValues: buildEntry() };

async function assembleWithBills(...bills) {
  const attachments = bills.map((bytes) => ({
    kind: 'pdf',
    readBytes: async () => new Uint8Array(bytes),
  }));
  return loadPdf((await assemblePdf(new Uint8Array(await buildPdf()), attachments, CONTENT)).bytes);
}

function buildFormBill(fieldName, text) {
  return buildPdf(1, (pdf) => {
    const field = pdf.getForm().createTextField(fieldName);
    field.setText(text);
    field.addToPage(pdf.getPage(0));
  });
}

test("the tests run with a phone's TextDecoder", () => {
  expect(() => new TextDecoder('latin1')).toThrow('latin1');
});

test('a PDF bill keeps the rotation and the crop box of its page', async () => {
  const bill = await buildPdf(1, (pdf) => {
    pdf.getPage(0).setRotation(degrees(90));
    pdf.getPage(0).setCropBox(10, 20, 300, 400);
  });

  const page = (await assembleWithBills(bill)).getPage(1);

  expect({ ...page.getCropBox(), angle: page.getRotation().angle }).toEqual({
    x: 10,
    y: 20,
    width: 300,
    height: 400,
    angle: 90,
  });
});

test('the form values of two PDF bills are kept', async () => {
  const pdf = await assembleWithBills(
    await buildFormBill('total', '186,40'),
    await buildFormBill('tip', '13,60'),
  );

  expect(
    pdf
      .getForm()
      .getFields()
      .map((field) => field.getText()),
  ).toEqual(['186,40', '13,60']);
});

test('a second PDF bill keeps its request that the viewer draws its form values', async () => {
  const key = PDFName.of('NeedAppearances');
  const secondBill = await buildPdf(1, (pdf) => pdf.getForm().acroForm.dict.set(key, PDFBool.True));

  const pdf = await assembleWithBills(await buildFormBill('total', '186,40'), secondBill);

  expect(pdf.getForm().acroForm.dict.get(key)).toBe(PDFBool.True);
});

test('each PDF bill is embedded byte for byte', async () => {
  const bills = [
    await buildPdf(2),
    await buildPdf(1, (pdf) => pdf.encrypt({ ownerPassword: 'secret' })),
  ];

  const embeddedFiles = (await assembleWithBills(...bills)).getAttachments();

  expect(embeddedFiles.map(({ name, data }) => [name, Buffer.from(data)])).toEqual([
    ['Anlage_01.pdf', bills[0]],
    ['Anlage_02.pdf', bills[1]],
  ]);
});
