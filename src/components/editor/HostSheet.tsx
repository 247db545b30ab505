import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useFieldOptions } from '@/components/ui/useFieldOptions';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import { useValidatedForm } from '@/hooks/ui/useValidatedForm';
import type { Person } from '@/interfaces/models';
import { personSchema } from '@/schemas/favouriteSchema';
import { asValidationKey } from '@/schemas/fields';
import { includesPerson } from '@/utils/participants';

export function HostSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const getFieldOptions = useFieldOptions();
  const receiptForm = useReceiptFormContext();
  const { hostName, hostCompany, guests } = receiptForm.getValues();
  const form = useValidatedForm<Person>({
    resolver: zodResolver(personSchema),
    defaultValues: { name: hostName, company: hostCompany },
  });

  function saveHost(host: Person): void {
    if (includesPerson(guests, host)) {
      return form.setError(
        'name',
        { message: asValidationKey('duplicateParticipant') },
        { shouldFocus: true },
      );
    }
    receiptForm.setValue('hostName', host.name);
    receiptForm.setValue('hostCompany', host.company);
    onClose();
  }

  const submitForm = (): void => void form.handleSubmit(saveHost)();

  return (
    <FormSheet
      title={t('guests.host')}
      isDirty={form.formState.isDirty}
      submitAction={{ label: t('common.save'), onPress: submitForm }}
      onClose={onClose}
    >
      <TextField
        {...getFieldOptions('hostName')}
        form={form}
        name="name"
        isLabelVisible
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('company')}
      />
      <TextField
        {...getFieldOptions('hostCompany')}
        form={form}
        name="company"
        isLabelVisible
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
