import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Receipt } from '@/interfaces/models';

/** Names the receipts that the month still lacks, and opens the first. */
export function UnsignedNotice({ receipts }: { receipts: Receipt[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const [firstReceipt] = receipts;
  if (!firstReceipt) return null;

  const names = receipts
    .map(
      ({ placeName, mealDate }) =>
        `${placeName || t('status.draft')} (${formatDate(mealDate, 'dayMonth')})`,
    )
    .join(', ');
  return (
    <Notice
      tone="warning"
      icon="create-outline"
      message={t('month.unsigned', { count: receipts.length, names })}
      action={{
        label: t('common.open'),
        onPress: () => navigation.navigate('Editor', { receiptId: firstReceipt.id }),
      }}
    />
  );
}
