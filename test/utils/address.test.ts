import { extractCity } from '@/utils/address';

test.each([
  ['München', 'Lindenstraße 14, 80331 München'],
  ['Frankfurt am Main', 'Zeil 5 60313 Frankfurt am Main'],
  ['Köln', 'Ring 2, D-50672 Köln, Deutschland'],
  ['Berlin', '10115 Berlin, Torstraße 1'],
  ['Wien', 'Graben 7, 1010 Wien'],
  ['München', 'Lindenstraße 14\n80331 München\nDeutschland'],
  ['München', 'Lindenstraße 14 80331 München Deutschland'],
  ['Amsterdam', 'Damrak 1, 1012 LG Amsterdam, Niederlande'],
  ['Milano', 'Via Roma 1, 20121 Milano MI, Italia'],
  ['St. Gallen', 'Marktgasse 2, 9000 St. Gallen'],
  ['', 'Via Roma 1, Milano, Italia'],
  ['', 'München, Marienplatz'],
  ['', 'Hauptstr. 5, Frankfurt, Hessen'],
  ['', '1600 Pennsylvania Avenue, Washington, DC 20500 USA'],
  ['', 'Marktplatz 3'],
])('extractCity returns "%s" for "%s"', (expectedCity, address) => {
  expect(extractCity(address)).toBe(expectedCity);
});
