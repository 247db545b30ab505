import { keepPreviousData } from '@tanstack/react-query';

import type { PlaceVisit } from '@/database/usedValueRepository';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { Receipt, Suggestion } from '@/interfaces/models';
import {
  findPreviousVisit,
  findSuggestions,
  type SuggestionRequest,
} from '@/services/favourites/suggestions';

export interface SuggestionProps {
  request: SuggestionRequest;
  onSelect: (suggestion: Suggestion) => void;
}

export function useSuggestions(request: SuggestionRequest): Suggestion[] {
  const { data = [] } = useServiceQuery(
    ['suggestions', request],
    (services) => findSuggestions(services, request),
    {
      placeholderData: keepPreviousData,
      // An autosave does not change them, because the receipt's own values are excluded.
      staleTime: 'static',
    },
  );
  return data;
}

export function usePreviousVisit(visit: PlaceVisit): Receipt | null {
  const { data = null } = useServiceQuery(
    ['previousVisit', visit],
    (services) => findPreviousVisit(services, visit),
    {
      enabled: visit.placeName !== '' && visit.placeAddress !== '',
    },
  );
  return data;
}
