import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import type { IconName } from '@/components/ui/Icon';
import { type SuggestionProps, useSuggestions } from '@/hooks/favourites/useSuggestions';
import type { Suggestion, SuggestionKind } from '@/interfaces/models';
import { buildSuggestionKey } from '@/services/favourites/suggestions';

/** Fits the card on the smallest phone. A longer label takes two lines. */
const MAX_CHIP_WIDTH = 250;
const LABEL_START_LENGTH = 26;
const LABEL_END_LENGTH = 22;

/** Keeps the end, at which similar occasions and addresses usually differ. */
function shortenLabel(label: string): string {
  const characters = [...label];
  if (characters.length <= LABEL_START_LENGTH + LABEL_END_LENGTH) return label;
  return [
    ...characters.slice(0, LABEL_START_LENGTH),
    '… ',
    ...characters.slice(-LABEL_END_LENGTH),
  ].join('');
}

/** Adds the company or address if another suggestion has the same label. */
function buildChipLabel({ label, detail }: Suggestion, suggestions: Suggestion[]): string {
  const isAmbiguous = suggestions.filter((other) => other.label === label).length > 1;
  return shortenLabel(isAmbiguous && detail ? `${label} · ${detail}` : label);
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
