import { expect, test } from '../support/fixtures';

test('the first tap on a match fills name and address', async ({ app }) => {
  await app.openNewReceipt({ seed: 'sample' });
  await app.getField('Place name').pressSequentially('goetz');

  await app.pressButtons(/^Götzes Weinstube/);

  await expect(app.getField('Place name')).toHaveValue('Götzes Weinstube');
  await expect(app.getField('Place address')).toHaveValue('Am Wall 8, 28195 Bremen');
});

test('the place picker is searchable', async ({ app, page }) => {
  await app.openNewReceipt({ seed: 'sample' });
  await app.pressButtons('Favourites: Places');

  await page.getByRole('searchbox').fill('augsburg');
  await expect(app.getButton(/^Trattoria/)).toBeHidden();
  await app.pressButtons(/^Zum Goldenen Hirschen/);

  await expect(app.getField('Place address')).toHaveValue('Marktplatz 3, 86150 Augsburg');
});

test('choosing a chip counts a use of the favourite', async ({ app }) => {
  await app.openNewReceipt({ seed: 'sample' });

  await app.pressButtons('Trattoria da Lucia', 'Back');

  await app.openFavourites('place');
  await expect(app.getButton(/^Trattoria/)).toContainText('Used 8×');
});

for (const [label, nextLabel] of [
  ['Place name', 'Place address'],
  ['Host name', 'Host company'],
]) {
  test(`Return moves from "${label}" to "${nextLabel}"`, async ({ app }) => {
    await app.openNewReceipt();

    await app.getField(label).press('Enter');

    await expect(app.getField(nextLabel)).toBeFocused();
  });
}

test('a toggled occasion becomes one favourite, also when it is repeated', async ({ app }) => {
  await app.openNewReceipt();
  await app.getField('Occasion').fill('Projekt');
  await app.tapControl(app.getControl('switch', 'Add to favourites'));
  await app.getField('Occasion').pressSequentially('abschluss');
  await app.pressButtons('Back', 'New receipt');

  await app.getField('Occasion').fill('P');
  await app.tapControl(app.getControl('switch', 'Add to favourites'));
  await app.getField('Occasion').fill(' projektabschluss ');
  await app.pressButtons('Back');
  await app.openFavourites('occasion');
  await expect(app.getButton(/^p/i)).toHaveText([/Projektabschluss/]);
});

test('the notes are in view on a small phone, and do not block signing', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await app.openCompleteReceipt();
  await app.getField('Occasion').fill('Geschäftsessen mit Kunden');

  await app.pressButtons('Check & sign');
  await app.drawSignature();

  for (const text of [/Occasion is vague/, /Above €250/])
    await expect(app.getText(text)).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Confirm')).toBeEnabled();
});
