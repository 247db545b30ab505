import uniq from 'lodash/uniq';

import { contractUmlauts, foldText } from './text';

/** The spellings of one word of a query. A match contains at least one of them. */
export type SearchTerm = string[];

const PUNCTUATION_PATTERN = /[\s.,;:!?'‘’`´"„“”()/&+·€–—-]+/;

/** Splits at spaces, and at commas that are not decimal separators. */
export function splitSearchWords(text: string): string[] {
  return foldText(text)
    .split(/[ ;]|,(?!\d)/)
    .filter((word) => splitAtPunctuation(word).length > 0);
}

export function splitAtPunctuation(text: string): string[] {
  return text.split(PUNCTUATION_PATTERN).filter(Boolean);
}

/** "mueller" has the spellings "mueller" and "muller", so it matches "Müller" and vice versa. */
function addUmlautSpellings(texts: string[]): string[] {
  return uniq(texts.flatMap((text) => [text, contractUmlauts(text)]));
}

/** "kick-off" has the spellings "kick off" and "kickoff". */
export function listSpellings(word: string): SearchTerm {
  const parts = splitAtPunctuation(word);
  return addUmlautSpellings([parts.join(' '), parts.join('')]);
}

/** Returns `text` with spaces for its punctuation, followed by each punctuated word without it. */
function listPhrases(text: string): string[] {
  const partsByWord = splitSearchWords(text).map(splitAtPunctuation);
  const joinedWords = partsByWord.filter(({ length }) => length > 1).map((parts) => parts.join(''));
  return [partsByWord.flat().join(' '), ...joinedWords].filter(Boolean);
}

/**
 * Returns the spellings of `texts`, with a space before every word.
 *
 * Search keys are stored, so a change to this function needs a migration.
 */
export function buildSearchKey(texts: string[]): string {
  return addUmlautSpellings(texts.flatMap(listPhrases))
    .map((phrase) => ` ${phrase}`)
    .join('');
}

export function parseSearchQuery(query: string): SearchTerm[] {
  return uniq(splitSearchWords(query)).map(listSpellings);
}
