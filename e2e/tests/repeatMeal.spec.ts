import { expect, test } from '../support/fixtures';

test('a repeat meal with a rounded-up tip takes 10 taps and no typing except the total', async ({
  app,
  page,
  device,
}) => {
  await app.openApp({ seed: 'sample' });
  await page.evaluate(() => {
    globalThis.touchCount = 0;
    addEventListener('pointerdown', () => touchCount++, { capture: true });
  });

  await app.pressButtons('New receipt');
  await app.takePhoto();
  await page.keyboard.type('109,40');
  await app.pressButtons(
    /^Paid €120/,
    'Trattoria da Lucia',
    'Abstimmung Rahmenvertrag',
    /^Same guests/,
  );
  await app.signReceipt();

  const strokeCount = 1;
  expect((await page.evaluate(() => touchCount)) - strokeCount).toBe(10);
  expect((await device.readLatestPdf()).text).toMatch(
    /Lindenstraße 14.*Abstimmung Rahmenvertrag.*10,60 € Gesamtbetrag 120,00 €.*Anna Müller.*Emre Yılmaz.*München, /,
  );
});
