import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EntrySheet } from '@/components/favourites/EntrySheet';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { setFieldValue, useReceiptFormContext } from '@/hooks/editor/useReceiptForm';
import type { FavouriteValues } from '@/schemas/favouriteSchema';
import type { ValidationKey } from '@/schemas/fields';
import { includesPerson, toPerson } from '@/utils/participants';

export function HostRow(): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const [name, company] = useWatch({ control: form.control, name: ['hostName', 'hostCompany'] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function saveHost(values: FavouriteValues): Promise<ValidationKey | null> {
    if (includesPerson(form.getValues('guests'), toPerson(values))) return 'duplicateParticipant';
    setFieldValue(form, 'hostName', values.label);
    setFieldValue(form, 'hostCompany', values.detail);
    return null;
  }

  return (
    <>
      <ListRow
        aria-label={[t('guests.host'), name, company].filter(Boolean).join(', ')}
        leading={<Avatar name={name} tone="inverse" />}
        title={name}
        subtitle={company}
        trailing={<Badge tone="neutral" label={t('guests.host')} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <EntrySheet
          kind="host"
          title={t('guests.host')}
          initialValues={{ label: name, detail: company }}
          onSave={saveHost}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
