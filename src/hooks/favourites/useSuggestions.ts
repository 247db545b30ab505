import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Suggestion } from '@/interfaces/models';
import { useServices } from '@/providers/ServicesProvider';
import { findSuggestions, type SuggestionRequest } from '@/services/favourites/suggestions';

import { useCountFavouriteUse } from './useFavourites';

export interface SuggestionProps {
  request: SuggestionRequest;
  onSelect: (suggestion: Suggestion) => void;
}

interface Suggestions {
  suggestions: Suggestion[];
  /** Calls `onSelect` and counts the use of a favourite. */
  selectSuggestion: (suggestion: Suggestion) => void;
}

export function useSuggestions({ request, onSelect }: SuggestionProps): Suggestions {
  const services = useServices();
  const countFavouriteUse = useCountFavouriteUse();
  const { data: suggestions = [] } = useQuery({
    queryKey: ['suggestions', request],
    queryFn: () => findSuggestions(services, request),
    placeholderData: keepPreviousData,
    // An autosave does not change them, because the receipt's own entries are excluded.
    staleTime: 'static',
  });

  function selectSuggestion(suggestion: Suggestion): void {
    onSelect(suggestion);
    if (suggestion.favouriteId) countFavouriteUse(suggestion.favouriteId);
  }

  return { suggestions, selectSuggestion };
}
