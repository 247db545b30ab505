import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { deleteReceipt } from '@/services/receipts/deleteReceipt';

interface DeleteReceiptButtonProps {
  receiptId: string;
  onDeleted?: () => void;
}

/** Asks for confirmation, deletes the receipt and leaves the screen. */
export function DeleteReceiptButton({
  receiptId,
  onDeleted,
}: DeleteReceiptButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletion = useAction(
    async (services) => {
      await deleteReceipt(services, receiptId);
      onDeleted?.();
      navigation.goBack();
    },
    { receiptId },
  );

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          icon="trash-outline"
          tone="danger"
          title={t('receipts.deleteTitle')}
          message={t('receipts.deleteMessage')}
          confirmAction={{ label: t('common.delete'), onPress: deletion.runOnce }}
          isBusy={deletion.isPending}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
