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

interface SummaryLineProps {
  icon: IconName;
  text: string;
  detail?: string;
}

function SummaryLine({ icon, text, detail }: SummaryLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} color="mutedText" />
      <View style={styles.texts}>
        <AppText numberOfLines={3} style={styles.text}>
          {text}
        </AppText>
        {detail !== undefined && (
          <AppText color="mutedText" style={styles.text}>
            {detail}
          </AppText>
        )}
      </View>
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

  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <AppText role="heading" variant="section" numberOfLines={2} style={layout.fill}>
          {placeName}
        </AppText>
        <AppText variant="section">{formatCents((totalCents ?? 0) + (tipCents ?? 0))}</AppText>
      </View>
      <SummaryLine
        icon="calendar-outline"
        text={formatDate(mealDate, 'weekdayDate')}
        detail={tipCents ? t('receipts.includedTip', { tip: formatCents(tipCents) }) : undefined}
      />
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
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  text: { flexShrink: 1 },
});
