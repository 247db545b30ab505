import uniq from 'lodash/uniq';

import type { MonthTotals, Receipt, ReceiptFilter, ReceiptListItem } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';
import { getMonth } from '@/utils/calendarDate';
import { parseReceiptQuery } from '@/utils/receiptSearch';

import { decodeReceipt, type ReceiptTableRow } from './receiptRepository';
import { buildMatchCondition, type Condition, joinConditions } from './statements';
import { IS_UNRESOLVED_FAILURE } from './uploadRepository';

export const RECEIPT_PAGE_SIZE = 30;

/** The sort key of the last receipt on the previous page. */
export type ReceiptCursor = Pick<Receipt, 'mealDate' | 'createdAt' | 'id'>;

interface ReceiptPage {
  items: ReceiptListItem[];
  /** `null` on the last page. */
  nextCursor: ReceiptCursor | null;
}

type ListRowColumns = ReceiptTableRow & { pageStates: string; hasFailedUpload: number };

const NO_TOTALS: MonthTotals = { signedCount: 0, totalCents: 0, tipCents: 0 };

/** `months` have the form `YYYY-MM`. One without a signed receipt is absent from the result. */
async function getTotalsByMonth(
  sql: SqlConnection,
  months: string[],
): Promise<Map<string, MonthTotals>> {
  const rows = await sql.getAllAsync<MonthTotals & { month: string }>(
    `SELECT value AS month, count(*) AS signedCount, sum(totalCents) AS totalCents,
       sum(tipCents) AS tipCents
     FROM json_each(?) CROSS JOIN receipts ON mealDate BETWEEN value || '-01' AND value || '-31'
     WHERE currentRevisionId IS NOT NULL GROUP BY value`,
    [JSON.stringify(uniq(months))],
  );
  return new Map(rows.map(({ month, ...totals }) => [month, totals]));
}

export async function getMonthTotals(sql: SqlConnection, month: string): Promise<MonthTotals> {
  return (await getTotalsByMonth(sql, [month])).get(month) ?? NO_TOTALS;
}

function buildFilterCondition(filter: ReceiptFilter, cursor: ReceiptCursor | null): Condition {
  const conditions = [
    buildMatchCondition('searchKey', parseReceiptQuery(filter.query), 'substring'),
  ];
  if (filter.status) conditions.push({ text: 'status = ?', parameters: [filter.status] });
  if (cursor) {
    conditions.push({
      text: '(mealDate, createdAt, id) < (?, ?, ?)',
      parameters: [cursor.mealDate, cursor.createdAt, cursor.id],
    });
  }
  return joinConditions(conditions, 'AND');
}

/** Returns one page, newest first. The month totals depend on neither the filter nor the page. */
export async function listReceipts(
  sql: SqlConnection,
  filter: ReceiptFilter,
  cursor: ReceiptCursor | null,
): Promise<ReceiptPage> {
  const where = buildFilterCondition(filter, cursor);
  const rows = await sql.getAllAsync<ListRowColumns>(
    `SELECT *,
       (SELECT json_group_array(state) FROM billPages
        WHERE receiptId = receipts.id AND removedAt IS NULL) AS pageStates,
       EXISTS (SELECT 1 FROM dispatches
        WHERE revisionId = receipts.currentRevisionId AND ${IS_UNRESOLVED_FAILURE}) AS hasFailedUpload
     FROM receipts WHERE ${where.text}
     ORDER BY mealDate DESC, createdAt DESC, id DESC LIMIT ${RECEIPT_PAGE_SIZE}`,
    where.parameters,
  );
  const totalsByMonth = await getTotalsByMonth(
    sql,
    rows.map(({ mealDate }) => getMonth(mealDate)),
  );

  const items = rows.map(({ pageStates, hasFailedUpload, ...row }) => ({
    ...decodeReceipt(row),
    pageStates: JSON.parse(pageStates),
    hasFailedUpload: hasFailedUpload === 1,
    monthTotals: totalsByMonth.get(getMonth(row.mealDate)) ?? NO_TOTALS,
  }));
  const isLastPage = items.length < RECEIPT_PAGE_SIZE;
  return { items, nextCursor: isLastPage ? null : (items.at(-1) ?? null) };
}

/** Returns all receipts of `month`, newest first. */
export async function listMonthReceipts(sql: SqlConnection, month: string): Promise<Receipt[]> {
  const rows = await sql.getAllAsync<ReceiptTableRow>(
    `SELECT * FROM receipts WHERE mealDate BETWEEN ? AND ?
     ORDER BY mealDate DESC, createdAt DESC, id DESC`,
    [`${month}-01`, `${month}-31`],
  );
  return rows.map(decodeReceipt);
}
