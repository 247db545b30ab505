import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useFieldOptions } from '@/components/ui/useFieldOptions';
import { useValidatedForm } from '@/hooks/ui/useValidatedForm';
import { useAction } from '@/hooks/useAction';
import { type EditableSetting, settingSchemas } from '@/schemas/settingsSchema';
import { changeSettings } from '@/services/settings';

interface SettingSheetProps {
  setting: EditableSetting;
  initialValue: string;
  onClose: () => void;
}

export function SettingSheet({ setting, initialValue, onClose }: SettingSheetProps): ReactElement {
  const { t } = useTranslation();
  const fieldOptions = useFieldOptions()(setting);
  const form = useValidatedForm<{ value: string }>({
    resolver: zodResolver(z.object({ value: settingSchemas[setting] })),
    defaultValues: { value: initialValue },
  });
  const { runOnce: submitForm } = useAction((services) =>
    form.handleSubmit(async ({ value }) => {
      await changeSettings(services, { [setting]: value });
      onClose();
    })(),
  );

  return (
    <FormSheet
      title={fieldOptions.label}
      isDirty={form.formState.isDirty}
      submitAction={{ label: t('common.save'), onPress: submitForm }}
      onClose={onClose}
    >
      <TextField
        {...fieldOptions}
        form={form}
        name="value"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <AppText variant="caption" color="mutedText">
        {t(`settings.${setting}.description`)}
      </AppText>
    </FormSheet>
  );
}
