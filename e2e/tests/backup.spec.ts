import { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

test('a backup of a used install restores on an empty one', async ({ app, browser }) => {
  await app.openApp({ seed: 'sample' });
  await expect(app.getReceiptRows()).toHaveCount(5);
  const expectedRows = await app.getReceiptRows().allTextContents();
  await app.pressTabs('Settings');
  await app.pressButtons(/^Create backup/);
  const archive = await app.downloadFile();

  const emptyApp = new AppDriver(await browser.newPage());
  await emptyApp.openApp();
  await emptyApp.pickFiles('Restore backup', { ...archive, name: 'Sicherung (1)' });
  await emptyApp.pressButtons('Done');

  await expect(emptyApp.getReceiptRows()).toHaveText(expectedRows);
  await emptyApp.pressButtons(/^Trattoria/, 'Open PDF');
  await expect(emptyApp.getText('Page 1 of 2')).toBeVisible();
  await emptyApp.page.close();
});
