import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { type SuggestionProps, useSuggestions } from '@/hooks/useSuggestions';
import type { Suggestion } from '@/interfaces/models';
import { buildSuggestionKey } from '@/services/suggestions';

const MAX_LABEL_LENGTH = 48;

/** Adds the company or address if another suggestion has the same label. */
function buildChipLabel({ label, detail }: Suggestion, suggestions: Suggestion[]): string {
  const isAmbiguous = suggestions.filter((other) => other.label === label).length > 1;
  return truncate(isAmbiguous && detail ? `${label} · ${detail}` : label, {
    length: MAX_LABEL_LENGTH,
    omission: '…',
  });
}

export function SuggestionChips(props: SuggestionProps): ReactElement | null {
  const { suggestions, selectSuggestion } = useSuggestions(props);
  if (suggestions.length === 0) return null;

  return (
    <ChipRow>
      {suggestions.map((suggestion) => {
        const originIcon = suggestion.favouriteId ? 'star' : 'time-outline';
        return (
          <Button
            key={buildSuggestionKey(suggestion)}
            variant="muted"
            isSmall
            icon={props.request.kind === 'person' ? 'add' : originIcon}
            iconColor="mutedText"
            label={buildChipLabel(suggestion, suggestions)}
            onPress={() => selectSuggestion(suggestion)}
          />
        );
      })}
    </ChipRow>
  );
}
