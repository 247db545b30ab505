import uniq from 'lodash/uniq';

import type { GuestSource, Receipt, Suggestion, SuggestionKind } from '@/interfaces/models';
import type { SqlConnection, SqlValue } from '@/interfaces/storage';
import { buildSearchKey } from '@/utils/search';
import { buildIdentityKey } from '@/utils/text';

import { buildMatchCondition, type MatchMode } from './statements';

export interface SuggestionSearch {
  kind: SuggestionKind;
  query: string;
  mode: MatchMode;
  limit: number;
}

export type PlaceVisit = Pick<Receipt, 'id' | 'mealDate' | 'placeName' | 'placeAddress'>;

function buildRows(receipt: Receipt): SqlValue[][] {
  function buildRow(
    kind: SuggestionKind,
    label: string,
    detail = '',
    source: GuestSource = 'manual',
  ): SqlValue[] {
    const keys = [buildIdentityKey(label, detail), buildSearchKey([label, detail])];
    return [receipt.id, receipt.mealDate, receipt.createdAt, kind, label, detail, source, ...keys];
  }

  const companies = uniq(receipt.guests.map(({ company }) => company)).filter(Boolean);
  return [
    buildRow('place', receipt.placeName, receipt.placeAddress),
    buildRow('occasion', receipt.occasion),
    ...receipt.guests.map(({ name, company, source }) => buildRow('person', name, company, source)),
    ...companies.map((company) => buildRow('company', company)),
  ];
}

/** Only a receipt that passes the completeness check has history entries. */
export async function replaceHistoryEntries(sql: SqlConnection, receipt: Receipt): Promise<void> {
  await sql.runAsync('DELETE FROM historyEntries WHERE receiptId = ?', [receipt.id]);
  if (receipt.status === 'draft') return;

  const rows = buildRows(receipt);
  await sql.runAsync(
    `INSERT INTO historyEntries
       (receiptId, mealDate, createdAt, kind, label, detail, source, identityKey, searchKey)
     VALUES ${rows.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?)').join()}`,
    rows.flat(),
  );
}

/** Returns the most recent matches first. */
export function searchHistory(
  sql: SqlConnection,
  { kind, query, mode, limit }: SuggestionSearch,
  excludedReceiptId: string,
): Promise<Suggestion[]> {
  const match = buildMatchCondition('searchKey', query, mode);
  return sql.getAllAsync<Suggestion>(
    `SELECT DISTINCT label, detail, source, NULL AS favouriteId FROM historyEntries
     WHERE kind = ? AND ${match.text} AND receiptId <> ?
     ORDER BY mealDate DESC, createdAt DESC LIMIT ?`,
    [kind, ...match.parameters, excludedReceiptId, limit],
  );
}

/** Returns the id of the latest other receipt at the place of `visit`, up to its date. */
export async function findPreviousVisitId(
  sql: SqlConnection,
  visit: PlaceVisit,
): Promise<string | null> {
  const [row] = await sql.getAllAsync<{ receiptId: string }>(
    `SELECT receiptId FROM historyEntries
     WHERE kind = 'place' AND identityKey = ? AND mealDate <= ? AND receiptId <> ?
     ORDER BY mealDate DESC, createdAt DESC LIMIT 1`,
    [buildIdentityKey(visit.placeName, visit.placeAddress), visit.mealDate, visit.id],
  );
  return row?.receiptId ?? null;
}
