import { FAVOURITE_KINDS } from '@/interfaces/models';

import { matchPrefix, SAMPLE, test } from './screenshotTest';

test('receipts', async ({ app, page, saveScreenshot }) => {
  await app.openApp(SAMPLE);
  await saveScreenshot('receipts');
  await page.getByRole('searchbox').fill('7.1., 205,00 €');
  await saveScreenshot('receipts-filtered');
  await page.getByRole('searchbox').fill('Zebra');
  await saveScreenshot('receipts-no-match');
});

test('receipts without data', async ({ app, device, t, saveScreenshot }) => {
  await app.openApp();
  await saveScreenshot('receipts-empty');
  await app.pressTabs(t('settings.title'));
  await app.pressButtons(/^Name/, t('common.save'));
  await app.waitForStableScreen();
  await device.setFault('getAllAsync', 'reject');
  await app.pressTabs(t('receipts.title'));
  await saveScreenshot('receipts-load-error');
  await device.setFault('getAllAsync', 'stall');
  await app.pressButtons(t('common.retry'));
  await saveScreenshot('receipts-loading');
});

test('no favourites', async ({ app, saveScreenshot }) => {
  await app.openApp();
  for (const kind of FAVOURITE_KINDS) {
    await app.openFavourites(kind);
    await saveScreenshot(`favourites-empty-${kind}`);
  }
});

test('favourites', async ({ app, t, saveScreenshot }) => {
  await app.openApp(SAMPLE);
  await app.openFavourites('person');
  await app.pressButtons(t('favourites.person.add'));
  await app.getField(t('fields.name')).fill('Emre Yılmaz');
  await app.getField(t('fields.company')).fill('Nordwerk GmbH');
  await app.pressButtons(t('common.save'));
  await saveScreenshot('favourites-duplicate');
  await app.pressButtons(t('common.close'), t('discard.confirm'));
  await app.swipeLeft(app.getButton(/^Emre/));
  await saveScreenshot('favourites-swiped');
  await app.openFavourites('place');
  await app.pressButtons(/^Trattoria/);
  await saveScreenshot('favourites-edit');
  await app.pressButtons(t('common.delete'));
  await saveScreenshot('favourites-undo');
});

test('settings', async ({ app, device, t, saveScreenshot }) => {
  await app.openApp();
  await app.pressTabs(t('settings.title'));
  await saveScreenshot('settings');
  await app.pressButtons(matchPrefix(t('settings.defaultEmail.label')));
  await app.getField(t('fields.defaultEmail')).fill('belege@kanzlei');
  await app.getField(t('fields.defaultEmail')).press('Enter');
  await saveScreenshot('settings-invalid-email');
  await app.pressButtons(t('common.close'), t('discard.confirm'));
  await device.setFault('linkAccount', 'stall');
  await app.pressButtons(t('dropbox.unlinked.action'));
  await saveScreenshot('settings-dropbox-linking', app.getText(/^Tischbeleg/));
});

test('settings without Dropbox', async ({ app, t, saveScreenshot }) => {
  await app.openApp({ dropbox: 'unavailable' });
  await app.pressTabs(t('settings.title'));
  await saveScreenshot('settings-dropbox-unavailable', app.getText(t('dropbox.unavailableTitle')));
});
