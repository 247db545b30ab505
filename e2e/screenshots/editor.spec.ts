import { matchPrefix, SAMPLE, test } from './screenshotTest';

test('first use', async ({ app, t, saveScreenshot }) => {
  await app.openNewReceipt({ contacts: 'denied' });
  await saveScreenshot('editor-first-use');
  await app.pressButtons(matchPrefix(t('fields.date')));
  await saveScreenshot('editor-date');
  await app.pressButtons(t('common.close'), matchPrefix(t('favourites.title')));
  await saveScreenshot('editor-picker-empty');
  await app.pressButtons(t('common.close'), t('editor.checkAndSign'));
  await saveScreenshot('editor-failed-check');
  await saveScreenshot('editor-failed-check-host', app.getField(t('fields.hostCompany')));
  await app.pressButtons(t('guests.fromContacts'));
  await saveScreenshot('editor-contacts-denied');
});

test('amounts', async ({ app, t, saveScreenshot }) => {
  const [total, paid, tip] = ['total', 'paid', 'tip'].map((key) =>
    app.getField(t(`editor.${key}`)),
  );
  await app.openNewReceipt(SAMPLE);
  await app.takePhoto();
  await total.fill('186,40');
  await saveScreenshot('amount-chips', total);
  await paid.fill('180');
  await paid.blur();
  await saveScreenshot('amount-paid-too-low', paid);
  await total.fill('99.999,99');
  await tip.fill('1.234,56');
  await saveScreenshot('amount-longest', paid);
  await total.fill('306,12');
  await tip.fill('20');
  await app.pressButtons(t('editor.otherCurrency'));
  await app.getField(t('editor.foreignAmount')).fill('286,50');
  await app.getField(t('editor.currency')).fill('CHF');
  await saveScreenshot('amount-other-currency', app.getText(t('editor.foreignHint')));
});

test('suggestions', async ({ app, device, t, saveScreenshot }) => {
  const placeName = app.getField(t('fields.placeName'));
  await app.openApp(SAMPLE);
  await device.querySql("UPDATE favourites SET label = ? || useCount WHERE kind = 'occasion'", [
    'Abstimmung des Rahmenvertrags für die Wartung der Förderanlagen in Werk ',
  ]);
  await app.pressButtons(t('receipts.new'));
  await placeName.fill('go');
  await saveScreenshot('editor-autocomplete', placeName);
  await placeName.fill('Zum Goldenen Hirschen');
  await placeName.press('Enter');
  await saveScreenshot('editor-known-address', placeName);
  await app.pressButtons(/^Marktplatz/);
  await saveScreenshot('editor-long-chips', app.getField(t('fields.occasion')));
  await saveScreenshot('editor-same-guests', app.getButton(/Müller, Tobias/));
});

test('guests', async ({ app, page, t, saveScreenshot }) => {
  await app.openCompleteReceipt();
  await app.pressButtons(t('guests.remove', { name: 'Tobias Krämer' }));
  await saveScreenshot('guests-undo');
  await app.pressButtons(t('guests.fromFavourites'));
  await app.tapControl(app.getControl('checkbox', /Emre/));
  await saveScreenshot('guests-picker');
  await page.getByRole('searchbox').fill('Zebra');
  await saveScreenshot('guests-picker-no-match');
  await app.pressButtons(t('guests.addCount', { count: 1 }), t('guests.addManually'));
  await app.getField(t('fields.name')).fill('Cla');
  await saveScreenshot('guests-form');
  await app.getField(t('fields.name')).fill('Lena Hoffmann; Helio AG\nMia Schneider');
  await saveScreenshot('guests-pasted-list');
  await app.pressButtons(t('common.close'));
  await saveScreenshot('guests-discard');
  await app.pressButtons(t('discard.confirm'), matchPrefix(t('guests.host')));
  await saveScreenshot('guests-host-form');
});

test('save failed', async ({ app, device, t, saveScreenshot }) => {
  await app.openNewReceipt();
  await device.setFault('runAsync', 'reject');
  await app.getField(t('editor.total')).fill('38,20');
  await saveScreenshot('editor-save-failed', app.getAlerts());
});
