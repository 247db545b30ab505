import { expect, test } from '../support/fixtures';

test('at 00:30 on 1 January in Berlin, that day is printed', async ({ app, page, device }) => {
  await page.clock.setSystemTime('2027-01-01T00:30:00+01:00');
  await app.openNewReceipt();
  await app.takePhoto();
  await app.fillFirstReceipt();

  await app.signReceipt();

  expect((await device.readLatestPdf()).text).toMatch(
    /Tag der Bewirtung 01\.01\.2027.*München, 01\.01\.2027.*unterschrieben am 01\.01\.2027 um 00:3\d Uhr \(UTC\+01:00\)/,
  );
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('1 January stays 1 January', async ({ app, page }) => {
    await app.openNewReceipt();
    await app.pressButtons(/^Date/);
    await page.getByLabel('Calendar').fill('2025-01-01');

    await app.pressButtons('Done', 'Back');

    await expect(app.getReceiptRows()).toHaveAccessibleName(/, 1 Jan 2025,/);
    await expect(app.getText('January 2025')).toBeVisible();
  });
});

test.describe('when the app stays open past midnight', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.clock.setSystemTime('2027-03-01T23:50:00+01:00');
    await app.openNewReceipt();
    await page.clock.setSystemTime('2027-03-02T00:10:00+01:00');
  });

  test('the new day is the default', async ({ app }) => {
    await app.pressButtons('Back', 'New receipt');

    await expect(app.getText('Today, 2 Mar 2027')).toBeVisible();
  });

  test('the new day is the latest that can be picked', async ({ app, page }) => {
    await app.pressButtons(/^Date/);

    await expect(page.getByLabel('Calendar')).toHaveAttribute('max', '2027-03-02');
  });
});
