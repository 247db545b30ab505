import deburr from 'lodash/deburr';
import uniq from 'lodash/uniq';

import { cleanText } from './text';

function splitNormalizedWords(text: string): string[] {
  // iOS replaces a typed apostrophe with U+2019.
  const normalizedText = deburr(cleanText(text).toLowerCase().normalize('NFD')).replace(
    /[‘’`´]/g,
    "'",
  );
  return normalizedText.split(' ').filter(Boolean);
}

/** "mueller" has the spellings "mueller" and "muller", so it matches "Müller" and vice versa. */
function listSpellings(word: string): string[] {
  return uniq([word, word.replace(/([aou])e+/g, '$1')]);
}

/**
 * Returns every spelling of every word in `texts`, each preceded by a space. The parts of a word
 * such as "Müller-Lüdenscheidt" count as words too.
 *
 * Search keys are stored, so a change to this function needs a migration.
 */
export function buildSearchKey(texts: string[]): string {
  const words = texts
    .flatMap(splitNormalizedWords)
    .flatMap((word) => [word, ...word.split(/[-/.("'„“]/)])
    .filter(Boolean);
  return uniq(words.flatMap(listSpellings))
    .map((spelling) => ` ${spelling}`)
    .join('');
}

/** Returns the spellings of each word in `query`. A match contains one spelling of every word. */
export function parseSearchQuery(query: string): string[][] {
  return uniq(splitNormalizedWords(query)).map(listSpellings);
}
