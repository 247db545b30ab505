import uniq from 'lodash/uniq';

import type { GuestSource, Receipt, Suggestion, SuggestionKind } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';
import { buildSearchKey, parseSearchQuery } from '@/utils/search';
import { buildIdentityKey } from '@/utils/text';

import { buildMatchCondition, insertRows, type MatchMode } from './statements';

export interface SuggestionSearch {
  kind: SuggestionKind;
  query: string;
  mode: MatchMode;
  limit: number;
}

export type PlaceVisit = Pick<Receipt, 'id' | 'mealDate' | 'placeName' | 'placeAddress'>;

function buildRows(receipt: Receipt): object[] {
  const { id: receiptId, mealDate, createdAt } = receipt;

  function buildRow(
    kind: SuggestionKind,
    label: string,
    detail = '',
    source: GuestSource = 'manual',
  ): object {
    const identityKey = buildIdentityKey(label, detail);
    const searchKey = buildSearchKey([label, detail]);
    return { receiptId, mealDate, createdAt, kind, label, detail, source, identityKey, searchKey };
  }

  const companies = uniq(receipt.guests.map(({ company }) => company)).filter(Boolean);
  return [
    buildRow('place', receipt.placeName, receipt.placeAddress),
    buildRow('occasion', receipt.occasion),
    ...receipt.guests.map(({ name, company, source }) => buildRow('person', name, company, source)),
    ...companies.map((company) => buildRow('company', company)),
  ];
}

/** Indexes the receipt for suggestions. A draft has no values, but a correction keeps its own. */
export async function replaceUsedValues(sql: SqlConnection, receipt: Receipt): Promise<void> {
  const isDraft = receipt.status === 'draft';
  if (isDraft && receipt.revisionNumber > 0) return;

  await sql.runAsync('DELETE FROM usedValues WHERE receiptId = ?', [receipt.id]);
  if (!isDraft) await insertRows(sql, 'usedValues', buildRows(receipt));
}

/** Returns the most recent matches first. */
export function searchUsedValues(
  sql: SqlConnection,
  { kind, query, mode, limit }: SuggestionSearch,
  excludedReceiptId: string,
): Promise<Suggestion[]> {
  const match = buildMatchCondition('searchKey', parseSearchQuery(query), mode);
  return sql.getAllAsync<Suggestion>(
    `SELECT DISTINCT label, detail, source, NULL AS favouriteId FROM usedValues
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
  const row = await sql.getFirstAsync<{ receiptId: string }>(
    `SELECT receiptId FROM usedValues
     WHERE kind = 'place' AND identityKey = ? AND mealDate <= ? AND receiptId <> ?
     ORDER BY mealDate DESC, createdAt DESC LIMIT 1`,
    [buildIdentityKey(visit.placeName, visit.placeAddress), visit.mealDate, visit.id],
  );
  return row?.receiptId ?? null;
}
