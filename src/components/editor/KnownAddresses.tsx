import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useEditorParams } from '@/hooks/editor/useEditorParams';
import { useSuggestions } from '@/hooks/favourites/useSuggestions';
import type { Suggestion } from '@/interfaces/models';
import { contractUmlauts, foldText } from '@/utils/text';

interface KnownAddressesProps {
  placeName: string;
  onSelect: (place: Suggestion) => void;
}

/** Offers the addresses of the known places that have the typed name. */
export function KnownAddresses({ placeName, onSelect }: KnownAddressesProps): ReactNode {
  const { receiptId } = useEditorParams();
  const suggestions = useSuggestions({ kind: 'place', query: placeName.trim(), receiptId });
  const foldedName = contractUmlauts(foldText(placeName));

  return suggestions
    .filter(({ label }) => contractUmlauts(foldText(label)) === foldedName)
    .map((place) => (
      <Button
        key={place.detail}
        variant="muted"
        isSmall
        icon="location-outline"
        label={place.detail}
        onPress={() => onSelect(place)}
      />
    ));
}
