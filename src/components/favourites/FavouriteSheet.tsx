import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveFavourite } from '@/database/favouriteRepository';
import type { Favourite, FavouriteKind } from '@/interfaces/models';
import { useServices } from '@/providers/ServicesProvider';
import type { FavouriteValues } from '@/schemas/favouriteSchema';
import type { ValidationKey } from '@/schemas/fields';
import { buildFavourite } from '@/services/favourites/favourites';

import { EntrySheet } from './EntrySheet';

interface FavouriteSheetProps {
  kind: FavouriteKind;
  /** Absent when a favourite is added. */
  favourite?: Favourite;
  onDelete: (favourite: Favourite) => void;
  onClose: () => void;
}

export function FavouriteSheet({
  kind,
  favourite,
  onDelete,
  onClose,
}: FavouriteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { database, system } = useServices();

  async function saveValues(values: FavouriteValues): Promise<ValidationKey | null> {
    const changedFavourite = favourite
      ? { ...favourite, ...values }
      : buildFavourite(system, { kind, ...values });
    const outcome = await database.write((sql) => saveFavourite(sql, changedFavourite));
    return outcome === 'duplicate' ? 'duplicateFavourite' : null;
  }

  return (
    <EntrySheet
      kind={kind}
      title={favourite ? t(`favourites.${kind}.edit`) : t(`favourites.${kind}.add`)}
      initialValues={{ label: favourite?.label ?? '', detail: favourite?.detail ?? '' }}
      secondaryAction={
        favourite && {
          label: t('common.delete'),
          onPress: () => {
            onClose();
            onDelete(favourite);
          },
        }
      }
      onSave={saveValues}
      onClose={onClose}
    />
  );
}
