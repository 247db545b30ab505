import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => app.openApp({ seed: 'sample', language: 'de' }));

async function addOccasion(app, label) {
  const { common, favourites, fields } = app.strings;
  await app.pressButtons(favourites.occasion.add);
  await app.getField(fields.occasion).fill(label);
  await app.pressButtons(common.save);
}

test('an added favourite is refused the second time', async ({ app }) => {
  await app.openFavourites('occasion');
  await addOccasion(app, 'Ärztekongress');
  await expect(app.getButton('Ärztekongress')).toBeVisible();

  await addOccasion(app, ' ärztekongress ');

  await expect(app.getAlerts()).toContainText(app.strings.validation.duplicateFavourite);
});

test('editing a favourite does not alter a receipt', async ({ app }) => {
  const { common, fields, receipts } = app.strings;
  await app.openFavourites('place');
  await app.pressButtons(/^Trattoria da Lucia/);
  await app.getField(fields.placeName).fill('Osteria Lucia');

  await app.pressButtons(common.save);

  await expect(app.getButton(/^Osteria Lucia/)).toBeVisible();
  await app.pressTabs(receipts.title);
  await app.pressButtons(/^Trattoria da Lucia/);
  await expect(app.getControl('heading', 'Trattoria da Lucia')).toBeVisible();
});

test('a deletion by swiping can be undone', async ({ app }) => {
  const { common, favourites } = app.strings;
  const row = app.getButton('Emre Yılmaz, Nordwerk GmbH');
  await app.openFavourites('person');
  await app.swipeLeft(row);
  await app.pressButtons(favourites.deleteLabel.replace('{{label}}', 'Emre Yılmaz'));
  await expect(row).toBeHidden();

  await app.pressButtons(common.undo);

  await expect(row).toContainText('9×');
});
