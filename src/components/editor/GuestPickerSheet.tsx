import xorBy from 'lodash/xorBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteRow } from '@/components/favourites/FavouriteRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CheckMark } from '@/components/ui/CheckMark';
import { EditingSheet } from '@/components/ui/EditingSheet';
import { SheetFooter } from '@/components/ui/SheetFooter';
import { useGuestActions } from '@/hooks/editor/useGuestActions';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import type { Favourite } from '@/interfaces/models';
import { includesPerson, listParticipants, toPerson } from '@/utils/participants';

import { FavouriteSearch } from './FavouriteSearch';

export function GuestPickerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { addGuest } = useGuestActions();
  const participants = listParticipants(useReceiptFormContext().getValues());
  const [selection, setSelection] = useState<Favourite[]>([]);

  function addSelection(): void {
    for (const favourite of selection) addGuest({ ...toPerson(favourite), source: 'favourite' });
    onClose();
  }

  function renderRow(favourite: Favourite): ReactElement {
    if (includesPerson(participants, toPerson(favourite))) {
      const badge = <Badge tone="success" icon="checkmark" label={t('guests.alreadyAdded')} />;
      return <FavouriteRow favourite={favourite} trailing={badge} />;
    }
    const isSelected = selection.some(({ id }) => id === favourite.id);
    return (
      <FavouriteRow
        favourite={favourite}
        role="checkbox"
        aria-checked={isSelected}
        trailing={<CheckMark isChecked={isSelected} />}
        onPress={() => setSelection((current) => xorBy(current, [favourite], 'id'))}
      />
    );
  }

  return (
    <EditingSheet
      title={t('guests.fromFavourites')}
      isDirty={selection.length > 0}
      onClose={onClose}
    >
      <FavouriteSearch kind="person" renderRow={renderRow} />
      <SheetFooter>
        <Button
          label={t('guests.addCount', { count: selection.length })}
          disabled={selection.length === 0}
          onPress={addSelection}
        />
      </SheetFooter>
    </EditingSheet>
  );
}
