import { expect, test } from '../support/fixtures';

test('without guest and photo, both are marked and the status stays draft', async ({ app }) => {
  await app.openNewReceipt({ seed: 'sample' });
  await app.pressButtons('Trattoria da Lucia', 'Jahresplanung Einkauf');
  await app.getField('Bill total').fill('84,50');

  await app.pressButtons('Check & sign');

  await expect(app.getAlerts()).toHaveText([/Add a photo of the bill/, /Add at least one guest/]);
  await app.pressButtons('Back');
  await expect(app.getButton(/^Trattoria.*Draft/)).toBeVisible();
});

test('the first failing field is scrolled into view and focused', async ({ app }) => {
  await app.openNewReceipt();
  await app.takePhoto();
  await app.getField('Bill total').fill('50');
  await app.getField('Host name').fill('Jonas Weber');

  await app.pressButtons('Check & sign');

  await expect(app.getField('Place name')).toBeFocused();
  await expect(app.getField('Place name')).toBeInViewport();
});

test('a message disappears when its field is corrected', async ({ app }) => {
  await app.openNewReceipt();
  await app.pressButtons('Check & sign');
  await expect(app.getAlerts()).toHaveCount(7);

  await app.takePhoto();
  await app.fillFirstReceipt();

  await expect(app.getAlerts()).toHaveCount(0);
});

test('Confirm is disabled while the signature pad is empty', async ({ app }) => {
  await app.openSignature();

  await expect(app.getButton('Confirm')).toBeDisabled();
});

test('an ambiguous amount survives a restart as typed and fails the check', async ({ app }) => {
  await app.openCompleteReceipt();
  await app.getField('Bill total').fill('1.234');
  await app.pressButtons('Back');
  await expect(app.getText('Missing: amount')).toBeVisible();

  await app.openApp();
  await app.pressButtons(/^Zum Goldenen Hirschen/, 'Check & sign');

  await expect(app.getField('Bill total')).toHaveValue('1.234');
  await expect(app.getAlerts()).toContainText('Use at most two decimals');
});
