import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField } from '@/components/ui/TextField';
import { useFieldOptions } from '@/components/ui/useFieldOptions';
import { useEditorParams } from '@/hooks/editor/useEditorParams';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useDeferredKeyboardDismiss } from '@/hooks/ui/useDeferredKeyboardDismiss';
import type { FavouriteValues } from '@/schemas/favouriteSchema';
import { useWasFocusedLast } from '@/stores/lastFocusedFieldStore';

import { AutocompleteField } from './AutocompleteField';
import { FavouritePicker } from './FavouritePicker';
import { FavouriteToggle } from './FavouriteToggle';
import { FieldAnchor } from './FieldAnchor';
import { KnownAddresses } from './KnownAddresses';

export function PlaceSection(): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const { receiptId } = useEditorParams();
  const isTypingName = useWasFocusedLast(['placeName']);
  const getFieldOptions = useFieldOptions();
  const dismissKeyboard = useDeferredKeyboardDismiss();
  const [name, address, isToggled] = useWatch({
    control: form.control,
    name: ['placeName', 'placeAddress', 'favouriteToggles.place'],
  });

  function fillPlace({ label, detail }: FavouriteValues): void {
    form.setValue('placeName', label);
    form.setValue('placeAddress', detail);
    dismissKeyboard();
  }

  return (
    <>
      <SectionTitle
        title={t('editor.place')}
        trailing={<FavouritePicker kind="place" onSelect={fillPlace} />}
      />
      <Card>
        <FieldAnchor fields={['placeName']}>
          <AutocompleteField
            {...getFieldOptions('placeName')}
            form={form}
            name="placeName"
            suggestionScope={{ kind: 'place', receiptId }}
            onSelect={fillPlace}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('placeAddress')}
          />
        </FieldAnchor>
        <FieldAnchor fields={['placeAddress']}>
          <TextField
            {...getFieldOptions('placeAddress')}
            form={form}
            name="placeAddress"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('occasion')}
          />
        </FieldAnchor>
        {name !== '' && address === '' && !isTypingName && (
          <KnownAddresses placeName={name} onSelect={fillPlace} />
        )}
        {name !== '' && (
          <FavouriteToggle
            input={{ kind: 'place', label: name, detail: address }}
            label={t('editor.addToFavourites')}
            isOn={isToggled}
            onChange={(isOn) => form.setValue('favouriteToggles.place', isOn)}
          />
        )}
      </Card>
    </>
  );
}
