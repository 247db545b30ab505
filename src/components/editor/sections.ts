import type { CheckedField } from '@/schemas/receiptSchema';

export const SECTIONS = ['bill', 'place', 'occasion', 'participants', 'amount'] as const;
type Section = (typeof SECTIONS)[number];

export const SECTION_BY_FIELD: Record<CheckedField, Section> = {
  billPhotoUri: 'bill',
  mealDate: 'bill',
  placeName: 'place',
  placeAddress: 'place',
  occasion: 'occasion',
  hostName: 'participants',
  hostCompany: 'participants',
  guests: 'participants',
  totalText: 'amount',
  tipText: 'amount',
};
