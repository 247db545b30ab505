import { buildSignatureSvg } from '@/utils/signature';

export const SIGNATURE = {
  signingCity: 'München',
  signatureSvg: buildSignatureSvg([
    [
      { x: 0, y: 0 },
      { x: 80, y: 30 },
    ],
  ]),
};

export function buildGuest(name, company = '', source = 'manual') {
  return { id: `${name}/${company}`, name, company, source };
}

export function buildGuests(guestCount) {
  return Array.from({ length: guestCount }, (_, index) => buildGuest(`Gast ${index + 1}`));
}

/** Returns an entry that passes the completeness check once the receipt has a photo. */
export function buildEntry(overrides = {}) {
  return {
    mealDate: '2025-03-07',
    dateEnteredOn: '2025-03-07',
    placeName: 'Trattoria da Lucia',
    placeAddress: 'Lindenstraße 14, 80331 München',
    occasion: 'Abstimmung Rahmenvertrag',
    hostName: 'Jonas Weber',
    hostCompany: 'Weber Consulting',
    guests: [buildGuest('Dr. Anna Müller', 'Nordwerk GmbH')],
    totalText: '186,40',
    tipText: '18,60',
    paidText: '',
    foreignAmountText: '',
    foreignCurrency: '',
    favouriteToggles: { place: false, occasion: false, guestIds: [] },
    ...overrides,
  };
}
