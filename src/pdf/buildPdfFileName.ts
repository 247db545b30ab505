import partition from 'lodash/partition';
import slugify from 'slugify';

import type { MealValues } from '@/interfaces/models';
import type { Revision } from '@/interfaces/revision';

const MAX_SLUG_LENGTH = 60;
/** For a text that has no ASCII transliteration. */
const FALLBACK_SLUG = 'beleg';

export function buildSlug(text: string): string {
  const words = text.replace(/[/\\]/g, ' ');
  const slug = slugify(words, { locale: 'de', lower: true, strict: true });
  return slug.slice(0, MAX_SLUG_LENGTH).replace(/-$/, '') || FALLBACK_SLUG;
}

/** Returns the start of the file name, which two meals at one place on one day have in common. */
export function buildFileNamePrefix({
  mealDate,
  placeName,
}: Pick<MealValues, 'mealDate' | 'placeName'>): string {
  return `Bewirtung_${mealDate}_${buildSlug(placeName)}`;
}

function getStem({ fileName }: Pick<Revision, 'fileName'>): string {
  return fileName.replace(/(_v\d+)?\.pdf$/, '');
}

/**
 * `storedNames` are the PDFs that start with `prefix`. A further receipt gets "_2", "_3" and so on,
 * and keeps that number in its later revisions.
 */
export function buildPdfFileName(
  prefix: string,
  { receiptId, revisionNumber }: Pick<Revision, 'receiptId' | 'revisionNumber'>,
  storedNames: Pick<Revision, 'receiptId' | 'fileName'>[],
): string {
  const [ownNames, otherNames] = partition(storedNames, { receiptId });
  const takenStems = otherNames.map(getStem);

  // Excludes the stem of a longer place name that an earlier revision had.
  const ownStems = ownNames
    .map(getStem)
    .filter((ownStem) => `${ownStem}_`.startsWith(`${prefix}_`));

  let stem = ownStems.find((ownStem) => !takenStems.includes(ownStem)) ?? prefix;
  for (let receiptNumber = 2; takenStems.includes(stem); receiptNumber++)
    stem = `${prefix}_${receiptNumber}`;
  return revisionNumber > 1 ? `${stem}_v${revisionNumber}.pdf` : `${stem}.pdf`;
}

/** Numbers a name or a path that another PDF occupies. `copyNumber` 1 leaves it unchanged. */
export function addCopyNumber(pdfName: string, copyNumber: number): string {
  return copyNumber > 1 ? pdfName.replace(/\.pdf$/, ` (${copyNumber}).pdf`) : pdfName;
}
