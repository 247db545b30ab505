import slugify from 'slugify';

import type { Receipt } from '@/interfaces/models';

const MAX_SLUG_LENGTH = 60;
/** For a place name that has no ASCII transliteration. */
const FALLBACK_SLUG = 'beleg';

function buildPlaceSlug(placeName: string): string {
  const words = placeName.replace(/[/\\]/g, ' ');
  const slug = slugify(words, { locale: 'de', lower: true, strict: true });
  return slug.slice(0, MAX_SLUG_LENGTH).replace(/-$/, '') || FALLBACK_SLUG;
}

export function buildPdfFileName({
  mealDate,
  placeName,
  revisionNumber,
}: Pick<Receipt, 'mealDate' | 'placeName' | 'revisionNumber'>): string {
  const revisionSuffix = revisionNumber > 1 ? `_v${revisionNumber}` : '';
  return `Bewirtung_${mealDate}_${buildPlaceSlug(placeName)}${revisionSuffix}.pdf`;
}
