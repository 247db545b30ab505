import { FILLER_WORDS, GENERIC_WORDS } from '@/constants/genericWords';

import { contractUmlauts, foldText } from './text';

/** Inflections, and the letters that join the parts of a German compound. */
const ENDINGS = ['', 'e', 'n', 's', 'em', 'en', 'er', 'es', 'in', 'ing', 'innen'];

function splitWords(text: string): string[] {
  return contractUmlauts(foldText(text))
    .split(/[\s.,;:!?()/&+"„“”–-]+/)
    .filter(Boolean);
}

const FILLERS = new Set(splitWords(FILLER_WORDS));

// "Kunde" loses its last letter in "Kundin".
const GENERIC_FORMS = splitWords(GENERIC_WORDS).flatMap((word) => [
  ...ENDINGS.map((ending) => word + ending),
  word.replace(/e$/, 'in'),
]);

/** Tests whether `word` is a sequence of generic forms. */
function isGenericCompound(word: string): boolean {
  // A Set's iteration also visits the values that are added meanwhile.
  const partOffsets = new Set([0]);
  for (const offset of partOffsets) {
    for (const form of GENERIC_FORMS) {
      if (word.startsWith(form, offset)) partOffsets.add(offset + form.length);
    }
  }
  return partOffsets.has(word.length);
}

/** One unknown word makes an occasion concrete, so that false alarms are rare. */
export function isVagueOccasion(occasion: string): boolean {
  const words = splitWords(occasion).filter((word) => !FILLERS.has(word));
  return words.length > 0 && words.every(isGenericCompound);
}
