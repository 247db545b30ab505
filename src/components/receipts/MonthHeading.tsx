import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LinkButton } from '@/components/ui/LinkButton';
import { useFormat } from '@/hooks/ui/useFormat';
import type { MonthTotals } from '@/interfaces/models';
import { isFilterActive, useReceiptFilterStore } from '@/stores/receiptFilterStore';
import { layout } from '@/styles/layout';
import { colors, radii, spacing } from '@/styles/theme';

interface MonthHeadingProps {
  month: string;
  totals: MonthTotals;
}

export function MonthHeading({
  month,
  totals: { signedCount, totalCents },
}: MonthHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatCents, formatDate } = useFormat();
  const navigation = useNavigation();
  const isFiltered = useReceiptFilterStore(isFilterActive);
  const title = formatDate(month, 'monthYear');
  const figures = { signedCount, total: formatCents(totalCents) };

  return (
    <View style={[layout.row, styles.heading]}>
      <View style={layout.fill}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {signedCount > 0 && (
          <AppText variant="caption" color="mutedText">
            {isFiltered ? t('month.unfilteredTotals', figures) : t('month.totals', figures)}
          </AppText>
        )}
      </View>
      {signedCount > 0 && (
        <LinkButton
          icon="paper-plane-outline"
          label={t('month.send')}
          aria-label={t('month.sendMonth', { month: title })}
          onPress={() => navigation.navigate('Month', { month })}
          style={styles.sendButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingLeft: spacing.xs },
  sendButton: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
