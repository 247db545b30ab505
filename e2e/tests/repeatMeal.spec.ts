import { expect, test } from '../support/fixtures';

test('a repeat meal takes 11 taps and no typing except the amounts', async ({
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
  await app.pressButtons('Trattoria da Lucia', 'Abstimmung Rahmenvertrag', /^Same guests/);
  await app.getField('Bill total').click();
  await page.keyboard.type('84,50');
  await app.getField('Tip').click();
  await page.keyboard.type('8');
  await app.signReceipt();

  const strokeCount = 1;
  expect((await page.evaluate(() => touchCount)) - strokeCount).toBe(11);
  expect((await device.readLatestPdf()).text).toMatch(
    /Lindenstraße 14.*Abstimmung Rahmenvertrag.*Anna Müller.*Emre Yılmaz.*92,50 € München, /,
  );
});
