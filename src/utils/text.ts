import deburr from 'lodash/deburr';

/** Control characters, soft hyphens, zero-width spaces and direction marks in pasted text. */
const INVISIBLE_PATTERN = /[\0-\x08\x0e-\x1f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Removes invisible characters, composes accents, collapses whitespace and trims. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns `text` in lower case and without accents. */
export function foldText(text: string): string {
  return deburr(cleanText(text).toLowerCase().normalize('NFD'));
}

/** Turns the folded "mueller" into "muller", which is also what "Müller" folds to. */
export function contractUmlauts(foldedText: string): string {
  return foldedText.replace(/([aou])e+/g, '$1');
}

/** Two persons, places or occasions are duplicates if their identity keys are equal. */
export function buildIdentityKey(label: string, detail: string): string {
  return `${cleanText(label)}\n${cleanText(detail)}`.toLowerCase();
}

/** Returns the initials of the first and last name. Titles such as "Dr." are skipped. */
export function getInitials(name: string): string {
  const words = cleanText(name).split(' ');
  const nameWords = words.filter((word) => !/..\.$/.test(word));
  const [firstWord = '', ...otherWords] = nameWords.length > 0 ? nameWords : words;
  return [firstWord, otherWords.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

export function formatHex(bytes: Iterable<number>): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Keeps the end, at which similar texts usually differ. It cuts between words where it can. */
export function truncateMiddle(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  const start = characters
    .slice(0, maxLength / 2)
    .join('')
    .replace(/ \S*$/, '');
  const end = characters
    .slice(-maxLength / 2)
    .join('')
    .replace(/^\S* /, '');
  return `${start} … ${end}`;
}
