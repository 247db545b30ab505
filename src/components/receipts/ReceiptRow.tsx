import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useBreakpoints } from '@/hooks/ui/useBreakpoints';
import { useFormat } from '@/hooks/ui/useFormat';
import { describeMissingFields } from '@/i18n/describeMissingFields';
import type { ReceiptListItem } from '@/interfaces/models';
import { listFailingFields } from '@/schemas/receiptSchema';
import { layout } from '@/styles/layout';
import { type ColorName, colors, radii, spacing } from '@/styles/theme';
import { joinNames } from '@/utils/participants';
import { isCorrection, isEditable } from '@/utils/receiptStatus';

import { StatusBadge } from './StatusBadge';

function describeReceipt(t: TFunction, receipt: ReceiptListItem): string {
  if (receipt.status !== 'draft') return receipt.occasion;
  const failingFields = listFailingFields(receipt, receipt.pageStates);
  // A signed receipt that was reverted to a draft has no failing field.
  return describeMissingFields(t, failingFields.length > 0 ? failingFields : ['signature']);
}

function findRemark(
  t: TFunction,
  receipt: ReceiptListItem,
): { text: string; color: ColorName } | null {
  if (receipt.hasFailedUpload) return { text: t('receipts.uploadFailed'), color: 'danger' };
  return isCorrection(receipt) ? { text: t('receipts.correction'), color: 'info' } : null;
}

export function ReceiptRow({ receipt }: { receipt: ReceiptListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isNarrow } = useBreakpoints();
  const { formatCents, formatDate } = useFormat();
  const { id, status, mealDate, totalCents } = receipt;
  const title = receipt.placeName || t('receipts.noPlace');
  const description = describeReceipt(t, receipt);
  const total = totalCents === null ? '' : formatCents(totalCents);
  const remark = findRemark(t, receipt);
  const totalText = <AppText variant="bodyStrong">{total}</AppText>;
  const remarkOrGuests = (
    <AppText
      variant="caption"
      color={remark?.color ?? 'mutedText'}
      numberOfLines={1}
      style={layout.shrink}
    >
      {remark?.text ?? joinNames(receipt.guests, 1)}
    </AppText>
  );

  return (
    <Touchable
      aria-label={[
        title,
        formatDate(mealDate, 'date'),
        total,
        t(`status.${status}`),
        description,
        remark?.text,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate(isEditable(status) ? 'Editor' : 'Detail', { receiptId: id })
      }
      style={styles.row}
    >
      <View style={styles.dateTile}>
        <AppText variant="section" isCompact>
          {formatDate(mealDate, 'day')}
        </AppText>
        <AppText variant="tile" color="mutedText" isCompact style={styles.month}>
          {formatDate(mealDate, 'month')}
        </AppText>
      </View>
      <View style={layout.fill}>
        <View style={layout.row}>
          <AppText
            variant="bodyStrong"
            color={receipt.placeName ? 'text' : 'mutedText'}
            numberOfLines={1}
            style={layout.fill}
          >
            {title}
          </AppText>
          {!isNarrow && totalText}
        </View>
        <AppText variant="caption" color="mutedText" numberOfLines={status === 'draft' ? 2 : 1}>
          {description}
        </AppText>
        {isNarrow && remark && remarkOrGuests}
        <View style={[layout.row, styles.lastLine]}>
          {isNarrow ? totalText : remarkOrGuests}
          <StatusBadge status={status} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  dateTile: {
    alignItems: 'center',
    minWidth: 46,
    padding: 6,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceMuted,
  },
  month: { marginTop: -3 },
  lastLine: { justifyContent: 'space-between' },
});
