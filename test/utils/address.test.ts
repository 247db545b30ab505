import { extractCity } from '@/utils/address';

test.each([
  ['München', 'Lindenstraße 14, 80331 München'],
  ['Frankfurt am Main', 'Zeil 5 60313 Frankfurt am Main'],
  ['Köln', 'Ring 2, D-50672 Köln, Deutschland'],
  ['Berlin', '10115 Berlin, Torstraße 1'],
  ['Wien', 'Graben 7, 1010 Wien'],
  ['Hamburg', 'Am Hafen 3, Hamburg, Deutschland'],
  ['', 'Marktplatz 3'],
])('extractCity returns "%s" for "%s"', (expectedCity, address) => {
  expect(extractCity(address)).toBe(expectedCity);
});
