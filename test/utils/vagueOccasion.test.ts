import { isVagueOccasion } from '@/utils/vagueOccasion';

test.each([
  'Geschäftsessen',
  ' geschaeftsessen. ',
  'Geschäftsessen mit Kunden',
  'Kundengespräch',
  'Mittagessen',
  'Akquise',
  'Neukundenakquise',
  'Arbeitsessen mit einer Kundin',
  'Pflege der Geschäftsbeziehungen',
  'MEETING',
  'Business-Lunch',
  'Dinner with clients',
])('"%s" is vague', (occasion) => {
  expect(isVagueOccasion(occasion)).toBe(true);
});

test.each([
  'Angebot Wartungsvertrag',
  'Mittagessen zum Kick-off Lagerumbau',
  'Besprechung Rahmenvertrag',
  'Projektabschluss',
  'Jahresplanung',
  'Lunch: Q3 pricing',
  'Meeting 東京支店',
  '',
])('"%s" is not vague', (occasion) => {
  expect(isVagueOccasion(occasion)).toBe(false);
});
