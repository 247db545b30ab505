import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { type FieldType, useFieldOptions } from '@/components/ui/useFieldOptions';
import { useValidatedForm } from '@/hooks/ui/useValidatedForm';
import { useAction } from '@/hooks/useAction';
import type { Favourite, FavouriteKind } from '@/interfaces/models';
import { favouriteSchemas, type FavouriteValues } from '@/schemas/favouriteSchema';
import { asValidationKey } from '@/schemas/fields';
import { buildFavourite, storeFavourite } from '@/services/favourites/favourites';
import type { Services } from '@/services/serviceContext';
import { showToast } from '@/stores/toastStore';

const FIELD_TYPES: Record<FavouriteKind, { labelType: FieldType; detailType?: FieldType }> = {
  person: { labelType: 'name', detailType: 'company' },
  place: { labelType: 'placeName', detailType: 'placeAddress' },
  occasion: { labelType: 'occasion' },
};

interface FavouriteSheetProps {
  kind: FavouriteKind;
  /** Absent when a favourite is added. */
  favourite?: Favourite;
  onDelete: (favourite: Favourite) => void;
  onClose: () => void;
}

export function FavouriteSheet({
  kind,
  favourite,
  onDelete,
  onClose,
}: FavouriteSheetProps): ReactElement {
  const { t } = useTranslation();
  const getFieldOptions = useFieldOptions();
  const { labelType, detailType } = FIELD_TYPES[kind];
  const form = useValidatedForm<FavouriteValues>({
    resolver: zodResolver(favouriteSchemas[kind]),
    defaultValues: { label: favourite?.label ?? '', detail: favourite?.detail ?? '' },
  });

  async function saveValues(services: Services, values: FavouriteValues): Promise<void> {
    const changedFavourite = favourite
      ? { ...favourite, ...values }
      : buildFavourite(services.system, { kind, ...values });
    if ((await storeFavourite(services, changedFavourite)) === 'duplicate') {
      return form.setError(
        'label',
        { message: asValidationKey('duplicateFavourite') },
        { shouldFocus: true },
      );
    }
    onClose();
    // An unused favourite sorts last, which can be out of view.
    if (!favourite) showToast(t('favourites.added', { label: values.label }));
  }

  const { runOnce: submitForm } = useAction((services) =>
    form.handleSubmit((values) => saveValues(services, values))(),
  );

  return (
    <FormSheet
      title={favourite ? t(`favourites.${kind}.edit`) : t(`favourites.${kind}.add`)}
      isDirty={form.formState.isDirty}
      submitAction={{ label: t('common.save'), onPress: submitForm }}
      secondaryAction={
        favourite && {
          label: t('common.delete'),
          onPress: () => {
            onClose();
            onDelete(favourite);
          },
        }
      }
      onClose={onClose}
    >
      <TextField
        {...getFieldOptions(labelType)}
        form={form}
        name="label"
        isLabelVisible
        autoFocus={!favourite}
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
