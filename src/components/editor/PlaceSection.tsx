import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField } from '@/components/ui/TextField';
import { setFieldValue, useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useDeferredKeyboardDismiss } from '@/hooks/ui/useDeferredKeyboardDismiss';
import { useFieldOptions } from '@/hooks/ui/useFieldOptions';
import type { FavouriteValues } from '@/schemas/favouriteSchema';

import { AutocompleteField } from './AutocompleteField';
import { FavouritePicker } from './FavouritePicker';
import { FavouriteToggle } from './FavouriteToggle';
import { FieldAnchor } from './FieldAnchor';

export function PlaceSection(): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const getFieldOptions = useFieldOptions();
  const dismissKeyboard = useDeferredKeyboardDismiss();
  const [name, address, isToggled] = useWatch({
    control: form.control,
    name: ['placeName', 'placeAddress', 'favouriteToggles.place'],
  });

  function fillPlace({ label, detail }: FavouriteValues): void {
    setFieldValue(form, 'placeName', label);
    setFieldValue(form, 'placeAddress', detail);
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
            suggestionScope={{ kind: 'place', receiptId: form.getValues('id') }}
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
