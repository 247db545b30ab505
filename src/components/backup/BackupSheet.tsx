import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { setBackupState, useBackupStore } from '@/stores/backupStore';

import { BackupConfirmationSheet } from './BackupConfirmationSheet';
import { BackupProgressSheet } from './BackupProgressSheet';
import { RestoreResultSheet } from './RestoreResultSheet';

function closeSheet(): void {
  setBackupState(null);
}

export function BackupSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { state } = useBackupStore();

  switch (state?.step) {
    case undefined:
      return null;
    case 'running':
      return <BackupProgressSheet {...state} />;
    case 'unconfirmed':
      return <BackupConfirmationSheet backup={state.backup} onClose={closeSheet} />;
    case 'restored':
      return <RestoreResultSheet result={state.result} onClose={closeSheet} />;
    case 'failed':
      return (
        <ConfirmationSheet
          icon="alert-circle-outline"
          tone="warning"
          title={t(`backup.failedTitle.${state.operation}`)}
          message={t('backup.failedMessage', { cause: t(`backup.failure.${state.failure}`) })}
          confirmAction={{ label: t('common.close'), onPress: closeSheet }}
          declineAction={null}
          onClose={closeSheet}
        />
      );
  }
}
