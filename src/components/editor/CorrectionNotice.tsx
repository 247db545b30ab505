import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useReceiptDetail } from '@/hooks/receipts/useReceipt';
import { spacing } from '@/styles/theme';

/** Says which revision is being corrected, and opens it. */
export function CorrectionNotice({ receiptId }: { receiptId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const revision = useReceiptDetail(receiptId).data?.revisions[0];
  if (!revision?.signedValues) return null;

  return (
    <Notice
      tone="info"
      icon="document-text-outline"
      message={t('editor.correctionOf', { revisionNumber: revision.revisionNumber })}
      action={{
        label: t('common.open'),
        onPress: () => navigation.navigate('Pdf', { revisionId: revision.id, isReplaced: true }),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg },
});
