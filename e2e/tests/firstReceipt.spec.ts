import { expect, test } from '../support/fixtures';
import { createCameraPhoto, hasRedTopLeftCorner } from '../support/photos';

for (const language of ['en', 'de']) {
  test(`a fresh install has no receipts and no favourites (${language})`, async ({ app }) => {
    await app.openApp({ language });

    await expect(app.getText(app.strings.receipts.emptyTitle)).toBeVisible();
    for (const kind of ['person', 'place', 'occasion']) {
      await app.openFavourites(kind);
      await expect(app.getText(app.strings.favourites[kind].emptyTitle)).toBeVisible();
    }
  });
}

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('entering and signing a meal gives the complete A4 document', async ({ app, device }) => {
    await app.openNewReceipt();
    await app.takePhoto();
    await app.fillFirstReceipt();

    await app.signReceipt();

    await expect(app.getText('Signed')).toBeVisible();
    const { pages } = await device.readLatestPdf();
    const a4Size = { width: expect.closeTo(595, -1), height: expect.closeTo(842, -1) };
    expect(pages).toMatchObject([
      { ...a4Size, hasSignature: true },
      { ...a4Size, images: [{ width: 900, height: 1200 }] },
    ]);
    for (const text of [
      'Bewirtungsbeleg',
      'Zum Goldenen Löwen Lindenstraße 14, 80331 München',
      'Abstimmung Rahmenvertrag',
      'Jonas Weber Weber Consulting Bewirtende Person',
      'Dr. Anna Müller Nordwerk GmbH Gast',
      '186,40 € Trinkgeld 18,60 € Gesamtbetrag 205,00 €',
      'Ort, Datum',
    ]) {
      expect(pages[0].text).toContain(text);
    }
  });
});

test('a 12-megapixel photo gives two pages that add at most 60 kB to it', async ({
  app,
  device,
}) => {
  await app.openNewReceipt();
  await app.pickFiles('Choose from library', await createCameraPhoto());
  await app.fillFirstReceipt();

  await app.signReceipt();

  const { pages, byteCount } = await device.readLatestPdf();
  expect(pages.length).toBe(2);
  expect(hasRedTopLeftCorner(pages[1].images[0])).toBe(true);
  expect(byteCount).toBeLessThan(
    Math.min(1_000_000, (await device.readLatestPage()).length + 60_000),
  );
});

test('the first host is prefilled on the next receipt', async ({ app }) => {
  await app.openNewReceipt();
  await app.fillFirstReceipt();

  await app.pressButtons('Back', 'New receipt');

  await expect(app.getButton('Host, Jonas Weber, Weber Consulting')).toBeVisible();
});

test('a signed receipt opens after a restart', async ({ app }) => {
  await app.openNewReceipt({ language: 'de' });
  await app.takePhoto();
  await app.fillFirstReceipt();
  await app.signReceipt();

  await app.openApp();
  await app.pressButtons(/^Zum Goldenen Löwen/, 'Open PDF');

  await expect(app.getText('Page 1 of 2')).toBeVisible();
});
