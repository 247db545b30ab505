import uniqBy from 'lodash/uniqBy';

import { searchFavourites } from '@/database/favouriteRepository';
import { findReceipt } from '@/database/receiptRepository';
import type { MatchMode } from '@/database/statements';
import {
  findPreviousVisitId,
  type PlaceVisit,
  searchUsedValues,
} from '@/database/usedValueRepository';
import {
  GUEST_SOURCES,
  type Receipt,
  type Suggestion,
  type SuggestionKind,
} from '@/interfaces/models';
import type { ServiceContext } from '@/services/serviceContext';
import { buildIdentityKey } from '@/utils/text';

const MAX_SUGGESTION_COUNT = 5;

export interface SuggestionRequest {
  kind: SuggestionKind;
  query: string;
  /** The receipt being edited, whose own values are skipped. */
  receiptId: string;
  /** Identity keys of values that are already on the receipt. */
  excludedKeys?: string[];
}

export function buildSuggestionKey({ label, detail }: Suggestion): string {
  return buildIdentityKey(label, detail);
}

/** Ranks word-prefix matches before substring matches, and favourites before used values in each. */
export async function findSuggestions(
  { database }: ServiceContext,
  { kind, query, receiptId, excludedKeys = [] }: SuggestionRequest,
): Promise<Suggestion[]> {
  // A person has one used value per source, and excluded values use up rows too.
  const limit = (MAX_SUGGESTION_COUNT + excludedKeys.length) * GUEST_SOURCES.length;

  // An empty query matches everything in either mode.
  const modes: MatchMode[] = query === '' ? ['wordPrefix'] : ['wordPrefix', 'substring'];

  const rankedMatches = await database.read((sql) =>
    Promise.all(
      modes.flatMap((mode) => [
        searchFavourites(sql, { kind, query, limit, mode }),
        searchUsedValues(sql, { kind, query, limit, mode }, receiptId),
      ]),
    ),
  );
  return uniqBy(rankedMatches.flat(), buildSuggestionKey)
    .filter((match) => !excludedKeys.includes(buildSuggestionKey(match)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Resolves to the receipt whose guests the "Same guests" row offers. */
export function findPreviousVisit(
  { database }: ServiceContext,
  visit: PlaceVisit,
): Promise<Receipt | null> {
  return database.read(async (sql) => {
    const receiptId = await findPreviousVisitId(sql, visit);
    return receiptId ? findReceipt(sql, receiptId) : null;
  });
}
