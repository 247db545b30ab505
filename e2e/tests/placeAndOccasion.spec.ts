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

test('a toggled occasion becomes one favourite, also when it is repeated', async ({
  app,
  page,
}) => {
  await app.openNewReceipt();
  await app.getField('Occasion').fill('Projekt');
  await app.getControl('switch', 'Add to favourites').click();
  await app.getField('Occasion').pressSequentially('abschluss');
  await app.pressButtons('Back', 'New receipt');

  await app.getField('Occasion').fill('P');
  await app.getControl('switch', 'Add to favourites').click();
  await app.getField('Occasion').fill(' projektabschluss ');
  await app.pressButtons('Check & sign', 'Favourites: Occasions');

  await expect(page.getByRole('dialog').getByText(/^p/i)).toHaveText(['Projektabschluss']);
  await app.pressButtons('Close', 'Back');
  await app.openFavourites('occasion');
  await expect(app.getButton(/^p/i)).toHaveText([/Projektabschluss/]);
});

test('the hints do not block signing', async ({ app, page }) => {
  await app.openCompleteReceipt();
  await app.getField('Occasion').fill('Geschäftsessen');
  await expect(page.getByRole('status')).toHaveText([/general wording/, /Above €250/]);

  await app.pressButtons('Check & sign');

  await expect(app.getControl('img', 'Signature pad')).toBeVisible();
});
