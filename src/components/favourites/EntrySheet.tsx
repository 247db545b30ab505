import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import type { Action } from '@/components/ui/LinkButton';
import { TextField } from '@/components/ui/TextField';
import { type FieldType, useFieldOptions } from '@/hooks/ui/useFieldOptions';
import { useAction } from '@/hooks/useAction';
import { favouriteSchemas, type FavouriteValues } from '@/schemas/favouriteSchema';
import type { ValidationKey } from '@/schemas/fields';

interface FormDefinition {
  schema: typeof favouriteSchemas.person;
  labelType: FieldType;
  detailType?: FieldType;
}

const FORMS = {
  host: { schema: favouriteSchemas.person, labelType: 'hostName', detailType: 'hostCompany' },
  person: { schema: favouriteSchemas.person, labelType: 'name', detailType: 'company' },
  place: { schema: favouriteSchemas.place, labelType: 'placeName', detailType: 'placeAddress' },
  occasion: { schema: favouriteSchemas.occasion, labelType: 'occasion' },
} satisfies Record<string, FormDefinition>;

interface EntrySheetProps {
  kind: keyof typeof FORMS;
  title: string;
  initialValues: FavouriteValues;
  secondaryAction?: Action;
  /** Resolves to the reason if it refuses `values`. Otherwise the sheet closes. */
  onSave: (values: FavouriteValues) => Promise<ValidationKey | null>;
  onClose: () => void;
}

/** The form for the host, a person, a place or an occasion. */
export function EntrySheet({
  kind,
  title,
  initialValues,
  secondaryAction,
  onSave,
  onClose,
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const getFieldOptions = useFieldOptions();
  const { schema, labelType, detailType }: FormDefinition = FORMS[kind];
  const form = useForm<FavouriteValues>({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
  });

  async function saveValues(values: FavouriteValues): Promise<void> {
    const error = await onSave(values);
    if (error) form.setError('label', { message: error }, { shouldFocus: true });
    else onClose();
  }
  const { runOnce: submitForm } = useAction(() => form.handleSubmit(saveValues)());

  return (
    <FormSheet
      title={title}
      isDirty={form.formState.isDirty}
      submitAction={{ label: t('common.save'), onPress: submitForm }}
      secondaryAction={secondaryAction}
      onClose={onClose}
    >
      <TextField
        {...getFieldOptions(labelType)}
        form={form}
        name="label"
        isLabelVisible
        autoFocus={initialValues.label === ''}
        returnKeyType={detailType ? 'next' : 'done'}
        onSubmitEditing={() => (detailType ? form.setFocus('detail') : submitForm())}
      />
      {detailType && (
        <TextField
          {...getFieldOptions(detailType)}
          form={form}
          name="detail"
          isLabelVisible
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      )}
    </FormSheet>
  );
}
