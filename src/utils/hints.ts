import { parseSearchQuery } from './search';

/** The Federal Fiscal Court rejected wording of this kind (BFH IV R 81/96). */
const GENERIC_OCCASIONS = [
  'Akquisitionsbesprechung',
  'Arbeitsessen',
  'Arbeitsgespräch',
  'Besprechung',
  'Business lunch',
  'Geschäftsbesprechung',
  'Geschäftsessen',
  'Hintergrundgespräch',
  'Infogespräch',
  'Kontaktpflege',
  'Kundenpflege',
  'Mandatsbesprechung',
  'Meeting',
];

/** Up to this total, a bill need not name its recipient (§ 33 UStDV). */
const SMALL_INVOICE_LIMIT_CENTS = 25_000;

function normalizeOccasion(occasion: string): string {
  return parseSearchQuery(occasion)
    .map((spellings) => spellings.at(-1))
    .join('')
    .replace(/[-.,!]/g, '');
}

const NORMALIZED_GENERIC_OCCASIONS = new Set(GENERIC_OCCASIONS.map(normalizeOccasion));

export function isGenericOccasion(occasion: string): boolean {
  return NORMALIZED_GENERIC_OCCASIONS.has(normalizeOccasion(occasion));
}

export function requiresHostOnBill(totalCents: number): boolean {
  return totalCents > SMALL_INVOICE_LIMIT_CENTS;
}
