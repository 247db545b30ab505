import { matchPrefix, SAMPLE, test } from './screenshotTest';

test('signature', async ({ app, device, t, saveScreenshot }) => {
  await app.openCompleteReceipt();
  await app.getField(t('editor.total')).fill('212');
  await app.pressButtons(t('editor.checkAndSign'));
  await saveScreenshot('signature-no-note');
  await app.pressButtons(t('common.back'));
  await device.querySql(
    "UPDATE receipts SET mealDate = '2026-12-17', totalCents = 41200 WHERE status = 'draft'",
  );
  await app.getField(t('editor.total')).fill('412');
  await app.getField(t('fields.occasion')).fill('Kundengespräch');
  await app.pressButtons(t('editor.checkAndSign'));
  await app.drawSignature();
  await saveScreenshot('signature-three-notes');
  for (const [name, fault] of [
    ['failed', 'reject'],
    ['creating-pdf', 'stall'],
  ]) {
    await device.setFault('renderPdf', fault);
    await app.pressButtons(t('signature.confirm'));
    await saveScreenshot(`signature-${name}`);
  }
});

test('correction', async ({ app, t, saveScreenshot }) => {
  const revisionRow = app.getButton(matchPrefix(t('detail.revision', { revisionNumber: 1 })));
  await app.openApp(SAMPLE);
  await app.pressButtons(/^Trattoria/);
  await app.waitForPdf();
  await saveScreenshot('detail');
  await app.pressAndConfirm(t('common.edit'));
  await saveScreenshot('correction');
  await saveScreenshot('correction-history', revisionRow);
  await app.pressButtons(t('common.back'));
  await saveScreenshot('correction-in-list');
  await app.pressButtons(/^Trattoria/, t('editor.checkAndSign'));
  await app.drawSignature();
  await saveScreenshot('signature');
  await app.pressButtons(t('signature.confirm'));
  await app.waitForPdf();
  await saveScreenshot('detail-earlier-versions', revisionRow);
  await app.tapControl(revisionRow);
  await app.waitForPdf();
  await saveScreenshot('detail-replaced-version');
});

test('missing PDF', async ({ app, device, t, saveScreenshot }) => {
  await app.openApp(SAMPLE);
  await device.deletePath('receipts');
  await app.pressButtons(/^Trattoria/);
  await saveScreenshot('detail-missing-pdf');
  await app.pressButtons(t('common.back'), /Januar/);
  await saveScreenshot('month-missing-pdf');
});
