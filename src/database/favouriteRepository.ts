import type { Favourite, FavouriteInput, FavouriteKind, Suggestion } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';
import { buildSearchKey, parseSearchQuery } from '@/utils/search';
import { buildIdentityKey } from '@/utils/text';

import { buildMatchCondition, upsertRow } from './statements';
import type { SuggestionSearch } from './usedValueRepository';

export const FAVOURITE_PAGE_SIZE = 40;

const COLUMNS = 'id, kind, label, detail, useCount, createdAt';

/** Returns one page: word-prefix matches first, then by `useCount`, then alphabetically. */
export function listFavourites(
  sql: SqlConnection,
  kind: FavouriteKind,
  query: string,
  pageIndex: number,
): Promise<Favourite[]> {
  const terms = parseSearchQuery(query);
  const match = buildMatchCondition('searchKey', terms, 'substring');
  const prefixMatch = buildMatchCondition('searchKey', terms, 'wordPrefix');
  return sql.getAllAsync<Favourite>(
    `SELECT ${COLUMNS} FROM favourites WHERE kind = ? AND ${match.text}
     ORDER BY NOT ${prefixMatch.text}, useCount DESC, searchKey
     LIMIT ${FAVOURITE_PAGE_SIZE} OFFSET ?`,
    [kind, ...match.parameters, ...prefixMatch.parameters, pageIndex * FAVOURITE_PAGE_SIZE],
  );
}

/** Returns the most used matches first. The kind `company` searches the persons' companies. */
export function searchFavourites(
  sql: SqlConnection,
  { kind, query, mode, limit }: SuggestionSearch,
): Promise<Suggestion[]> {
  if (kind === 'company') {
    const match = buildMatchCondition('detailSearchKey', parseSearchQuery(query), mode);
    return sql.getAllAsync<Suggestion>(
      `SELECT DISTINCT detail AS label, '' AS detail, 'manual' AS source, NULL AS favouriteId
       FROM favourites WHERE kind = 'person' AND detailSearchKey <> '' AND ${match.text}
       ORDER BY useCount DESC LIMIT ?`,
      [...match.parameters, limit],
    );
  }
  const match = buildMatchCondition('searchKey', parseSearchQuery(query), mode);
  return sql.getAllAsync<Suggestion>(
    `SELECT label, detail, 'favourite' AS source, id AS favouriteId
     FROM favourites WHERE kind = ? AND ${match.text} ORDER BY useCount DESC, searchKey LIMIT ?`,
    [kind, ...match.parameters, limit],
  );
}

export function findDuplicateFavourite(
  sql: SqlConnection,
  { kind, label, detail }: FavouriteInput,
): Promise<Favourite | null> {
  return sql.getFirstAsync<Favourite>(
    `SELECT ${COLUMNS} FROM favourites WHERE kind = ? AND identityKey = ?`,
    [kind, buildIdentityKey(label, detail)],
  );
}

/** Inserts or updates `favourite`, unless it duplicates another one. */
export async function saveFavourite(
  sql: SqlConnection,
  favourite: Favourite,
): Promise<'saved' | 'duplicate'> {
  const duplicate = await findDuplicateFavourite(sql, favourite);
  if (duplicate && duplicate.id !== favourite.id) return 'duplicate';

  const { label, detail } = favourite;
  await upsertRow(sql, 'favourites', {
    ...favourite,
    identityKey: buildIdentityKey(label, detail),
    searchKey: buildSearchKey([label, detail]),
    detailSearchKey: buildSearchKey([detail]),
  });
  return 'saved';
}

export async function incrementUseCount(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('UPDATE favourites SET useCount = useCount + 1 WHERE id = ?', [id]);
}

export async function deleteFavourite(sql: SqlConnection, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM favourites WHERE id = ?', [id]);
}
