import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useReceiptFormContext } from '@/hooks/editor/useReceiptForm';

import { HostSheet } from './HostSheet';

export function HostRow(): ReactElement {
  const { t } = useTranslation();
  const form = useReceiptFormContext();
  const [name, company] = useWatch({ control: form.control, name: ['hostName', 'hostCompany'] });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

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
      {isSheetOpen && <HostSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
