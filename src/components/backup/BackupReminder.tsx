import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useBackupStatus, useCreateBackup } from '@/hooks/backup/useBackup';
import { useAction } from '@/hooks/useAction';
import { dismissBackupReminder } from '@/services/backup/backupStatus';

export function BackupReminder({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const status = useBackupStatus();
  const createBackup = useCreateBackup();
  const dismissal = useAction(dismissBackupReminder);
  if (!status?.isReminderDue) return null;

  return (
    <Notice
      tone="info"
      icon="save-outline"
      message={t('backup.reminder', { receiptCount: status.missingCount })}
      action={{ label: t('backup.create'), onPress: createBackup }}
      onDismiss={dismissal.runOnce}
      style={style}
    />
  );
}
