import { buildPdf } from '../../test/support/sampleFiles';
import { createOrientedPhoto, toPdfFile } from '../support/photos';
import { SAMPLE, test } from './screenshotTest';

for (const camera of ['undetermined', 'denied', 'unavailable']) {
  test(`camera ${camera}`, async ({ app, t, saveScreenshot }) => {
    await app.openNewReceipt({ camera });
    await app.pressButtons(t('bill.source.camera'));
    await saveScreenshot(`camera-${camera}`);
  });
}

test('photo', async ({ app, device, t, saveScreenshot }) => {
  await app.openNewReceipt();
  await app.pressButtons(t('bill.source.camera'));
  await saveScreenshot('camera');
  await app.pressButtons(t('camera.takePhoto'), t('crop.title'));
  const { width } = await app.getControl('img', t('photo.title')).boundingBox();
  for (const [edge, x, y] of [
    ['left', 0.2, 0],
    ['right', -0.2, 0],
    ['top', 0, 0.11],
    ['bottom', 0, -0.11],
  ]) {
    await app.dragControl(app.getControl('slider', t(`crop.edge.${edge}`)), x * width, y * width);
  }
  await saveScreenshot('camera-crop');
  await app.pressButtons(t('common.done'));
  await saveScreenshot('camera-preview');
  await device.setFault('preparePicture', 'reject');
  await app.pressButtons(t('photo.use'));
  await app.waitForStableScreen();
  await saveScreenshot('bill-failed', app.getText(t('editor.bill')));
  await device.setFault('preparePicture', 'stall');
  await app.pressButtons(t('common.retry'), t('editor.checkAndSign'));
  await saveScreenshot('bill-preparing');
});

test('pages', async ({ app, t, saveScreenshot }) => {
  const viewPage = (pageNumber) => app.pressButtons(t('bill.viewPage', { pageNumber }));
  await app.openCompleteReceipt();
  await app.pressButtons(t('bill.addPage'));
  await saveScreenshot('bill-add-page');
  await app.pressButtons(t('common.close'));
  await app.addPages('library', await createOrientedPhoto(1));
  await app.addPages('pdf', toPdfFile(await buildPdf(2)));
  await saveScreenshot('bill-pages');
  await viewPage(1);
  await saveScreenshot('bill-picture-viewer');
  await app.pressButtons(t('common.close'));
  await viewPage(3);
  await app.waitForPdf();
  await saveScreenshot('bill-pdf-viewer');
  await app.pressButtons(t('bill.removePage'));
  await saveScreenshot('bill-undo');
  await app.addPages('library', Array(8).fill(await createOrientedPhoto(1)));
  await saveScreenshot('bill-ten-pages');
});

test('refused files', async ({ app, saveScreenshot }) => {
  const photo = await createOrientedPhoto(1);
  await app.openCompleteReceipt();
  for (const [name, source, file] of [
    ['not-pdf', 'pdf', toPdfFile(photo.buffer)],
    ['pdf-damaged', 'pdf', toPdfFile((await buildPdf()).subarray(0, 300))],
    [
      'pdf-password',
      'pdf',
      toPdfFile(await buildPdf(1, (pdf) => pdf.encrypt({ userPassword: 'a' }))),
    ],
    ['pdf-too-large', 'pdf', toPdfFile(Buffer.alloc(10_000_001))],
    ['pdf-too-long', 'pdf', toPdfFile(await buildPdf(21))],
    ['not-picture', 'library', { ...photo, buffer: Buffer.from('text') }],
    ['picture-damaged', 'library', { ...photo, buffer: photo.buffer.subarray(0, 20_000) }],
  ]) {
    await app.addPages(source, file);
    await saveScreenshot(`bill-refused-${name}`);
  }
});

test('missing file', async ({ app, device, t, saveScreenshot }) => {
  await app.openApp(SAMPLE);
  await device.deletePath('receipts');
  await app.pressButtons(/^Zum Goldenen/);
  await saveScreenshot('bill-missing-file');
  await app.pressButtons(t('bill.viewPage', { pageNumber: 1 }));
  await saveScreenshot('bill-missing-file-viewer');
});
