import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import type { IconName } from '@/components/ui/Icon';
import { type SuggestionProps, useSuggestions } from '@/hooks/favourites/useSuggestions';
import type { Suggestion, SuggestionKind } from '@/interfaces/models';
import { buildSuggestionKey } from '@/services/favourites/suggestions';
import { truncateMiddle } from '@/utils/text';

/** Fits the card on the smallest phone. A longer label takes two lines. */
const MAX_CHIP_WIDTH = 250;
const MAX_LABEL_LENGTH = 46;

/** Adds the company or address if another suggestion has the same label. */
function buildChipLabel({ label, detail }: Suggestion, suggestions: Suggestion[]): string {
  const isAmbiguous = suggestions.filter((other) => other.label === label).length > 1;
  return truncateMiddle(isAmbiguous && detail ? `${label} · ${detail}` : label, MAX_LABEL_LENGTH);
}

function getChipIcon(kind: SuggestionKind, { favouriteId }: Suggestion): IconName {
  if (kind === 'person') return 'add';
  if (kind === 'company') return 'business-outline';
  return favouriteId ? 'star' : 'time-outline';
}

export function SuggestionChips({ request, onSelect }: SuggestionProps): ReactElement | null {
  const suggestions = useSuggestions(request);
  if (suggestions.length === 0) return null;

  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Button
          key={buildSuggestionKey(suggestion)}
          variant="muted"
          isSmall
          icon={getChipIcon(request.kind, suggestion)}
          iconColor="mutedText"
          label={buildChipLabel(suggestion, suggestions)}
          onPress={() => onSelect(suggestion)}
          style={{ maxWidth: MAX_CHIP_WIDTH }}
        />
      ))}
    </ChipRow>
  );
}
