import { PAGE_MARGINS } from '@/pdf/pageLayout';

import { buildGuest, buildGuests } from '../../test/support/builders';
import { expect, test } from '../support/fixtures';

const TOLERANCE_POINTS = 2;

/** The guests are written to the database, because entering 40 of them would be slow. */
async function createPdf(app, device, { guests, occasion }) {
  await app.openApp({ seed: 'sample' });
  await device.querySql("UPDATE receipts SET guests = ? WHERE status = 'complete'", [
    JSON.stringify(guests),
  ]);
  await app.pressButtons(/^Zum Goldenen Hirschen/);
  await app.getField('Occasion').fill(occasion);
  await app.signReceipt();
  return device.readLatestPdf();
}

test('names and markup are printed literally', async ({ app, device }) => {
  const names = ['Ayşe Yıldız', 'Łukasz Wójcik', 'Nguyễn Thị Hà'];
  const company = 'Krämer & Söhne <b>KG</b>';
  const occasion = 'Preis $& "Q1"';

  const { text } = await createPdf(app, device, {
    guests: names.map((name) => buildGuest(name, company)),
    occasion,
  });

  for (const expectedText of [...names, company, occasion]) expect(text).toContain(expectedText);
});

test('long content is neither clipped nor split from its signature', async ({ app, device }) => {
  const longWord = 'W'.repeat(60);
  const guests = [...buildGuests(39), buildGuest(longWord, longWord)];
  const occasion = `${longWord} ${'Vertragsverhandlung '.repeat(22)}`.slice(0, 500);

  const { pages, text } = await createPdf(app, device, { guests, occasion });

  for (const expectedText of [occasion, longWord + longWord, ...guests.map(({ name }) => name)]) {
    expect(text.replaceAll(' ', '')).toContain(expectedText.replaceAll(' ', ''));
  }
  for (const page of pages) {
    expect(page.text).not.toBe('');
    expect(page.textRight).toBeLessThan(page.width - PAGE_MARGINS.right + TOLERANCE_POINTS);
  }
  expect(pages.find((page) => page.hasSignature).text).toMatch(
    /41 W+.*Ort, Datum.*Unterschrift Jonas Weber/,
  );
});

test('with 30 guests, the amounts are on page 1 and every page has its footer', async ({
  app,
  device,
}) => {
  const { pages } = await createPdf(app, device, { guests: buildGuests(30), occasion: 'Messe' });

  expect(pages[0].text).toContain('Gesamtbetrag 450,00 €');
  expect(
    pages.map(({ text }) => /Beleg [0-9A-F]{8} · Fassung 1 · .*(Seite \d von \d)/.exec(text)?.[1]),
  ).toEqual(['Seite 1 von 3', 'Seite 2 von 3', 'Seite 3 von 3']);
});
