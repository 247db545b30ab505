import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MonthList } from '@/components/month/MonthList';
import { DispatchPromptSheet } from '@/components/sending/DispatchPromptSheet';
import { SendTiles } from '@/components/sending/SendTiles';
import { AppText } from '@/components/ui/AppText';
import { BottomBar } from '@/components/ui/BottomBar';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMonthOverview, useMonthSelection } from '@/hooks/sending/useMonth';
import { useSending } from '@/hooks/sending/useSending';
import { useFormat } from '@/hooks/ui/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import type { MonthOverview } from '@/services/sending/monthOverview';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

function MonthContent({
  month,
  overview,
}: {
  month: string;
  overview: MonthOverview;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCents, formatDate } = useFormat();
  const selection = useMonthSelection(overview.revisions);
  const sending = useSending(selection.deselectRevisions);
  const { totals } = overview;
  const { selectedRevisions } = selection;
  const selectedCents = sumBy(
    selectedRevisions,
    ({ signedValues }) => signedValues.totalCents + signedValues.tipCents,
  );

  return (
    <>
      <StackHeader
        title={formatDate(month, 'monthYear')}
        subtitle={t('month.totalsWithTips', {
          signedCount: totals.signedCount,
          total: formatCents(totals.totalCents),
          tips: formatCents(totals.tipCents),
        })}
      />
      <MonthList overview={overview} selection={selection} />
      <BottomBar>
        <View accessible style={[layout.row, styles.selection]}>
          <AppText color="mutedText" isCompact style={layout.fill}>
            {t('month.selected', { count: selectedRevisions.length })}
          </AppText>
          <AppText variant="section" isCompact>
            {formatCents(selectedCents)}
          </AppText>
        </View>
        {/* Bookkeeping gets the receipts in the order of their dates. */}
        <SendTiles revisions={[...selectedRevisions].reverse()} sending={sending} />
      </BottomBar>
      <DispatchPromptSheet prompt={sending.prompt} />
    </>
  );
}

export function MonthScreen({
  route: {
    params: { month },
  },
}: ScreenProps<'Month'>): ReactElement {
  const query = useMonthOverview(month);

  return (
    <ScreenLoader query={query}>
      {(overview) => <MonthContent month={month} overview={overview} />}
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({
  selection: { paddingHorizontal: spacing.xs },
});
