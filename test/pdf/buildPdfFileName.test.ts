import { assert, property, string } from 'fast-check';

import { buildFileNamePrefix, buildPdfFileName } from '@/pdf/buildPdfFileName';

function buildName(placeName, revisionNumber = 1) {
  const prefix = buildFileNamePrefix({ mealDate: '2027-01-07', placeName });
  return buildPdfFileName(prefix, { receiptId: 'own', revisionNumber }, []);
}

test.each([
  [{ 'a.pdf': 'other' }, 1, 'a_2.pdf'],
  [{ 'a_v2.pdf': 'other', 'a_2.pdf': 'third' }, 1, 'a_3.pdf'],
  [{ 'a-bar.pdf': 'other' }, 1, 'a.pdf'],
  [{ 'a_2.pdf': 'own' }, 2, 'a_2_v2.pdf'],
  [{ 'a-bar.pdf': 'own' }, 2, 'a_v2.pdf'],
])('beside the files %j, revision %d is named %s', (ownerByName, revisionNumber, expectedName) => {
  const storedNames = Object.entries(ownerByName).map(([fileName, receiptId]) => ({
    fileName,
    receiptId,
  }));

  expect(buildPdfFileName('a', { receiptId: 'own', revisionNumber }, storedNames)).toBe(
    expectedName,
  );
});

test.each([
  ['Zum Goldenen Löwen', 'zum-goldenen-loewen'],
  ['A/B: Bar?', 'a-b-bar'],
  ['Café Weiß & Söhne', 'cafe-weiss-und-soehne'],
  ['寿司', 'beleg'],
])('the place "%s" gets the slug "%s"', (placeName, expectedSlug) => {
  expect(buildName(placeName)).toBe(`Bewirtung_2027-01-07_${expectedSlug}.pdf`);
});

test('a later revision gets a suffix', () => {
  expect(buildName('Kaito', 2)).toBe('Bewirtung_2027-01-07_kaito_v2.pdf');
});

test('any place name gives a bounded ASCII file name', () => {
  assert(
    property(string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (placeName) => {
      expect(buildName(placeName)).toMatch(/^Bewirtung_2027-01-07_[a-z0-9-]{1,60}\.pdf$/);
    }),
    { seed: 1 },
  );
});
