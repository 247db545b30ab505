import { expect, test } from '../support/fixtures';

test('receipts are listed newest first under their months', async ({ app, page }) => {
  await page.clock.setSystemTime('2027-01-08T12:00:00+01:00');

  await app.openApp({ seed: 'sample' });

  await expect(page.getByRole('heading', { name: /20\d\d/ }).or(app.getReceiptRows())).toHaveText([
    'January 2027',
    /Café Morgenrot€38.20.*Draft/,
    /Trattoria da Lucia€186.40.*Sent/,
    /Brasserie am Ring€94.70.*Signed/,
    'December 2026',
    /Zum Goldenen Hirschen€412.00.*Complete/,
    /Götzes Weinstube€128.90.*Sent/,
  ]);
});

test('the search and the status filter combine', async ({ app, page }) => {
  await app.openApp({ seed: 'sample' });
  await page.getByRole('searchbox').pressSequentially('mueller');
  await expect(app.getReceiptRows()).toHaveCount(2);

  await app.tapControl(app.getControl('radio', 'Sent'));

  await expect(app.getReceiptRows()).toHaveText([/Trattoria/]);
});

test('"Clear filters" shows all receipts again', async ({ app, page }) => {
  await app.openApp({ seed: 'sample' });
  await page.getByRole('searchbox').fill('%');

  await app.pressButtons('Clear filters');

  await expect(app.getReceiptRows()).toHaveCount(5);
});

test('a long list renders few rows and loads further pages on scrolling', async ({
  app,
  page,
  device,
}) => {
  await app.openApp({ seed: 'usual' });
  const [{ occasion }] = await device.querySql(
    'SELECT occasion FROM receipts ORDER BY mealDate DESC LIMIT 1 OFFSET 70',
  );
  await app.getReceiptRows().first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(app.getText(occasion)).not.toHaveCount(0, { timeout: 200 });
  }).toPass({ intervals: [0] });

  expect(await app.getReceiptRows().count()).toBeLessThan(40);
});

test('the list keeps its scroll position while a receipt is open', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp({ seed: 'sample' });
  await app.getReceiptRows().first().hover();
  await page.mouse.wheel(0, 1_000);

  await app.pressButtons(/^Götzes/);
  await app.waitForPdf();
  await app.pressButtons('Back');

  await expect(app.getButton(/^Götzes/)).toBeInViewport();
});
