import { buildReceiptHtml } from '@/pdf/buildReceiptHtml';

import { buildEntry, buildGuest, SIGNATURE } from '../support/builders';

function buildHtml(overrides = {}, usesCssPageMargins = true) {
  const receipt = buildEntry({
    ...SIGNATURE,
    id: '3f9a21c4-0000',
    totalCents: 18640,
    tipCents: 1860,
    createdAt: '2025-03-07T19:52:00.000Z',
    signedAt: '2025-04-01T22:41:00.000Z',
    ...overrides,
  });
  return buildReceiptHtml(receipt, { photoJpegBase64: 'AAAA', usesCssPageMargins });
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

test('each timestamp is local and has its own UTC offset', () => {
  const html = buildHtml();
  expect(html).toContain('Erstellt am 07.03.2025 um 20:52 Uhr (UTC+01:00)');
  expect(html).toContain('unterschrieben am 02.04.2025 um 00:41 Uhr (UTC+02:00)');
});

test('"Ort, Datum" is only the date if signingCity is empty', () => {
  expect(buildHtml({ signingCity: '' })).toContain('>02.04.2025<');
});

test('the HTML has no @page rule if the renderer sets the margins', () => {
  expect(buildHtml({}, false)).not.toContain('@page');
});
