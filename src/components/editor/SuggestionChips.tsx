import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import type { IconName } from '@/components/ui/Icon';
import { type SuggestionProps, useSuggestions } from '@/hooks/favourites/useSuggestions';
import type { Suggestion, SuggestionKind } from '@/interfaces/models';
import { buildSuggestionKey } from '@/services/favourites/suggestions';

const MAX_LABEL_LENGTH = 48;

/** Adds the company or address if another suggestion has the same label. */
function buildChipLabel({ label, detail }: Suggestion, suggestions: Suggestion[]): string {
  const isAmbiguous = suggestions.filter((other) => other.label === label).length > 1;
  return truncate(isAmbiguous && detail ? `${label} · ${detail}` : label, {
    length: MAX_LABEL_LENGTH,
    omission: '…',
  });
}

function getChipIcon(kind: SuggestionKind, { favouriteId }: Suggestion): IconName {
  if (kind === 'person') return 'add';
  if (kind === 'company') return 'business-outline';
  return favouriteId ? 'star' : 'time-outline';
}

export function SuggestionChips(props: SuggestionProps): ReactElement | null {
  const { suggestions, selectSuggestion } = useSuggestions(props);
  if (suggestions.length === 0) return null;

  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Button
          key={buildSuggestionKey(suggestion)}
          variant="muted"
          isSmall
          icon={getChipIcon(props.request.kind, suggestion)}
          iconColor="mutedText"
          label={buildChipLabel(suggestion, suggestions)}
          onPress={() => selectSuggestion(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
