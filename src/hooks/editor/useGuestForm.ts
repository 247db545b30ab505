import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type Guest, GUEST_SOURCES } from '@/interfaces/models';
import { favouriteSchemas } from '@/schemas/favouriteSchema';
import { showToast } from '@/stores/toastStore';
import { toPerson } from '@/utils/participants';

import { useGuestActions } from './useGuestActions';
import { useReceiptFormContext } from './useReceiptForm';

const guestFormSchema = favouriteSchemas.person.extend({
  source: z.enum(GUEST_SOURCES),
  isFavourite: z.boolean(),
});

type GuestFormValues = z.infer<typeof guestFormSchema>;

interface GuestForm {
  form: UseFormReturn<GuestFormValues>;
  submitAndClose: () => void;
  /** Adds the guest, keeps the company and returns the focus to the name. */
  submitAndContinue: () => void;
}

/** An `initialGuest` with an id is edited. Any other one prefills a new guest. */
export function useGuestForm(initialGuest: Partial<Guest>, onClose: () => void): GuestForm {
  const { t } = useTranslation();
  const { saveGuest } = useGuestActions();
  const toggledIds = useReceiptFormContext().getValues('favouriteToggles.guestIds');
  const { id, name = '', company = '', source = 'manual' } = initialGuest;
  const [hasAddedGuest, setHasAddedGuest] = useState(false);
  const form = useForm<GuestFormValues>({
    resolver: zodResolver(guestFormSchema),
    defaultValues: {
      label: name,
      detail: company,
      source,
      isFavourite: id !== undefined && toggledIds.includes(id),
    },
  });

  function submitGuest(onSaved: (values: GuestFormValues) => void): void {
    void form.handleSubmit((values) => {
      const error = saveGuest(
        { ...toPerson(values), id, source: values.source },
        values.isFavourite,
      );
      if (error) form.setError('label', { message: error }, { shouldFocus: true });
      else onSaved(values);
    })();
  }

  function startNextGuest(savedValues: GuestFormValues): void {
    setHasAddedGuest(true);
    showToast(t('guests.added', { name: savedValues.label }));
    form.setFocus('label');
    form.reset({ ...savedValues, label: '', source: 'manual' }, { keepFieldsRef: true });
  }

  return {
    form,
    submitAndContinue: () => submitGuest(startNextGuest),
    submitAndClose() {
      // After "Next guest", an empty name means that there is no further guest.
      if (hasAddedGuest && form.getValues('label').trim() === '') onClose();
      else submitGuest(onClose);
    },
  };
}
