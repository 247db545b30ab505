import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { RECEIPT_STATUSES } from '@/interfaces/models';
import { useReceiptFilterStore } from '@/stores/receiptFilterStore';

export const StatusFilter = memo(function StatusFilter(): ReactElement {
  const { t } = useTranslation();
  const selectedStatus = useReceiptFilterStore(({ status }) => status);
  const setStatus = useReceiptFilterStore((state) => state.setStatus);
  return (
    <ChipRow isOnHeader>
      {[null, ...RECEIPT_STATUSES].map((status) => (
        <Button
          key={status}
          role="radio"
          aria-checked={status === selectedStatus}
          variant={status === selectedStatus ? 'primary' : 'onHeader'}
          isSmall
          label={status ? t(`status.${status}`) : t('receipts.all')}
          onPress={() => setStatus(status)}
        />
      ))}
    </ChipRow>
  );
});
