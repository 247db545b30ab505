import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';

import { listDispatches } from '@/database/dispatchRepository';
import { getMonthTotals, listMonthReceipts } from '@/database/receiptListRepository';
import { listRevisions } from '@/database/revisionRepository';
import type { Dispatch } from '@/interfaces/dispatch';
import type { MonthTotals, Receipt } from '@/interfaces/models';
import { type CheckedRevision, checkRevision } from '@/services/receipts/receiptDetail';
import type { ServiceContext } from '@/services/serviceContext';
import { isEditable } from '@/utils/receiptStatus';

export interface MonthRevision extends CheckedRevision {
  /** The dispatches of this revision, newest first. */
  dispatches: Dispatch[];
}

export interface MonthOverview {
  totals: MonthTotals;
  /** The current revisions, newest meal first. */
  revisions: MonthRevision[];
  unsignedReceipts: Receipt[];
}

/** Returns the latest dispatch by which bookkeeping can have received the file. */
export function findDelivery({ dispatches }: MonthRevision): Dispatch | undefined {
  return dispatches.find(({ status, channel }) => status === 'done' && channel !== 'print');
}

export function getMonthOverview(
  { database, fileStore }: ServiceContext,
  month: string,
): Promise<MonthOverview> {
  return database.read(async (sql) => {
    const receipts = await listMonthReceipts(sql, month);
    const receiptIds = receipts.map(({ id }) => id);
    const revisionById = keyBy(await listRevisions(sql, receiptIds), 'id');
    const dispatchesByRevisionId = groupBy(await listDispatches(sql, receiptIds), 'revisionId');
    const currentIds = compact(receipts.map(({ currentRevisionId }) => currentRevisionId));
    const revisions = await Promise.all(
      currentIds.map((id) => checkRevision(fileStore, revisionById[id])),
    );

    return {
      totals: await getMonthTotals(sql, month),
      revisions: compact(revisions).map((revision) => ({
        ...revision,
        dispatches: dispatchesByRevisionId[revision.id] ?? [],
      })),
      unsignedReceipts: receipts.filter(({ status }) => isEditable(status)),
    };
  });
}
