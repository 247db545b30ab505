import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      icon="alert-circle-outline"
      tone="danger"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmAction={{ label: t('discard.confirm'), onPress: onDiscard }}
      declineAction={{ label: t('discard.cancel'), onPress: onClose }}
      onClose={onClose}
    />
  );
}
