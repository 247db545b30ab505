import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFieldOptions } from '@/components/ui/useFieldOptions';
import { useEditorParams } from '@/hooks/editor/useEditorParams';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useDeferredKeyboardDismiss } from '@/hooks/ui/useDeferredKeyboardDismiss';
import type { FavouriteValues } from '@/schemas/favouriteSchema';

import { AutocompleteField } from './AutocompleteField';
import { FavouritePicker } from './FavouritePicker';
import { FavouriteToggle } from './FavouriteToggle';
import { FieldAnchor } from './FieldAnchor';

export function OccasionSection({ hasHostFields }: { hasHostFields: boolean }): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const { receiptId } = useEditorParams();
  const getFieldOptions = useFieldOptions();
  const dismissKeyboard = useDeferredKeyboardDismiss();
  const [occasion, isToggled] = useWatch({
    control: form.control,
    name: ['occasion', 'favouriteToggles.occasion'],
  });

  function fillOccasion({ label }: FavouriteValues): void {
    form.setValue('occasion', label);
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
            suggestionScope={{ kind: 'occasion', receiptId }}
            onSelect={fillOccasion}
            returnKeyType={hasHostFields ? 'next' : 'done'}
            onSubmitEditing={hasHostFields ? () => form.setFocus('hostName') : undefined}
          />
        </FieldAnchor>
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
