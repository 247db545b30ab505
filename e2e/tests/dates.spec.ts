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
    await page.clock.setSystemTime('2027-03-15T12:00:00Z');
    await app.openNewReceipt();
    await app.pressButtons(/^Date/);
    await page.getByLabel('Calendar').fill('2025-01-01');

    await app.pressButtons('Back');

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

test.describe('after travelling west', () => {
  // The test sets the time zone itself.
  test.use({ timezoneId: '' });

  test('a draft from Tokyo is valid in Los Angeles and keeps its offset', async ({
    app,
    page,
    context,
    device,
  }) => {
    const session = await context.newCDPSession(page);
    await page.clock.setSystemTime('2026-12-10T07:30:00+09:00');
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await app.openNewReceipt();
    await app.takePhoto();
    await app.fillFirstReceipt();

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await app.signReceipt();

    expect((await device.readLatestPdf()).text).toMatch(
      /Erstellt am 10\.12\.2026 um 07:3\d Uhr \(UTC\+09:00\).*am 09\.12\.2026 um 14:3\d Uhr \(UTC-08:00\)/,
    );
  });
});
