import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CheckMark } from '@/components/ui/CheckMark';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/ui/useFormat';
import { findDelivery, type MonthRevision } from '@/services/sending/monthOverview';
import { spacing } from '@/styles/theme';
import { isSent } from '@/utils/receiptStatus';

interface MonthRowProps {
  revision: MonthRevision;
  isSelected: boolean;
  onToggle: () => void;
}

export function MonthRow({ revision, isSelected, onToggle }: MonthRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatCents, formatDate } = useFormat();
  const navigation = useNavigation();
  const { receiptId, revisionNumber, dispatches, pdfFile } = revision;
  const { placeName, mealDate, totalCents, tipCents } = revision.signedValues;

  function describeState(): string {
    if (pdfFile.fault) return t(`dispatch.error.${pdfFile.fault}`);
    const delivery = findDelivery(revision);
    if (delivery)
      return t(`month.sent.${delivery.channel}`, { date: formatDate(delivery.at, 'dayMonth') });
    const pendingDispatch = dispatches.find(({ status }) => status === 'pending');
    if (pendingDispatch)
      return t(
        `dispatch.progress.${pendingDispatch.channel === 'dropbox' ? 'queued' : 'unconfirmed'}`,
      );
    if (isSent(revision.id, dispatches)) return t('month.sent.print');
    return revisionNumber > 1
      ? t('month.revisionUnsent', { revisionNumber })
      : t('detail.noHistoryTitle');
  }

  const subtitle = `${formatDate(mealDate, 'dayMonth')} · ${describeState()}`;
  const content = {
    style: styles.row,
    title: placeName,
    subtitle,
    'aria-label': [placeName, subtitle, formatCents(totalCents)].join(', '),
    trailing: (
      <View style={styles.amounts}>
        <AppText variant="bodyStrong">{formatCents(totalCents)}</AppText>
        {tipCents > 0 && (
          <AppText variant="caption" color="mutedText">
            + {formatCents(tipCents)}
          </AppText>
        )}
      </View>
    ),
  };

  if (pdfFile.fault) {
    return (
      <ListRow
        {...content}
        leading={<Icon name="alert-circle" size={28} color="danger" />}
        onPress={() => navigation.navigate('Detail', { receiptId })}
      />
    );
  }
  return (
    <ListRow
      {...content}
      role="checkbox"
      aria-checked={isSelected}
      leading={<CheckMark isChecked={isSelected} />}
      onPress={onToggle}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  amounts: { alignItems: 'flex-end' },
});
