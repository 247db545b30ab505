import { zodResolver } from '@hookform/resolvers/zod';
import omit from 'lodash/omit';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MAX_GUEST_COUNT } from '@/constants/limits';
import { useValidatedForm } from '@/hooks/ui/useValidatedForm';
import { type Guest, GUEST_SOURCES, type Person } from '@/interfaces/models';
import { isValidPerson, personSchema } from '@/schemas/favouriteSchema';
import type { ValidationKey } from '@/schemas/fields';
import { showToast } from '@/stores/toastStore';
import {
  buildPersonKey,
  includesPerson,
  listParticipants,
  parsePersonLines,
} from '@/utils/participants';
import { cleanText } from '@/utils/text';

import { useGuestActions } from './useGuestActions';
import { useReceiptFormContext } from './useReceiptForm';

const guestFormSchema = personSchema.extend({
  source: z.enum(GUEST_SOURCES),
  isFavourite: z.boolean(),
});

type GuestFormValues = z.infer<typeof guestFormSchema>;

interface GuestForm {
  form: UseFormReturn<GuestFormValues>;
  /** The persons of a list that was pasted as the name. Empty for an ordinary name. */
  pastedPersons: Person[];
  submitAndClose: () => void;
  /** Adds the guest, keeps the company and returns the focus to the name. */
  submitAndContinue: () => void;
}

function listPastedPersons(nameText: string, defaultCompany: string): Person[] {
  const persons = parsePersonLines(nameText);
  const isList = persons.length > 1 || persons.some(({ company }) => company !== '');
  return isList
    ? persons.map(({ name, company }) => ({ name, company: company || cleanText(defaultCompany) }))
    : [];
}

/** An `initialGuest` with an id is edited. Any other one prefills a new guest. */
export function useGuestForm(initialGuest: Partial<Guest>, onClose: () => void): GuestForm {
  const { t } = useTranslation();
  const { saveGuest } = useGuestActions();
  const receiptForm = useReceiptFormContext();
  const { id, name = '', company = '', source = 'manual' } = initialGuest;
  const isFavourite =
    id !== undefined && receiptForm.getValues('favouriteToggles.guestIds').includes(id);
  const [hasAddedGuest, setHasAddedGuest] = useState(false);
  const form = useValidatedForm<GuestFormValues>({
    resolver: zodResolver(guestFormSchema),
    defaultValues: { name, company, source, isFavourite },
  });
  const [nameText, companyText] = useWatch({ control: form.control, name: ['name', 'company'] });
  const pastedPersons = id === undefined ? listPastedPersons(nameText, companyText) : [];

  function showError(error: ValidationKey): void {
    form.setError('name', { message: error }, { shouldFocus: true });
  }

  function submitGuest(onSaved: (values: GuestFormValues) => void): void {
    void form.handleSubmit((values) => {
      const error = saveGuest({ ...omit(values, 'isFavourite'), id }, values.isFavourite);
      if (error) showError(error);
      else onSaved(values);
    })();
  }

  /** Adds all or none. A person who is on the receipt already is skipped. */
  function submitPastedPersons(): void {
    const entry = receiptForm.getValues();
    const newPersons = uniqBy(pastedPersons, buildPersonKey).filter(
      (person) => !includesPerson(listParticipants(entry), person),
    );
    if (!newPersons.every(isValidPerson)) return showError('guestInvalid');
    if (entry.guests.length + newPersons.length > MAX_GUEST_COUNT)
      return showError('tooManyGuests');

    for (const person of newPersons)
      saveGuest({ ...person, source: 'manual' }, form.getValues('isFavourite'));
    onClose();
  }

  function startNextGuest(savedValues: GuestFormValues): void {
    setHasAddedGuest(true);
    showToast(t('guests.added', { name: savedValues.name }));
    form.setFocus('name');
    form.reset({ ...savedValues, name: '', source: 'manual' }, { keepFieldsRef: true });
  }

  return {
    form,
    pastedPersons,
    submitAndContinue: () => submitGuest(startNextGuest),
    submitAndClose() {
      if (pastedPersons.length > 0) submitPastedPersons();
      // After "Next guest", an empty name means that there is no further guest.
      else if (hasAddedGuest && nameText.trim() === '') onClose();
      else submitGuest(onClose);
    },
  };
}
