import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useFormat } from '@/hooks/ui/useFormat';
import type { Receipt } from '@/interfaces/models';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';
import { joinNames, listParticipants } from '@/utils/participants';

function SummaryLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={18} color="mutedText" />
      <AppText numberOfLines={2} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

export function SigningSummary({ receipt }: { receipt: Receipt }): ReactElement {
  const { formatCents, formatDate } = useFormat();
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <AppText variant="section" numberOfLines={1} style={layout.fill}>
          {receipt.placeName}
        </AppText>
        <AppText variant="section">
          {formatCents((receipt.totalCents ?? 0) + (receipt.tipCents ?? 0))}
        </AppText>
      </View>
      <SummaryLine icon="calendar-outline" text={formatDate(receipt.mealDate, 'weekdayDate')} />
      <SummaryLine icon="chatbubbles-outline" text={receipt.occasion} />
      <SummaryLine icon="people-outline" text={joinNames(listParticipants(receipt))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
