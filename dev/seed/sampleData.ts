import { subDays } from 'date-fns/subDays';
import compact from 'lodash/compact';
import times from 'lodash/times';

import type { FavouriteKind, Guest, ReceiptStatus } from '@/interfaces/models';
import { addPhoto } from '@/services/bill/addPages';
import { waitForPages } from '@/services/bill/pages';
import { buildFavourite, storeFavourite } from '@/services/favourites/favourites';
import { buildDraft, createDraft, saveEntry } from '@/services/receipts/drafts';
import { findReceiptDetail } from '@/services/receipts/receiptDetail';
import { signReceipt } from '@/services/receipts/signing';
import { startDispatches } from '@/services/sending/dispatches';
import { confirmOutcome } from '@/services/sending/systemDialogs';
import type { ServiceContext } from '@/services/serviceContext';
import { toCalendarDate } from '@/utils/calendarDate';
import { NO_EDIT } from '@/utils/pictureEdit';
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

type Meal = [
  ReceiptStatus,
  daysAgo: number,
  Place,
  occasion: string,
  Guest[],
  total: string,
  tip: string,
];

/** A few receipts in every status. */
export const SAMPLE_MEALS: Meal[] = [
  ['draft', 0, CAFE, 'Jahresplanung Einkauf', [], '38,20', ''],
  ['sent', 1, TRATTORIA, 'Abstimmung Rahmenvertrag', [ANNA, EMRE], '186,40', '18,60'],
  ['signed', 3, BRASSERIE, 'Kick-off Lagerumbau', [CLAIRE], '94,70', '9,30'],
  ['complete', 22, HIRSCH, 'Projektabschluss ERP-Rollout', [ANNA, TOBIAS], '412,00', '38,00'],
  ['sent', 37, WEINSTUBE, 'Angebot Wartungsvertrag', [TOBIAS], '128,90', '11,10'],
];

/** More receipts than one mail can carry. */
export const BUSY_MONTH_MEALS = times(12, (index): Meal => [
  'signed',
  0,
  TRATTORIA,
  `Messegespräch ${index + 1}`,
  [ANNA],
  `${60 + 7 * index},40`,
  '6',
]);

/** Creates the receipts through the app's own use cases. */
export async function seedSampleData(context: ServiceContext, meals: Meal[]): Promise<void> {
  const photo = { uri: drawSampleBill(), edit: NO_EDIT };
  for (const [
    status,
    daysAgo,
    [placeName, placeAddress],
    occasion,
    guests,
    totalText,
    tipText,
  ] of meals) {
    const receiptId = await createDraft(context);
    const mealDate = toCalendarDate(subDays(new Date(), daysAgo));
    await saveEntry(context, receiptId, {
      ...buildDraft(receiptId, new Date(), SAMPLE_HOST),
      mealDate,
      placeName,
      placeAddress,
      occasion,
      guests,
      totalText,
      tipText,
    });
    if (status !== 'draft') await addPhoto(context, receiptId, photo);
    await waitForPages(context);
    if (status === 'signed' || status === 'sent')
      await signReceipt(context, receiptId, SAMPLE_SIGNATURE);
    if (status === 'sent') {
      const revision = (await findReceiptDetail(context, receiptId))?.currentRevision;
      await confirmOutcome(
        context,
        await startDispatches(context, 'email', compact([revision])),
        true,
      );
    }
  }

  for (const [kind, label, detail, useCount] of FAVOURITES) {
    await storeFavourite(context, {
      ...buildFavourite(context.system, { kind, label, detail }),
      useCount,
    });
  }
}
