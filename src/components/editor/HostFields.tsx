import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { useFieldOptions } from '@/components/ui/useFieldOptions';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';

import { FieldAnchor } from './FieldAnchor';

/** Replaces the host row on a receipt that was opened without a host. */
export function HostFields(): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const getFieldOptions = useFieldOptions();
  return (
    <FieldAnchor fields={['hostName', 'hostCompany']}>
      <AppText variant="captionStrong">{t('guests.host')}</AppText>
      <TextField
        {...getFieldOptions('hostName')}
        form={form}
        name="hostName"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('hostCompany')}
      />
      <TextField
        {...getFieldOptions('hostCompany')}
        form={form}
        name="hostCompany"
        returnKeyType="done"
      />
      <AppText variant="captionStrong">{t('guests.title')}</AppText>
    </FieldAnchor>
  );
}
