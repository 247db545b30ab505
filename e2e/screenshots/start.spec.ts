import { SAMPLE, test } from './screenshotTest';

for (const [name, fault] of [
  ['splash', 'stall'],
  ['database-error', 'reject'],
]) {
  test(name, async ({ app, device, saveScreenshot }) => {
    await device.setStartupFault(fault);
    await app.loadPreview();
    await saveScreenshot(`start-${name}`);
  });
}

for (const [name, statement] of [
  ['newer-format', 'PRAGMA user_version = 99'],
  ['crash', "UPDATE receipts SET mealDate = 'invalid'"],
]) {
  test(name, async ({ app, device, page, t, saveScreenshot }) => {
    await app.openApp(SAMPLE);
    await device.querySql(statement);
    await app.loadPreview();
    // Hides Expo's development overlay.
    await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
    await saveScreenshot(`start-${name}`, app.getButton(t('errors.exportFiles')));
  });
}
