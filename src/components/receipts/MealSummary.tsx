import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useFormat } from '@/hooks/ui/useFormat';
import type { MealValues, Receipt } from '@/interfaces/models';
import type { ForeignAmount } from '@/interfaces/revision';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';
import { formatForeignAmount } from '@/utils/money';
import { joinNames, listParticipants } from '@/utils/participants';

const MAX_NAME_COUNT = 3;

interface MealSummaryProps {
  values: MealValues & Pick<Receipt, 'totalCents' | 'tipCents'>;
  foreignAmount?: ForeignAmount | null;
  isOccasionHidden?: boolean;
}

function SummaryLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} color="mutedText" />
      <AppText numberOfLines={3} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

export function MealSummary({
  values,
  foreignAmount,
  isOccasionHidden,
}: MealSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatCents, formatDate, language } = useFormat();
  const { placeName, mealDate, occasion, totalCents, tipCents } = values;
  const dateAndTip = compact([
    formatDate(mealDate, 'weekdayDate'),
    tipCents && t('receipts.includedTip', { tip: formatCents(tipCents) }),
  ]);

  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <AppText role="heading" variant="section" numberOfLines={2} style={layout.fill}>
          {placeName}
        </AppText>
        <AppText variant="section">{formatCents((totalCents ?? 0) + (tipCents ?? 0))}</AppText>
      </View>
      <SummaryLine icon="calendar-outline" text={dateAndTip.join(' · ')} />
      {foreignAmount && (
        <SummaryLine
          icon="swap-horizontal"
          text={t('receipts.foreignBill', { amount: formatForeignAmount(foreignAmount, language) })}
        />
      )}
      {!isOccasionHidden && <SummaryLine icon="chatbubbles-outline" text={occasion} />}
      <SummaryLine
        icon="people-outline"
        text={joinNames(listParticipants(values), MAX_NAME_COUNT)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  line: { flexDirection: 'row', gap: spacing.sm },
});
