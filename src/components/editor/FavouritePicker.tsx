import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteRow } from '@/components/favourites/FavouriteRow';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import type { Favourite } from '@/interfaces/models';

import { FavouriteSearch } from './FavouriteSearch';

interface FavouritePickerProps {
  kind: 'place' | 'occasion';
  onSelect: (favourite: Favourite) => void;
}

/** The "Favourites" link of a section and the single-select sheet that it opens. */
export function FavouritePicker({ kind, onSelect }: FavouritePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectFavourite(favourite: Favourite): void {
    setIsOpen(false);
    onSelect(favourite);
  }

  return (
    <>
      <LinkButton
        icon="star-outline"
        label={t('favourites.title')}
        aria-label={`${t('favourites.title')}: ${t(`favourites.${kind}.segment`)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t(`favourites.${kind}.pickerTitle`)} onClose={() => setIsOpen(false)}>
          <FavouriteSearch
            kind={kind}
            renderRow={(favourite) => (
              <FavouriteRow favourite={favourite} onPress={() => selectFavourite(favourite)} />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
