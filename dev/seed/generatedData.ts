import { faker } from '@faker-js/faker/locale/de';
import times from 'lodash/times';

import { saveFavourite } from '@/database/favouriteRepository';
import { saveReceipt } from '@/database/receiptRepository';
import { FAVOURITE_KINDS, type FavouriteKind, type Receipt } from '@/interfaces/models';
import type { FavouriteValues } from '@/schemas/favouriteSchema';
import { buildFavourite } from '@/services/favourites/favourites';
import { applyChanges, buildDraft } from '@/services/receipts/drafts';
import type { ServiceContext } from '@/services/serviceContext';
import { toPerson } from '@/utils/participants';

import { SAMPLE_HOST, SAMPLE_SIGNATURE } from './sampleData';

type Pools = Record<FavouriteKind, FavouriteValues[]>;

const TOPICS = ['Angebot', 'Abstimmung', 'Kick-off', 'Projektabschluss', 'Preisverhandlung'];

function generatePools(receiptCount: number): Pools {
  const { company, commerce, helpers, location, person } = faker;
  return {
    person: times(receiptCount, () => ({ label: person.fullName(), detail: company.name() })),
    place: times(receiptCount / 4, () => ({
      label: `${helpers.arrayElement(['Gasthaus', 'Café', 'Bistro'])} ${person.lastName()}`,
      detail: `${location.streetAddress()}, ${location.zipCode()} ${location.city()}`,
    })),
    occasion: times(receiptCount, () => ({
      label: `${helpers.arrayElement(TOPICS)} ${commerce.productName()}`,
      detail: '',
    })),
  };
}

function generateReceipt(pools: Pools): Receipt {
  const { date, finance, helpers, number, string } = faker;
  const draft = buildDraft(string.uuid(), date.past({ years: 8 }).toISOString(), SAMPLE_HOST);
  const place = helpers.arrayElement(pools.place);
  const receipt = applyChanges(draft, {
    placeName: place.label,
    placeAddress: place.detail,
    occasion: helpers.arrayElement(pools.occasion).label,
    guests: times(number.int({ min: 1, max: 5 }), () => ({
      ...toPerson(helpers.arrayElement(pools.person)),
      id: string.uuid(),
      source: 'manual',
    })),
    totalText: finance.amount({ min: 20, max: 600 }),
    billPhotoUri: `receipts/${draft.id}/bill.jpg`,
  });
  const pdfUri = `receipts/${draft.id}/receipt.pdf`;
  return {
    ...receipt,
    ...SAMPLE_SIGNATURE,
    status: 'signed',
    pdfUri,
    signedAt: draft.createdAt,
    revisionNumber: 1,
  };
}

/** Writes `receiptCount` receipts and 30% as many favourites. It creates no photo or PDF files. */
export function seedGeneratedData(
  { database, system }: ServiceContext,
  receiptCount: number,
): Promise<void> {
  const pools = generatePools(receiptCount);
  return database.write(async (sql) => {
    for (const kind of FAVOURITE_KINDS) {
      for (const values of pools[kind].slice(0, receiptCount / 10)) {
        await saveFavourite(sql, {
          ...buildFavourite(system, { kind, ...values }),
          useCount: faker.number.int(40),
        });
      }
    }
    for (let index = 0; index < receiptCount; index++)
      await saveReceipt(sql, generateReceipt(pools));
  });
}
