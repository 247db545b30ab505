import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useReceiptDetail } from '@/hooks/receipts/useReceipt';
import { useAction } from '@/hooks/useAction';
import { deleteReceipt } from '@/services/receipts/deleteReceipt';

import { ConsequenceNotices } from './ConsequenceNotices';

interface DeleteSheetProps {
  receiptId: string;
  onClose: () => void;
}

function DeleteSheet({ receiptId, onClose }: DeleteSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: detail, isPending } = useReceiptDetail(receiptId);
  const deletion = useAction(
    async (services) => {
      await deleteReceipt(services, receiptId);
      navigation.goBack();
    },
    { receiptId },
  );
  if (isPending) return null;

  return (
    <ConfirmationSheet
      icon="trash-outline"
      tone="danger"
      title={t('receipts.deleteTitle')}
      message={t('receipts.deleteMessage')}
      confirmAction={{ label: t('common.delete'), onPress: deletion.runOnce }}
      isBusy={deletion.isPending}
      onClose={onClose}
    >
      {detail && <ConsequenceNotices action="delete" detail={detail} />}
    </ConfirmationSheet>
  );
}

/** Asks for confirmation, deletes the receipt and leaves the screen. */
export function DeleteReceiptButton({ receiptId }: { receiptId: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeleteSheet receiptId={receiptId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
