import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chevron } from '@/components/ui/Chevron';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useBackupStatus, useCreateBackup, useRestoreBackup } from '@/hooks/backup/useBackup';
import { useFormat } from '@/hooks/ui/useFormat';
import type { BackupStatus } from '@/services/backup/backupStatus';
import { spacing } from '@/styles/theme';

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const status = useBackupStatus();
  const createBackup = useCreateBackup();
  const restoreBackup = useRestoreBackup();

  function describeStatus({ lastBackupAt, missingCount }: BackupStatus): string {
    return lastBackupAt
      ? t('backup.last', { date: formatDate(lastBackupAt, 'date'), count: missingCount })
      : t('backup.never');
  }

  return (
    <>
      <SectionTitle title={t('backup.section')} />
      <Card hasRows>
        <ListRow
          leading={<Avatar icon="save-outline" />}
          title={t('backup.create')}
          subtitle={status && describeStatus(status)}
          trailing={<Chevron />}
          onPress={createBackup}
        />
        <Divider />
        <ListRow
          leading={<Avatar icon="refresh" />}
          title={t('backup.restore')}
          subtitle={t('backup.restoreHint')}
          trailing={<Chevron />}
          onPress={restoreBackup}
        />
      </Card>
      <AppText variant="caption" color="mutedText" style={styles.hint}>
        {t('backup.hint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
