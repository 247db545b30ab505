import type { Dispatch, UploadSummary } from '@/interfaces/dispatch';
import type { SqlConnection } from '@/interfaces/storage';

import { getRow } from './statements';

const IS_PENDING_UPLOAD = "channel = 'dropbox' AND status = 'pending'";
const LINKED_ACCOUNT_ID = '(SELECT dropboxAccountId FROM settings)';
const IS_FOR_OTHER_ACCOUNT = `${IS_PENDING_UPLOAD} AND dropboxAccountId IS NOT ${LINKED_ACCOUNT_ID}`;
const IS_CURRENT_REVISION = 'EXISTS (SELECT 1 FROM receipts WHERE currentRevisionId = revisionId)';

/** A failed upload of a current revision that the user has neither repeated nor dismissed. */
export const IS_UNRESOLVED_FAILURE = `channel = 'dropbox' AND dispatches.status = 'failed'
  AND error <> 'cancelled' AND dismissedAt IS NULL AND ${IS_CURRENT_REVISION}
  AND NOT EXISTS (
    SELECT 1 FROM dispatches AS other
    WHERE other.revisionId = dispatches.revisionId AND other.channel = 'dropbox'
      AND (other.status = 'pending' OR other.rowid > dispatches.rowid))`;

/** Returns the upload that was queued first for the linked account. */
export function findNextUpload(sql: SqlConnection): Promise<Dispatch | null> {
  return sql.getFirstAsync(
    `SELECT * FROM dispatches WHERE ${IS_PENDING_UPLOAD} AND dropboxAccountId = ${LINKED_ACCOUNT_ID}
     ORDER BY rowid LIMIT 1`,
    [],
  );
}

export function getUploadSummary(sql: SqlConnection): Promise<UploadSummary> {
  const countRows = (condition: string): string =>
    `(SELECT count(*) FROM dispatches WHERE ${condition})`;
  return getRow(
    sql,
    `SELECT ${countRows(IS_PENDING_UPLOAD)} AS pendingCount,
       ${countRows(`${IS_PENDING_UPLOAD} AND dismissedAt IS NULL`)} AS undismissedPendingCount,
       ${countRows(IS_FOR_OTHER_ACCOUNT)} AS otherAccountCount,
       ${countRows(IS_UNRESOLVED_FAILURE)} AS failedCount,
       (SELECT error FROM dispatches WHERE ${IS_UNRESOLVED_FAILURE}
        ORDER BY rowid DESC) AS latestFailure`,
  );
}

/** Makes the pending and the failed uploads due, with all their automatic retries. */
export function resetUploads(sql: SqlConnection): Promise<void> {
  return sql.execAsync(
    `UPDATE dispatches
     SET status = 'pending', error = NULL, attemptCount = 0, nextAttemptAt = NULL, dismissedAt = NULL
     WHERE (${IS_PENDING_UPLOAD}) OR (${IS_UNRESOLVED_FAILURE})`,
  );
}

export async function dismissUploads(
  sql: SqlConnection,
  status: 'pending' | 'failed',
): Promise<void> {
  const condition = status === 'pending' ? IS_PENDING_UPLOAD : IS_UNRESOLVED_FAILURE;
  await sql.runAsync(`UPDATE dispatches SET dismissedAt = ? WHERE ${condition}`, [
    new Date().toISOString(),
  ]);
}

export function assignUploadsToLinkedAccount(sql: SqlConnection): Promise<void> {
  return sql.execAsync(
    `UPDATE dispatches SET dropboxAccountId = ${LINKED_ACCOUNT_ID} WHERE ${IS_FOR_OTHER_ACCOUNT}`,
  );
}

export function failUploadsForOtherAccount(sql: SqlConnection): Promise<void> {
  return sql.execAsync(`UPDATE dispatches SET status = 'failed', error = 'otherAccount', dismissedAt = NULL
     WHERE ${IS_FOR_OTHER_ACCOUNT}`);
}

export function cancelUploadsOfReplacedRevisions(sql: SqlConnection): Promise<void> {
  return sql.execAsync(
    `UPDATE dispatches SET status = 'failed', error = 'cancelled', nextAttemptAt = NULL
     WHERE ${IS_PENDING_UPLOAD} AND NOT ${IS_CURRENT_REVISION}`,
  );
}

/** The queue runs no upload without an account, so each then waits for the user's consent. */
export function clearUploadAccounts(sql: SqlConnection): Promise<void> {
  return sql.execAsync(`UPDATE dispatches SET dropboxAccountId = NULL WHERE ${IS_PENDING_UPLOAD}`);
}
