import { parsePersonLines } from '@/utils/participants';

test.each([
  ['Mia Schneider\tHelio AG\r\nEmre Yılmaz\r\n'],
  ['Mia Schneider; Helio AG\n\n Emre Yılmaz '],
  ['- Mia Schneider;Helio AG;mia@helio.example\n- Emre Yılmaz'],
  ['1. "Mia Schneider";"Helio AG"\n2. Emre Yılmaz;'],
])('parsePersonLines reads two persons from %j', (text) => {
  expect(parsePersonLines(text)).toEqual([
    { name: 'Mia Schneider', company: 'Helio AG' },
    { name: 'Emre Yılmaz', company: '' },
  ]);
});
