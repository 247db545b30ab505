import { test } from './screenshotTest';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 834, height: 1194 },
  { width: 1194, height: 834 },
];

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    test('first use', async ({ app, saveScreenshot }) => {
      await app.openApp();
      await saveScreenshot('receipts-empty');
      await app.pressButtons('New receipt', 'Check & sign');
      await saveScreenshot('editor-failed-check');
    });

    test('tabs', async ({ app, saveScreenshot }) => {
      await app.openApp({ seed: 'sample' });
      await app.linkDropbox();
      for (const name of ['Receipts', 'Favourites', 'Settings']) {
        await app.getTab(name).click();
        await saveScreenshot(name.toLowerCase());
      }
    });

    test('new receipt', async ({ app, saveScreenshot }) => {
      await app.openNewReceipt({ seed: 'sample' });
      await app.pressButtons('Photograph the bill');
      await saveScreenshot('camera');
      await app.pressButtons('Take photo', 'Use photo');
      await app.getField('Place name').fill('go');
      await saveScreenshot('editor-autocomplete');
      await app.getField('Place name').clear();
      await app.pressButtons('Trattoria da Lucia');
      await saveScreenshot('editor');
      await app.pressButtons('Abstimmung Rahmenvertrag', 'From favourites');
      await app.getControl('checkbox', /Anna/).click();
      await saveScreenshot('guest-picker');
      await app.pressButtons('Close', 'Add manually');
      await saveScreenshot('guest-form');
      await app.pressButtons('Close');
      await app.getField('Bill total').fill('186.40');
      await app.getField('Tip').fill('18.60');
      await saveScreenshot('editor-same-guests');
      await app.pressButtons(/^Same guests/);
      await saveScreenshot('editor-guests');
      await app.pressButtons('Check & sign');
      await app.drawSignature();
      await saveScreenshot('signature');
      await app.pressButtons('Confirm', 'E-mail', 'Send');
      await app.waitForPdf();
      await saveScreenshot('detail');
    });
  });
}
