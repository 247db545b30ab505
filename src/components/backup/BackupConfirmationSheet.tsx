import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import type { Backup } from '@/interfaces/backup';
import { confirmBackup } from '@/services/backup/createBackup';

interface BackupConfirmationSheetProps {
  backup: Backup;
  onClose: () => void;
}

/** The share sheet does not report whether the archive was saved. */
export function BackupConfirmationSheet({
  backup,
  onClose,
}: BackupConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useAction(async (services) => {
    await confirmBackup(services, backup);
    onClose();
  });

  return (
    <ConfirmationSheet
      icon="help"
      title={t('backup.savedQuestion.title')}
      message={t('backup.savedQuestion.message')}
      confirmAction={{ label: t('backup.savedQuestion.yes'), onPress: confirmation.runOnce }}
      declineAction={{ label: t('backup.savedQuestion.no'), onPress: onClose }}
      onClose={onClose}
    >
      {backup.omittedFileCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t('backup.omittedFiles', { count: backup.omittedFileCount })}
        />
      )}
    </ConfirmationSheet>
  );
}
