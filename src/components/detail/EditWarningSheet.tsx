import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsequenceNotices } from '@/components/receipts/ConsequenceNotices';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useAction } from '@/hooks/useAction';
import type { ReceiptDetail } from '@/services/receipts/receiptDetail';
import { revertReceiptToDraft } from '@/services/receipts/revertReceipt';

interface EditWarningSheetProps {
  detail: ReceiptDetail;
  onClose: () => void;
}

export function EditWarningSheet({ detail, onClose }: EditWarningSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const receiptId = detail.receipt.id;
  const revert = useAction(
    async (services) => {
      await revertReceiptToDraft(services, receiptId);
      navigation.dispatch(StackActions.replace('Editor', { receiptId }));
    },
    { receiptId },
  );
  return (
    <ConfirmationSheet
      icon="pencil"
      tone="warning"
      title={t('detail.editTitle')}
      message={t('detail.editMessage')}
      confirmAction={{ label: t('common.edit'), onPress: revert.runOnce }}
      isBusy={revert.isPending}
      onClose={onClose}
    >
      <ConsequenceNotices action="edit" detail={detail} />
    </ConfirmationSheet>
  );
}
