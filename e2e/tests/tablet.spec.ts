import { expect, test } from '../support/fixtures';
import { createOrientedPhoto } from '../support/photos';

// A small tablet has one column when upright and two when it is rotated.
const PORTRAIT = { width: 744, height: 1133 };
const LANDSCAPE = { width: 1133, height: 744 };

test.use({ viewport: PORTRAIT });

test('rotating to two columns keeps the form and an open dialog', async ({ app, page }) => {
  await app.openNewReceipt();
  await app.getField('Place name').fill('Café Morgenrot');
  await app.pressButtons('Add manually');
  await app.getField('Name').fill('Lena Hoffmann');

  await page.setViewportSize(LANDSCAPE);
  await app.pressButtons('Done');

  await expect(app.getButton('Remove Lena Hoffmann')).toBeVisible();
  await expect(app.getField('Place name')).toHaveValue('Café Morgenrot');
  expect((await app.getField('Place name').boundingBox()).x).toBeGreaterThan(LANDSCAPE.width / 3);
});

test('rotating keeps the signature strokes inside the pad', async ({ app, page }) => {
  await app.openSignature();
  await app.drawSignature();
  const stroke = app.getControl('img', 'Signature pad').locator('path');
  const pathData = await stroke.getAttribute('d');

  await page.setViewportSize(LANDSCAPE);

  await expect(stroke).toHaveAttribute('d', pathData);
  await expect(stroke).toBeInViewport({ ratio: 0.99 });
});

test('the date stays within reach below ten pages on a low screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 960, height: 600 });
  await app.openCompleteReceipt();
  await app.addPages('library', Array(9).fill(await createOrientedPhoto(1)));

  await app.getButton('View page 1').hover();
  await page.mouse.wheel(0, 1_000);

  await expect(app.getButton(/^Date/)).toBeInViewport({ ratio: 1 });
});
