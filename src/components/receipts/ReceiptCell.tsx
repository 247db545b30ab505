import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardCell, type CellPosition } from '@/components/ui/CardCell';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormat } from '@/hooks/ui/useFormat';
import type { ReceiptSummary } from '@/interfaces/models';
import { layout } from '@/styles/layout';

import { ReceiptRow } from './ReceiptRow';

interface ReceiptCellProps extends CellPosition {
  receipt: ReceiptSummary;
}

const ReceiptCell = memo(function ReceiptCell({
  receipt,
  isFirst,
  isLast,
}: ReceiptCellProps): ReactElement {
  const { formatDate } = useFormat();
  return (
    <View style={layout.page}>
      {isFirst && <SectionTitle title={formatDate(receipt.mealDate, 'monthYear')} />}
      <CardCell isFirst={isFirst} isLast={isLast}>
        <ReceiptRow receipt={receipt} />
      </CardCell>
    </View>
  );
});

function getMonth(receipt?: ReceiptSummary): string | undefined {
  return receipt?.mealDate.slice(0, 'YYYY-MM'.length);
}

/** The receipts of a month form one card, and the first of them has the month as its title. */
export function renderReceiptCell(
  receipt: ReceiptSummary,
  previousReceipt?: ReceiptSummary,
  nextReceipt?: ReceiptSummary,
): ReactElement {
  return (
    <ReceiptCell
      receipt={receipt}
      isFirst={getMonth(receipt) !== getMonth(previousReceipt)}
      isLast={getMonth(receipt) !== getMonth(nextReceipt)}
    />
  );
}
