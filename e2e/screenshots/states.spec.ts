import { test } from './screenshotTest';

const GERMAN = { language: 'de' };
const SAMPLE = { ...GERMAN, seed: 'sample' };

test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });

test.describe('start', () => {
  for (const [name, fault] of [
    ['splash', 'stall'],
    ['database-error', 'reject'],
  ]) {
    test(name, async ({ app, device, saveScreenshot }) => {
      await device.setStartupFault(fault);
      await app.loadPreview(GERMAN);
      await saveScreenshot(`start-${name}`);
    });
  }

  test('newer format', async ({ app, page, device, saveScreenshot }) => {
    await app.openApp(GERMAN);
    await device.querySql('PRAGMA user_version = 99');
    await page.reload();
    await page.getByRole('heading').waitFor();
    await saveScreenshot('start-newer-format');
  });

  test('unexpected error', async ({ app, page, device, saveScreenshot }) => {
    await app.openApp(SAMPLE);
    await device.querySql("UPDATE receipts SET mealDate = 'invalid'");
    await page.reload();
    await app.getButton('Neu starten').waitFor();
    // Hides Expo's development overlay.
    await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
    await saveScreenshot('start-crash');
  });
});

test.describe('receipts', () => {
  test('list', async ({ app, page, saveScreenshot }) => {
    await app.openNewReceipt(SAMPLE);
    await app.getField('Anlass').fill('Messevorbereitung');
    await app.pressButtons('Zurück');
    await saveScreenshot('receipts');
    await page.getByRole('searchbox').fill('Zebra');
    await saveScreenshot('receipts-no-match');
  });

  test('empty, load error and loading', async ({ app, device, saveScreenshot }) => {
    await app.openApp(GERMAN);
    await saveScreenshot('receipts-empty');
    await app.getTab('Einstellungen').click();
    await app.pressButtons(/^Name/, 'Speichern');
    await app.getTab('Belege').waitFor();
    await device.setFault('getAllAsync', 'reject');
    await app.getTab('Belege').click();
    await saveScreenshot('receipts-load-error');
    await device.setFault('getAllAsync', 'stall');
    await app.pressButtons('Erneut versuchen');
    await saveScreenshot('receipts-loading');
  });
});

test.describe('editor', () => {
  test('first use', async ({ app, saveScreenshot }) => {
    await app.openNewReceipt({ ...GERMAN, contacts: 'denied' });
    await saveScreenshot('editor-first-use');
    await app.pressButtons(/^Datum/);
    await saveScreenshot('editor-date');
    await app.pressButtons('Fertig', 'Favoriten: Orte');
    await saveScreenshot('picker-empty');
    await app.pressButtons('Schließen', 'Prüfen & unterschreiben');
    await saveScreenshot('editor-failed-check');
    await app.getField('Firma des Gastgebers').scrollIntoViewIfNeeded();
    await saveScreenshot('editor-failed-check-host');
    await app.pressButtons('Aus Kontakten');
    await saveScreenshot('editor-contacts-denied');
  });

  test('suggestions and hints', async ({ app, page, saveScreenshot }) => {
    await app.openNewReceipt(SAMPLE);
    await app.getField('Name der Gaststätte').fill('go');
    await app.getButton(/^Götzes/).scrollIntoViewIfNeeded();
    await saveScreenshot('editor-autocomplete');
    await app.pressButtons(/^Zum Goldenen/);
    await app.getField('Anlass').fill('Geschäftsessen');
    await page.getByRole('status').scrollIntoViewIfNeeded();
    await saveScreenshot('editor-occasion-hint');
    await app.getButton(/^Gäste wie/).scrollIntoViewIfNeeded();
    await saveScreenshot('editor-same-guests');
    await app.getField('Trinkgeld').fill('12,345');
    await app.getField('Rechnungsbetrag').fill('1.412,00');
    await page.getByText('Bei mehr als').scrollIntoViewIfNeeded();
    await saveScreenshot('editor-amount-hint');
  });

  test('guests', async ({ app, page, saveScreenshot }) => {
    await app.openNewReceipt(SAMPLE);
    await app.pressButtons('Aus Kontakten', 'Dr. Anna Müller', 'Aus Favoriten');
    await app.getControl('checkbox', /Emre/).click();
    await saveScreenshot('picker-guests');
    await page.getByRole('searchbox').fill('Zebra');
    await saveScreenshot('picker-no-match');
    await app.pressButtons('1 Gast hinzufügen', 'Selbst eingeben');
    await app.getField('Name').fill('Cla');
    await saveScreenshot('editor-guest-form');
    await app.pressButtons('Schließen');
    await saveScreenshot('editor-guest-discard');
    await app.pressButtons('Verwerfen', /^Gastgeber/);
    await saveScreenshot('editor-host-form');
    await app.pressButtons('Schließen', 'Emre Yılmaz entfernen');
    await saveScreenshot('editor-undo');
  });

  test('save failed', async ({ app, page, device, saveScreenshot }) => {
    await app.openNewReceipt(GERMAN);
    await device.setFault('runAsync', 'reject');
    await app.getField('Name der Gaststätte').fill('Café Morgenrot');
    await page.getByRole('alert').waitFor();
    await saveScreenshot('editor-save-failed');
  });
});

test.describe('camera', () => {
  for (const camera of ['undetermined', 'denied', 'unavailable']) {
    test(camera, async ({ app, saveScreenshot }) => {
      await app.openNewReceipt({ ...GERMAN, camera });
      await app.pressButtons('Rechnung fotografieren');
      await saveScreenshot(`camera-${camera}`);
    });
  }

  test('photo', async ({ app, device, saveScreenshot }) => {
    await app.openNewReceipt(GERMAN);
    await app.pressButtons('Rechnung fotografieren');
    await saveScreenshot('camera');
    await app.pressButtons('Foto aufnehmen');
    await saveScreenshot('camera-preview');
    await app.pressButtons('Foto verwenden', 'Rechnungsfoto ansehen');
    await saveScreenshot('editor-photo-zoom');
    await device.setFault('normalizePhoto', 'reject');
    await app.pressButtons('Schließen', 'Neues Foto', 'Foto aufnehmen', 'Foto verwenden');
    await saveScreenshot('editor-photo-failed');
    await device.setFault('normalizePhoto', 'stall');
    await app.pressButtons('Neues Foto', 'Foto aufnehmen', 'Foto verwenden');
    await saveScreenshot('editor-photo-processing');
  });
});

test('signature', async ({ app, device, saveScreenshot }) => {
  await app.openSignature(GERMAN);
  await saveScreenshot('signature-empty');
  await app.drawSignature();
  await device.setFault('renderPdf', 'reject');
  await app.pressButtons('Bestätigen');
  await saveScreenshot('signature-failed');
  await device.setFault('renderPdf', 'stall');
  await app.pressButtons('Bestätigen');
  await saveScreenshot('signature-creating-pdf');
});

test.describe('detail', () => {
  test('sheets', async ({ app, saveScreenshot }) => {
    await app.openSignedReceipt({ ...GERMAN, mail: 'unavailable' });
    await saveScreenshot('detail-no-history');
    await app.pressButtons(/^Vollbild/);
    await app.waitForPdf();
    await saveScreenshot('detail-full-screen');
    await app.pressButtons('Schließen', 'Bearbeiten');
    await saveScreenshot('detail-edit-warning');
    await app.pressButtons('Abbrechen', 'Löschen');
    await saveScreenshot('detail-delete');
    await app.pressButtons('Abbrechen', 'E-Mail');
    await saveScreenshot('detail-no-mail-account');
    await app.pressButtons('PDF teilen', 'Close');
    await saveScreenshot('detail-was-it-sent');
    await app.pressBackButton();
    await saveScreenshot('detail-unconfirmed');
  });

  test('history', async ({ app, saveScreenshot }) => {
    await app.openSignedReceipt({ ...GERMAN, dropbox: 'refused' });
    await app.pressButtons('In Dropbox ablegen');
    await saveScreenshot('detail-link-prompt');
    await app.pressButtons('Dropbox verbinden', 'Allow');
    await saveScreenshot('detail-failed');
    await app.pressButtons('E-Mail', 'Send', 'Drucken', 'Cancel', 'Drucken', 'Print');
    await saveScreenshot('detail-long-history');
  });

  test('missing files', async ({ app, device, saveScreenshot }) => {
    await app.openApp(SAMPLE);
    await device.deletePath('receipts');
    await app.pressButtons(/^Brasserie/);
    await saveScreenshot('detail-missing-file');
    await app.pressButtons('Zurück', /^Zum Goldenen/);
    await saveScreenshot('editor-photo-missing');
  });
});

test.describe('favourites', () => {
  test('empty', async ({ app, saveScreenshot }) => {
    await app.openApp(GERMAN);
    await app.getTab('Favoriten').click();
    for (const kind of ['person', 'place', 'occasion']) {
      await app.getTab(app.strings.favourites[kind].segment).click();
      await saveScreenshot(`favourites-empty-${kind}`);
    }
  });

  test('forms', async ({ app, saveScreenshot }) => {
    await app.openApp(SAMPLE);
    await app.getTab('Favoriten').click();
    await app.pressButtons('Neue Person');
    await saveScreenshot('favourites-add');
    await app.getField('Name').fill('Emre Yılmaz');
    await app.getField('Firma').fill('Nordwerk GmbH');
    await app.pressButtons('Speichern');
    await saveScreenshot('favourites-duplicate');
    await app.pressButtons('Schließen', 'Verwerfen');
    await app.swipeLeft(app.getButton(/^Emre/));
    await saveScreenshot('favourites-swiped');
    await app.getTab('Orte').click();
    await app.pressButtons(/^Trattoria/);
    await saveScreenshot('favourites-edit');
    await app.pressButtons('Löschen');
    await saveScreenshot('favourites-undo');
  });
});

test.describe('settings', () => {
  test('forms', async ({ app, device, saveScreenshot }) => {
    await app.openApp(GERMAN);
    await app.getTab('Einstellungen').click();
    await saveScreenshot('settings-nothing-set');
    await app.pressButtons(/^Standardempfänger/);
    await app.getField('Standardempfänger').fill('belege@kanzlei');
    await app.getField('Standardempfänger').press('Enter');
    await saveScreenshot('settings-invalid-email');
    await app.pressButtons('Schließen', 'Verwerfen', /^Ordner/);
    await app.getField('Dropbox-Ordner').fill('Belege: 2027');
    await app.getField('Dropbox-Ordner').press('Enter');
    await saveScreenshot('settings-invalid-folder');
    await app.pressButtons('Schließen', 'Verwerfen');
    await saveScreenshot('settings-dropbox-unlinked');
    await device.setFault('linkAccount', 'stall');
    await app.pressButtons('Dropbox verbinden');
    await saveScreenshot('settings-dropbox-linking');
  });

  test('Dropbox expired', async ({ app, saveScreenshot }) => {
    await app.openApp({ ...SAMPLE, dropbox: 'unauthorized' });
    await app.linkDropbox();
    await app.pressButtons(/^Brasserie/, 'In Dropbox ablegen');
    await saveScreenshot('detail-relink-prompt');
    await app.pressButtons('Abbrechen', 'Zurück');
    await app.getTab('Einstellungen').click();
    await app.getButton('Neu verbinden').scrollIntoViewIfNeeded();
    await saveScreenshot('settings-dropbox-expired');
  });

  test('Dropbox pending', async ({ app, saveScreenshot }) => {
    await app.openSignedReceipt({ ...GERMAN, dropbox: 'offline' });
    await app.pressButtons('In Dropbox ablegen', 'Dropbox verbinden', 'Allow');
    await saveScreenshot('detail-pending');
    await app.pressButtons('Zurück');
    await app.getTab('Einstellungen').click();
    await app.getText(/^Tischbeleg/).scrollIntoViewIfNeeded();
    await saveScreenshot('settings-dropbox-pending');
  });

  test('Dropbox unavailable', async ({ app, saveScreenshot }) => {
    await app.openApp({ ...GERMAN, dropbox: 'unavailable' });
    await app.getTab('Einstellungen').click();
    await app.getText(/^Tischbeleg/).scrollIntoViewIfNeeded();
    await saveScreenshot('settings-dropbox-unavailable');
  });
});
