import { type ReactElement, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { useFieldOptions } from '@/components/ui/useFieldOptions';
import { useEditorParams } from '@/hooks/editor/useEditorParams';
import { useGuestForm } from '@/hooks/editor/useGuestForm';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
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
  const { receiptId } = useEditorParams();
  const participants = listParticipants(useReceiptFormContext().getValues());
  const { form, pastedPersons, submitAndClose, submitAndContinue } = useGuestForm(guest, onClose);
  const [name, company, isFavourite] = useWatch({
    control: form.control,
    name: ['name', 'company', 'isFavourite'],
  });
  const scrollViewRef = useRef<ScrollView>(null);
  const isNew = guest.id === undefined;
  const isList = pastedPersons.length > 0;

  function fillPerson(suggestion: Suggestion): void {
    form.setValue('name', suggestion.label, MARK_DIRTY_AND_VALIDATE);
    form.setValue('company', suggestion.detail, MARK_DIRTY_AND_VALIDATE);
    form.setValue('source', suggestion.source);
  }

  return (
    <FormSheet
      title={isNew ? t('guests.addTitle') : t('guests.editTitle')}
      isDirty={form.formState.isDirty}
      submitAction={{
        label: isList ? t('guests.addCount', { count: pastedPersons.length }) : t('common.done'),
        onPress: submitAndClose,
      }}
      secondaryAction={
        isNew && !isList ? { label: t('guests.next'), onPress: submitAndContinue } : undefined
      }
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
        name="name"
        // A single-line field would turn the line breaks of a pasted list into spaces.
        multiline
        scrollEnabled={false}
        isLabelVisible
        autoFocus={isNew}
        areChipsHidden
        suggestionScope={{
          kind: 'person',
          receiptId,
          excludedKeys: participants.map(buildPersonKey),
        }}
        onSelect={fillPerson}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('company')}
      />
      {isList && <Notice tone="info" message={t('guests.pastedList')} />}
      <AutocompleteField
        {...getFieldOptions('company')}
        form={form}
        name="company"
        isLabelVisible
        suggestionScope={{ kind: 'company', receiptId }}
        onSelect={(suggestion) =>
          form.setValue('company', suggestion.label, MARK_DIRTY_AND_VALIDATE)
        }
        // On a short screen, this makes room for the suggestions below the field.
        onFocusChange={(isFocused) => isFocused && scrollViewRef.current?.scrollToEnd()}
        returnKeyType="done"
        onSubmitEditing={submitAndClose}
      />
      <FavouriteToggle
        input={{ kind: 'person', label: name, detail: company }}
        label={t('guests.saveAsFavourite')}
        isOn={isFavourite}
        onChange={(isOn) => form.setValue('isFavourite', isOn)}
      />
    </FormSheet>
  );
}
