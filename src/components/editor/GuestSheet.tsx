import { type ReactElement, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { useGuestForm } from '@/hooks/editor/useGuestForm';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useFieldOptions } from '@/hooks/ui/useFieldOptions';
import type { Guest, Suggestion } from '@/interfaces/models';
import { useServices } from '@/providers/ServicesProvider';
import { buildPersonKey, listParticipants } from '@/utils/participants';

import { AutocompleteField } from './AutocompleteField';
import { FavouriteToggle } from './FavouriteToggle';

const MARK_DIRTY_AND_VALIDATE = { shouldDirty: true, shouldValidate: true };

export interface GuestSheetOptions {
  guest: Partial<Guest>;
  isContactsDenied?: boolean;
}

interface GuestSheetProps extends GuestSheetOptions {
  onClose: () => void;
}

export function GuestSheet({ guest, isContactsDenied, onClose }: GuestSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const getFieldOptions = useFieldOptions();
  const receipt = useReceiptFormContext().getValues();
  const { form, submitAndClose, submitAndContinue } = useGuestForm(guest, onClose);
  const [label, detail, isFavourite] = useWatch({
    control: form.control,
    name: ['label', 'detail', 'isFavourite'],
  });
  const scrollViewRef = useRef<ScrollView>(null);
  const isNew = guest.id === undefined;

  function fillPerson(suggestion: Suggestion): void {
    form.setValue('label', suggestion.label, MARK_DIRTY_AND_VALIDATE);
    form.setValue('detail', suggestion.detail, MARK_DIRTY_AND_VALIDATE);
    form.setValue('source', suggestion.source);
  }

  return (
    <FormSheet
      title={isNew ? t('guests.addTitle') : t('guests.editTitle')}
      isDirty={form.formState.isDirty}
      submitAction={{ label: t('common.done'), onPress: submitAndClose }}
      secondaryAction={isNew ? { label: t('guests.next'), onPress: submitAndContinue } : undefined}
      scrollViewRef={scrollViewRef}
      onClose={onClose}
    >
      {isContactsDenied && (
        <Notice
          tone="info"
          message={t('guests.contactsDenied')}
          action={{ label: t('common.openSettings'), onPress: system.openAppSettings }}
        />
      )}
      <AutocompleteField
        {...getFieldOptions('name')}
        form={form}
        name="label"
        isLabelVisible
        autoFocus={isNew}
        areChipsHidden
        suggestionScope={{
          kind: 'person',
          receiptId: receipt.id,
          excludedKeys: listParticipants(receipt).map(buildPersonKey),
        }}
        onSelect={fillPerson}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('detail')}
      />
      <AutocompleteField
        {...getFieldOptions('company')}
        form={form}
        name="detail"
        isLabelVisible
        suggestionScope={{ kind: 'company', receiptId: receipt.id }}
        onSelect={(suggestion) => form.setValue('detail', suggestion.label, MARK_DIRTY_AND_VALIDATE)}
        // On a short screen, this makes room for the suggestions below the field.
        onFocusChange={(isFocused) => isFocused && scrollViewRef.current?.scrollToEnd()}
        returnKeyType="done"
        onSubmitEditing={submitAndClose}
      />
      <FavouriteToggle
        input={{ kind: 'person', label, detail }}
        label={t('guests.saveAsFavourite')}
        isOn={isFavourite}
        onChange={(isOn) => form.setValue('isFavourite', isOn)}
      />
    </FormSheet>
  );
}
