import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardCell, type CellPosition } from '@/components/ui/CardCell';
import type { ReceiptListItem } from '@/interfaces/models';
import { layout } from '@/styles/layout';
import { getMonth } from '@/utils/calendarDate';

import { MonthHeading } from './MonthHeading';
import { ReceiptRow } from './ReceiptRow';

interface ReceiptCellProps extends CellPosition {
  receipt: ReceiptListItem;
}

const ReceiptCell = memo(function ReceiptCell({
  receipt,
  isFirst,
  isLast,
}: ReceiptCellProps): ReactElement {
  return (
    <View style={layout.page}>
      {isFirst && <MonthHeading month={getMonth(receipt.mealDate)} totals={receipt.monthTotals} />}
      <CardCell isFirst={isFirst} isLast={isLast}>
        <ReceiptRow receipt={receipt} />
      </CardCell>
    </View>
  );
});

/** The receipts of a month form one card, and the first of them has the month as its heading. */
export function renderReceiptCell(
  receipt: ReceiptListItem,
  previousReceipt?: ReceiptListItem,
  nextReceipt?: ReceiptListItem,
): ReactElement {
  const month = getMonth(receipt.mealDate);
  return (
    <ReceiptCell
      receipt={receipt}
      isFirst={!previousReceipt?.mealDate.startsWith(month)}
      isLast={!nextReceipt?.mealDate.startsWith(month)}
    />
  );
}
