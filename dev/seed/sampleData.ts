import { subDays } from 'date-fns/subDays';

import { saveFavourite } from '@/database/favouriteRepository';
import type { FavouriteKind, Guest, ReceiptStatus } from '@/interfaces/models';
import { attachPhoto } from '@/services/bill/photos';
import { buildFavourite } from '@/services/favourites/favourites';
import { createDraft, saveEntry } from '@/services/receipts/drafts';
import { signReceipt } from '@/services/receipts/signing';
import { recordDispatchResult, startDispatch } from '@/services/sending/dispatches';
import type { ServiceContext } from '@/services/serviceContext';
import { toCalendarDate } from '@/utils/calendarDate';
import { buildSignatureSvg } from '@/utils/signature';

import { drawSampleBill } from './sampleBill';

export const SAMPLE_HOST = { hostName: 'Jonas Weber', hostCompany: 'Weber Consulting' };

export const SAMPLE_SIGNATURE = {
  signingCity: 'München',
  signatureSvg: buildSignatureSvg([
    Array.from({ length: 150 }, (_, index) => ({
      x: 1.6 * index + 14 * Math.cos(index / 3),
      y: Math.sin(index / 3) * (8 + 30 * Math.exp(-(index % 75) / 16)) - index / 12,
    })),
  ]),
};

function buildGuest(name: string, company: string): Guest {
  return { id: name, name, company, source: 'favourite' };
}

const ANNA = buildGuest('Dr. Anna Müller', 'Nordwerk GmbH');
const EMRE = buildGuest('Emre Yılmaz', 'Nordwerk GmbH');
const CLAIRE = buildGuest('Claire Dubois', 'Atelier Dubois SARL');
const TOBIAS = buildGuest('Tobias Krämer', 'Krämer & Söhne KG');

type Place = [name: string, address: string];
const TRATTORIA: Place = ['Trattoria da Lucia', 'Lindenstraße 14, 80331 München'];
const HIRSCH: Place = ['Zum Goldenen Hirschen', 'Marktplatz 3, 86150 Augsburg'];
const CAFE: Place = ['Café Morgenrot', 'Uferweg 2, 80469 München'];
const BRASSERIE: Place = ['Brasserie am Ring', 'Ringstraße 21, 50672 Köln'];
const WEINSTUBE: Place = ['Götzes Weinstube', 'Am Wall 8, 28195 Bremen'];

const FAVOURITES: [FavouriteKind, label: string, detail: string, useCount: number][] = [
  ['person', ANNA.name, ANNA.company, 12],
  ['person', EMRE.name, EMRE.company, 9],
  ['person', CLAIRE.name, CLAIRE.company, 4],
  ['person', TOBIAS.name, TOBIAS.company, 2],
  ['person', 'Mia Schneider', 'Helio Logistik AG', 0],
  ['place', ...TRATTORIA, 7],
  ['place', ...HIRSCH, 3],
  ['occasion', 'Jahresplanung Einkauf', '', 3],
  ['occasion', 'Kick-off Lagerumbau', '', 1],
];

const MEALS: [
  ReceiptStatus,
  daysAgo: number,
  Place,
  occasion: string,
  Guest[],
  total: string,
  tip: string,
][] = [
  ['draft', 0, CAFE, 'Jahresplanung Einkauf', [], '38,20', ''],
  ['sent', 1, TRATTORIA, 'Abstimmung Rahmenvertrag', [ANNA, EMRE], '186,40', '18,60'],
  ['signed', 3, BRASSERIE, 'Kick-off Lagerumbau', [CLAIRE], '94,70', '9,30'],
  ['complete', 22, HIRSCH, 'Projektabschluss ERP-Rollout', [ANNA, TOBIAS], '412,00', '38,00'],
  ['sent', 37, WEINSTUBE, 'Angebot Wartungsvertrag', [TOBIAS], '128,90', '11,10'],
];

/** Creates a few receipts in every status through the app's own use cases. */
export async function seedSampleData(context: ServiceContext): Promise<void> {
  for (const [kind, label, detail, useCount] of FAVOURITES) {
    const favourite = { ...buildFavourite(context.system, { kind, label, detail }), useCount };
    await context.database.write((sql) => saveFavourite(sql, favourite));
  }

  const photo = { uri: drawSampleBill(), rotationDegrees: 0 };
  for (const [
    status,
    daysAgo,
    [placeName, placeAddress],
    occasion,
    guests,
    totalText,
    tipText,
  ] of MEALS) {
    const receiptId = await createDraft(context);
    const mealDate = toCalendarDate(subDays(new Date(), daysAgo));
    await saveEntry(context, receiptId, {
      ...SAMPLE_HOST,
      mealDate,
      placeName,
      placeAddress,
      occasion,
      guests,
      totalText,
      tipText,
    });
    if (status !== 'draft') await attachPhoto(context, receiptId, photo);
    if (status === 'signed' || status === 'sent')
      await signReceipt(context, receiptId, SAMPLE_SIGNATURE);
    if (status === 'sent') {
      const dispatch = await startDispatch(context, { receiptId, channel: 'email' });
      await recordDispatchResult(context, dispatch.id, { status: 'done' });
    }
  }
}
