import compact from 'lodash/compact';
import pick from 'lodash/pick';
import range from 'lodash/range';

import { forEachBatch, insertRows } from '@/database/statements';
import type { SqlConnection } from '@/interfaces/storage';
import { toCalendarDate, toLocalTimestamp } from '@/utils/calendarDate';
import { buildReceiptSearchKey } from '@/utils/receiptSearch';
import { buildSearchKey } from '@/utils/search';

import { CREATE_TABLES, REPLACE_TABLES } from './format2Scripts';
import type { Migration } from './migrations';

interface Format1Receipt {
  id: string;
  status: string;
  mealDate: string;
  placeName: string;
  placeAddress: string;
  occasion: string;
  guests: string;
  totalCents: number | null;
  tipCents: number | null;
  billPhotoUri: string | null;
  pdfUri: string | null;
  signatureSvg: string | null;
  signedAt: string | null;
  previousSignedAt: string | null;
  signingCity: string;
  revisionNumber: number;
  createdAt: string;
}

const SIGNED_COLUMNS = [
  'mealDate',
  'placeName',
  'placeAddress',
  'occasion',
  'hostName',
  'hostCompany',
  'totalCents',
  'tipCents',
];
const UNCHANGED_COLUMNS = [
  ...SIGNED_COLUMNS,
  'id',
  'status',
  'guests',
  'totalText',
  'tipText',
  'currency',
  'revisionNumber',
  'createdAt',
  'updatedAt',
];

/** Ids are derived from the data, so that two devices with the same data migrate alike. */
function getCurrentRevisionId({ id, signedAt }: Format1Receipt): string | null {
  return signedAt && `${id}-${Date.parse(signedAt)}`;
}

function convertReceipt(receipt: Format1Receipt): object {
  const createdAt = new Date(receipt.createdAt);
  const createdOn = toCalendarDate(createdAt);
  return {
    ...pick(receipt, UNCHANGED_COLUMNS),
    dateEnteredOn: receipt.mealDate > createdOn ? receipt.mealDate : createdOn,
    signingCity: receipt.signingCity || null,
    currentRevisionId: getCurrentRevisionId(receipt),
    isReopened: receipt.status === 'draft' && receipt.revisionNumber > 0,
    createdAtLocal: toLocalTimestamp(createdAt),
    searchKey: buildReceiptSearchKey({ ...receipt, guests: JSON.parse(receipt.guests) }),
  };
}

/** Of a replaced revision, at most the time is known. Its dispatches still need a row. */
function buildLostRevisions({
  id,
  pdfUri,
  previousSignedAt,
  revisionNumber,
}: Format1Receipt): object[] {
  const lostCount = pdfUri ? revisionNumber - 1 : revisionNumber;
  return range(1, lostCount + 1).map((lostNumber) => ({
    id: `${id}-${lostNumber}`,
    receiptId: id,
    revisionNumber: lostNumber,
    signedAt:
      lostNumber === lostCount && previousSignedAt
        ? toLocalTimestamp(new Date(previousSignedAt))
        : null,
  }));
}

const migrateReceipts: Migration = (sql, fileStore) => {
  async function findSize(path: string): Promise<number | null> {
    return (await fileStore.findFile(path))?.size ?? null;
  }

  async function buildCurrentRevision(receipt: Format1Receipt): Promise<object | null> {
    const { pdfUri, signedAt } = receipt;
    if (!pdfUri || !signedAt) return null;
    return {
      id: getCurrentRevisionId(receipt),
      receiptId: receipt.id,
      revisionNumber: receipt.revisionNumber,
      signedAt: toLocalTimestamp(new Date(signedAt)),
      pdfUri,
      fileName: pdfUri.slice(pdfUri.lastIndexOf('/') + 1),
      pdfSize: await findSize(pdfUri),
      signatureSvg: receipt.signatureSvg,
      signedValues: {
        ...pick(receipt, SIGNED_COLUMNS),
        guests: JSON.parse(receipt.guests),
        foreignAmount: null,
        signingCity: receipt.signingCity,
        billPaths: [receipt.billPhotoUri],
      },
    };
  }

  async function buildBillPage({ id, billPhotoUri: path }: Format1Receipt): Promise<object | null> {
    if (!path) return null;
    const size = await findSize(path);
    return { id, receiptId: id, position: 0, kind: 'picture', state: 'ready', path, size };
  }

  return forEachBatch<Format1Receipt>(sql, 'receipts', '*', async (receipts) => {
    await insertRows(sql, 'newReceipts', receipts.map(convertReceipt));
    await insertRows(sql, 'revisions', receipts.flatMap(buildLostRevisions));
    await insertRows(
      sql,
      'revisions',
      compact(await Promise.all(receipts.map(buildCurrentRevision))),
    );
    await insertRows(sql, 'billPages', compact(await Promise.all(receipts.map(buildBillPage))));
  });
};

function rebuildSearchKeys(
  sql: SqlConnection,
  table: string,
  keyColumn: string,
  textColumns: string,
): Promise<void> {
  return forEachBatch<object>(sql, table, textColumns, (rows) => {
    const keys = rows.map(({ rowId, ...texts }) => [rowId, buildSearchKey(Object.values(texts))]);
    return sql.runAsync(
      `UPDATE ${table} SET ${keyColumn} = value ->> 1
       FROM json_each(?) WHERE ${table}.rowid = value ->> 0`,
      [JSON.stringify(keys)],
    );
  });
}

/** Moves the signed document and the photo from `receipts` to `revisions` and `billPages`. */
export const migrateToFormat2: Migration = async (sql, fileStore) => {
  await sql.execAsync(CREATE_TABLES);
  await migrateReceipts(sql, fileStore);
  await sql.execAsync(REPLACE_TABLES);
  await rebuildSearchKeys(sql, 'usedValues', 'searchKey', 'label, detail');
  await rebuildSearchKeys(sql, 'favourites', 'searchKey', 'label, detail');
  await rebuildSearchKeys(sql, 'favourites', 'detailSearchKey', 'detail');
};
