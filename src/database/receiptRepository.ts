import type { Guest, Receipt, ReceiptFilter, ReceiptSummary } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';
import { buildSearchKey } from '@/utils/search';

import { replaceHistoryEntries } from './historyRepository';
import { buildMatchCondition, joinConditions, upsertRow } from './statements';

export const RECEIPT_PAGE_SIZE = 30;

const SUMMARY_COLUMNS = `id, status, mealDate, placeName, placeAddress, occasion, hostName,
  hostCompany, guests, totalText, tipText, totalCents, tipCents, currency, billPhotoUri, pdfUri,
  signedAt, signingCity, revisionNumber, previousSignedAt, createdAt, updatedAt`;

type Row<Model> = Omit<Model, 'guests'> & { guests: string };

/** The sort key of the last receipt on the previous page. */
export type ReceiptCursor = Pick<Receipt, 'mealDate' | 'createdAt' | 'id'>;

function parseGuests(json: string): Guest[] {
  return JSON.parse(json) as Guest[];
}

export async function findReceipt(sql: SqlConnection, id: string): Promise<Receipt | null> {
  const [row] = await sql.getAllAsync<Row<Receipt>>(
    `SELECT ${SUMMARY_COLUMNS}, signatureSvg FROM receipts WHERE id = ?`,
    [id],
  );
  return row ? { ...row, guests: parseGuests(row.guests) } : null;
}

export async function getReceipt(sql: SqlConnection, id: string): Promise<Receipt> {
  const receipt = await findReceipt(sql, id);
  if (!receipt) throw new Error(`getReceipt: no row with id=${id}`);
  return receipt;
}

/** Returns one page, newest first. */
export async function listReceipts(
  sql: SqlConnection,
  filter: ReceiptFilter,
  cursor: ReceiptCursor | null,
): Promise<ReceiptSummary[]> {
  const conditions = [buildMatchCondition('searchKey', filter.query, 'substring')];
  if (filter.status) conditions.push({ text: 'status = ?', parameters: [filter.status] });
  if (cursor) {
    conditions.push({
      text: '(mealDate, createdAt, id) < (?, ?, ?)',
      parameters: [cursor.mealDate, cursor.createdAt, cursor.id],
    });
  }
  const where = joinConditions(conditions, 'AND');
  const rows = await sql.getAllAsync<Row<ReceiptSummary>>(
    `SELECT ${SUMMARY_COLUMNS} FROM receipts WHERE ${where.text}
     ORDER BY mealDate DESC, createdAt DESC, id DESC LIMIT ${RECEIPT_PAGE_SIZE}`,
    where.parameters,
  );
  return rows.map((row) => ({ ...row, guests: parseGuests(row.guests) }));
}

/** Returns the ids of the drafts that have no place name, occasion or guest. */
export async function listBlankDraftIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    "SELECT id FROM receipts WHERE status = 'draft' AND searchKey = ''",
    [],
  );
  return rows.map(({ id }) => id);
}

export async function getLastSigningCity(sql: SqlConnection): Promise<string> {
  const [row] = await sql.getAllAsync<{ signingCity: string }>(
    'SELECT signingCity FROM receipts WHERE signedAt IS NOT NULL ORDER BY signedAt DESC LIMIT 1',
    [],
  );
  return row?.signingCity ?? '';
}

/** Writes `receipt` together with the search key and the history entries derived from it. */
export async function saveReceipt(sql: SqlConnection, receipt: Receipt): Promise<void> {
  const guestTexts = receipt.guests.flatMap(({ name, company }) => [name, company]);
  await upsertRow(sql, 'receipts', {
    ...receipt,
    guests: JSON.stringify(receipt.guests),
    searchKey: buildSearchKey([receipt.placeName, receipt.occasion, ...guestTexts]),
  });
  await replaceHistoryEntries(sql, receipt);
}

/** Has no effect if the receipt was edited or signed again after revision `revisionNumber`. */
export async function markReceiptSent(
  sql: SqlConnection,
  id: string,
  revisionNumber: number,
): Promise<void> {
  await sql.runAsync(
    `UPDATE receipts SET status = 'sent', updatedAt = ?
     WHERE id = ? AND revisionNumber = ? AND status = 'signed'`,
    [new Date().toISOString(), id, revisionNumber],
  );
}

export async function deleteReceiptRows(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM receipts WHERE id = ?', [id]);
}
