import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { setFieldValue, useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useDeferredKeyboardDismiss } from '@/hooks/ui/useDeferredKeyboardDismiss';
import { useFieldOptions } from '@/hooks/ui/useFieldOptions';
import type { FavouriteValues } from '@/schemas/favouriteSchema';
import { isVagueOccasion } from '@/utils/hints';

import { AutocompleteField } from './AutocompleteField';
import { FavouritePicker } from './FavouritePicker';
import { FavouriteToggle } from './FavouriteToggle';
import { FieldAnchor } from './FieldAnchor';

export function OccasionSection({ hasHostFields }: { hasHostFields: boolean }): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const getFieldOptions = useFieldOptions();
  const dismissKeyboard = useDeferredKeyboardDismiss();
  const [occasion, isToggled] = useWatch({
    control: form.control,
    name: ['occasion', 'favouriteToggles.occasion'],
  });

  function fillOccasion({ label }: FavouriteValues): void {
    setFieldValue(form, 'occasion', label);
    dismissKeyboard();
  }

  return (
    <>
      <SectionTitle
        title={t('fields.occasion')}
        trailing={<FavouritePicker kind="occasion" onSelect={fillOccasion} />}
      />
      <Card>
        <FieldAnchor fields={['occasion']}>
          <AutocompleteField
            {...getFieldOptions('occasion')}
            form={form}
            name="occasion"
            suggestionScope={{ kind: 'occasion', receiptId: form.getValues('id') }}
            onSelect={fillOccasion}
            returnKeyType={hasHostFields ? 'next' : 'done'}
            onSubmitEditing={hasHostFields ? () => form.setFocus('hostName') : undefined}
          />
        </FieldAnchor>
        {isVagueOccasion(occasion) && (
          <Notice tone="warning" message={t('editor.genericOccasionHint')} />
        )}
        {occasion !== '' && (
          <FavouriteToggle
            input={{ kind: 'occasion', label: occasion, detail: '' }}
            label={t('editor.addToFavourites')}
            isOn={isToggled}
            onChange={(isOn) => form.setValue('favouriteToggles.occasion', isOn)}
          />
        )}
      </Card>
    </>
  );
}
