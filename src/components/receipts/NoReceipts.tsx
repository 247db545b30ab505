import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { useRestoreBackup } from '@/hooks/backup/useBackup';
import { useCreateReceipt } from '@/hooks/receipts/useCreateReceipt';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import { colors, radii, spacing } from '@/styles/theme';

export function NoReceipts(): ReactElement {
  const { t } = useTranslation();
  const { isShort } = useBreakpoints();
  const createReceipt = useCreateReceipt();
  const restoreBackup = useRestoreBackup();
  return (
    <EmptyState
      illustration={
        isShort ? (
          'receipt-outline'
        ) : (
          <View style={styles.ring}>
            <View style={styles.circle}>
              <Logo size={86} />
            </View>
          </View>
        )
      }
      title={t('receipts.emptyTitle')}
      message={t('receipts.emptyMessage')}
    >
      <Button icon="add" label={t('receipts.new')} onPress={createReceipt} />
      <Button
        variant="plain"
        isSmall
        icon="refresh"
        label={t('backup.restore')}
        onPress={restoreBackup}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  ring: { padding: spacing.md, borderRadius: radii.round, backgroundColor: colors.accentTint },
  circle: { padding: spacing.xxl, borderRadius: radii.round, backgroundColor: colors.header },
});
