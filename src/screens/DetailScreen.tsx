import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailBody } from '@/components/detail/DetailBody';
import { EditWarningSheet } from '@/components/detail/EditWarningSheet';
import { DeleteReceiptButton } from '@/components/receipts/DeleteReceiptButton';
import { StatusBadge } from '@/components/receipts/StatusBadge';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { StackHeader } from '@/components/ui/StackHeader';
import { useReceiptDetail } from '@/hooks/receipts/useReceipt';
import type { ScreenProps } from '@/navigation/routes';
import type { ReceiptDetail } from '@/services/receipts/receiptDetail';

function DetailContent({ detail }: { detail: ReceiptDetail }): ReactElement {
  const { t } = useTranslation();
  const [isEditSheetOpen, setIsEditSheetOpen] = useState(false);
  const { receipt, currentRevision } = detail;

  return (
    <>
      <StackHeader
        title={t('detail.title')}
        badge={<StatusBadge status={receipt.status} />}
        actions={
          <>
            <IconButton
              icon="pencil"
              label={t('common.edit')}
              onPress={() => setIsEditSheetOpen(true)}
            />
            <DeleteReceiptButton receiptId={receipt.id} />
          </>
        }
      />
      {currentRevision && <DetailBody detail={detail} revision={currentRevision} />}
      {isEditSheetOpen && (
        <EditWarningSheet detail={detail} onClose={() => setIsEditSheetOpen(false)} />
      )}
    </>
  );
}

export function DetailScreen({ route }: ScreenProps<'Detail'>): ReactElement {
  const query = useReceiptDetail(route.params.receiptId);

  return <ScreenLoader query={query}>{(detail) => <DetailContent detail={detail} />}</ScreenLoader>;
}
