import type { CheckedField } from '@/schemas/receiptSchema';

export const SECTIONS = ['bill', 'amount', 'place', 'occasion', 'participants'] as const;
type Section = (typeof SECTIONS)[number];

export const SECTION_BY_FIELD: Record<CheckedField, Section> = {
  bill: 'bill',
  mealDate: 'bill',
  foreignAmountText: 'amount',
  foreignCurrency: 'amount',
  totalText: 'amount',
  paidText: 'amount',
  tipText: 'amount',
  placeName: 'place',
  placeAddress: 'place',
  occasion: 'occasion',
  hostName: 'participants',
  hostCompany: 'participants',
  guests: 'participants',
};
