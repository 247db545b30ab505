import { cleanText, getInitials, truncateMiddle } from '@/utils/text';

test.each([
  ['AM', 'Prof. Dr. Anna Müller'],
  ['JW', 'J. Weber'],
  ['ŁW', 'łukasz wójcik'],
  ['M', 'Mia'],
])('getInitials returns "%s" for "%s"', (expectedInitials, name) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  ['surplus whitespace', ' Anna\u00a0\tMüller\r\n'],
  ['a combining diaeresis', 'Anna Mu\u0308ller'],
  ['direction marks', '\u202aAnna Müller\u202c'],
  ['a soft hyphen and a zero-width space', 'Anna \u200bMül\u00adler'],
  ['a NUL character', 'Anna\0 Müller'],
])('cleanText gives the clean name for one with %s', (_description, text) => {
  expect(cleanText(text)).toBe('Anna Müller');
});

test.each([
  ['Messe', 'Messe'],
  ['Abstimmung des Rahmenvertrags für Werk 3', 'Abstimmung … für Werk 3'],
  ['Rahmenvertragsverhandlungsrunde', 'Rahmenvertra … ndlungsrunde'],
])('truncateMiddle shortens "%s" to "%s"', (text, expectedText) => {
  expect(truncateMiddle(text, 24)).toBe(expectedText);
});
