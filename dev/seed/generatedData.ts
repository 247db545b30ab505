import { faker } from '@faker-js/faker/locale/de';
import { startOfMonth } from 'date-fns/startOfMonth';
import times from 'lodash/times';

import { saveFavourite } from '@/database/favouriteRepository';
import { saveReceipt } from '@/database/receiptRepository';
import { insertRevision } from '@/database/revisionRepository';
import { FAVOURITE_KINDS, type FavouriteKind, type Guest } from '@/interfaces/models';
import type { Revision } from '@/interfaces/revision';
import type { SqlConnection } from '@/interfaces/storage';
import { buildFileNamePrefix } from '@/pdf/buildPdfFileName';
import type { FavouriteValues } from '@/schemas/favouriteSchema';
import { buildFavourite } from '@/services/favourites/favourites';
import { buildDraft } from '@/services/receipts/drafts';
import type { ServiceContext } from '@/services/serviceContext';
import { formatAmountInput } from '@/utils/money';
import { toPerson } from '@/utils/participants';
import { getReceiptDirectory } from '@/utils/receiptPaths';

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

async function addSignedReceipt(sql: SqlConnection, pools: Pools): Promise<void> {
  const { date, helpers, number, string } = faker;
  // The newest month is complete, like one that is about to be sent.
  const createdAt = date.past({ years: 8, refDate: startOfMonth(new Date()) });
  const draft = buildDraft(string.uuid(), createdAt, SAMPLE_HOST);
  const place = helpers.arrayElement(pools.place);
  const values = {
    ...SAMPLE_HOST,
    mealDate: draft.mealDate,
    placeName: place.label,
    placeAddress: place.detail,
    occasion: helpers.arrayElement(pools.occasion).label,
    guests: times(number.int({ min: 1, max: 5 }), (): Guest => ({
      ...toPerson(helpers.arrayElement(pools.person)),
      id: string.uuid(),
      source: 'manual',
    })),
    totalCents: number.int({ min: 2_000, max: 60_000 }),
    tipCents: 0,
  };
  const fileName = `${buildFileNamePrefix(values)}.pdf`;
  const revision: Revision = {
    id: string.uuid(),
    receiptId: draft.id,
    revisionNumber: 1,
    signedAt: draft.createdAtLocal,
    signedValues: { ...values, foreignAmount: null, signingCity: '', billPaths: [] },
    pdfUri: `${getReceiptDirectory(draft.id)}/${fileName}`,
    fileName,
    pdfSize: null,
    pageCount: null,
  };

  const totalText = formatAmountInput(values.totalCents, 'de');
  await saveReceipt(sql, {
    ...draft,
    ...values,
    totalText,
    status: 'signed',
    currentRevisionId: revision.id,
    revisionNumber: 1,
  });
  await insertRevision(sql, revision, SAMPLE_SIGNATURE.signatureSvg);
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
    for (let index = 0; index < receiptCount; index++) await addSignedReceipt(sql, pools);
  });
}
