import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardCell } from '@/components/ui/CardCell';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormat } from '@/hooks/useFormat';
import type { ReceiptSummary } from '@/interfaces/models';
import { layout } from '@/styles/layout';

import { ReceiptRow } from './ReceiptRow';

interface ReceiptCellProps {
  receipt: ReceiptSummary;
  previousReceipt?: ReceiptSummary;
  nextReceipt?: ReceiptSummary;
}

function getMonth(receipt?: ReceiptSummary): string | undefined {
  return receipt?.mealDate.slice(0, 'YYYY-MM'.length);
}

/** The receipts of a month form one card, and the first of them has the month as its title. */
export function ReceiptCell({
  receipt,
  previousReceipt,
  nextReceipt,
}: ReceiptCellProps): ReactElement {
  const { formatDate } = useFormat();
  const isFirst = getMonth(receipt) !== getMonth(previousReceipt);
  return (
    <View style={layout.page}>
      {isFirst && <SectionTitle title={formatDate(receipt.mealDate, 'monthYear')} />}
      <CardCell isFirst={isFirst} isLast={getMonth(receipt) !== getMonth(nextReceipt)}>
        <ReceiptRow receipt={receipt} />
      </CardCell>
    </View>
  );
}
