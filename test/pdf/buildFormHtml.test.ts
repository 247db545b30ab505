import { buildFormHtml } from '@/pdf/buildFormHtml';
import { cleanText } from '@/utils/text';

import { buildEntry, buildGuest, SIGNATURE } from '../support/builders';

function buildHtml(overrides = {}, usesCssPageMargins = true) {
  const content = {
    receiptId: '3f9a21c4-0000',
    signatureSvg: SIGNATURE.signatureSvg,
    createdAtLocal: '2025-03-07T07:30:00.000+09:00',
    signedAt: '2025-04-02T00:41:00.000+02:00',
    signedValues: buildEntry({
      totalCents: 18_640,
      tipCents: 1_860,
      signingCity: 'München',
      billPaths: ['bill.jpg'],
      ...overrides,
    }),
  };
  return buildFormHtml(content, usesCssPageMargins);
}

function extractText(html) {
  return cleanText(html.replace(/<[^>]+>/g, ' '));
}

const MARKUP = '<b>$& "Q1"</b>';

test.each([
  ...['placeName', 'placeAddress', 'occasion', 'hostName', 'hostCompany', 'signingCity'].map(
    (field) => [field, MARKUP],
  ),
  ['guests', [buildGuest(MARKUP, MARKUP)]],
])('markup in %s is escaped', (field, value) => {
  const html = buildHtml({ [field]: value });

  expect(html).toContain('&lt;b&gt;$&amp; &quot;Q1&quot;&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

test('the total, the tip and their sum come before the participants', () => {
  expect(extractText(buildHtml())).toContain(
    'laut Anlage 186,40 € Trinkgeld 18,60 € Gesamtbetrag 205,00 € Teilnehmer (2)',
  );
});

test.each([
  [{ cents: 28_650, currency: 'CHF' }, '286,50 CHF'],
  [{ cents: 4_800_000, currency: 'JPY' }, '48.000 JPY'],
])('the foreign amount %j is quoted as %s', (foreignAmount, expectedText) => {
  expect(extractText(buildHtml({ foreignAmount, totalCents: 30_612 }))).toContain(
    `Rechnungsbetrag laut Anlage ${expectedText}, umgerechnet 306,12 €`,
  );
});

test('each time has the UTC offset at which it was recorded', () => {
  const html = buildHtml();

  expect(html).toContain('Erstellt am 07.03.2025 um 07:30 Uhr (UTC+09:00)');
  expect(html).toContain('unterschrieben am 02.04.2025 um 00:41 Uhr (UTC+02:00)');
});

test('"Ort, Datum" is only the date if signingCity is empty', () => {
  expect(buildHtml({ signingCity: '' })).toContain('>02.04.2025<');
});

test('the HTML has no @page rule if the renderer sets the margins', () => {
  expect(buildHtml({}, false)).not.toContain('@page');
});
