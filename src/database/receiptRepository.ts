import type { Receipt } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';
import { buildReceiptSearchKey } from '@/utils/receiptSearch';

import { getRow, type JsonRow, upsertRow } from './statements';
import { replaceUsedValues } from './usedValueRepository';

type JsonField = 'guests' | 'favouriteToggles' | 'countedFavouriteIds';

export type ReceiptTableRow = JsonRow<Omit<Receipt, 'isReopened'>, JsonField> & {
  isReopened: number;
  searchKey: string;
};

export function decodeReceipt({ searchKey: _searchKey, ...row }: ReceiptTableRow): Receipt {
  return {
    ...row,
    guests: JSON.parse(row.guests),
    favouriteToggles: JSON.parse(row.favouriteToggles),
    countedFavouriteIds: JSON.parse(row.countedFavouriteIds),
    isReopened: row.isReopened === 1,
  };
}

export async function findReceipt(sql: SqlConnection, id: string): Promise<Receipt | null> {
  const row = await sql.getFirstAsync<ReceiptTableRow>('SELECT * FROM receipts WHERE id = ?', [id]);
  return row && decodeReceipt(row);
}

export async function getReceipt(sql: SqlConnection, id: string): Promise<Receipt> {
  const receipt = await findReceipt(sql, id);
  if (!receipt) throw new Error(`getReceipt: no row with id=${id}`);
  return receipt;
}

/** Returns another receipt with the same date and total. */
export async function findPossibleDuplicate(
  sql: SqlConnection,
  { id, mealDate, totalCents }: Receipt,
): Promise<Receipt | null> {
  const row = await sql.getFirstAsync<ReceiptTableRow>(
    'SELECT * FROM receipts WHERE mealDate = ? AND totalCents = ? AND id <> ?',
    [mealDate, totalCents, id],
  );
  return row && decodeReceipt(row);
}

export async function listDraftIdsWithoutPlace(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    "SELECT id FROM receipts WHERE status = 'draft' AND placeName = ''",
    [],
  );
  return rows.map(({ id }) => id);
}

/** Writes `receipt` together with the search key and the used values derived from it. */
export async function saveReceipt(sql: SqlConnection, receipt: Receipt): Promise<void> {
  await upsertRow(sql, 'receipts', { ...receipt, searchKey: buildReceiptSearchKey(receipt) });
  await replaceUsedValues(sql, receipt);
}

export async function deleteReceiptRows(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM receipts WHERE id = ?', [id]);
}

export async function countReceipts(sql: SqlConnection): Promise<number> {
  return (await getRow<{ rowCount: number }>(sql, 'SELECT count(*) AS rowCount FROM receipts'))
    .rowCount;
}
