import type { Dispatch } from '@/interfaces/models';
import type { SqlConnection } from '@/interfaces/storage';

import { upsertRow } from './statements';

const IS_PENDING_UPLOAD = "channel = 'dropbox' AND status = 'pending'";

export function saveDispatch(sql: SqlConnection, dispatch: Dispatch): Promise<void> {
  return upsertRow(sql, 'dispatches', { ...dispatch });
}

export async function findDispatch(sql: SqlConnection, id: string): Promise<Dispatch | null> {
  const [dispatch] = await sql.getAllAsync<Dispatch>('SELECT * FROM dispatches WHERE id = ?', [id]);
  return dispatch ?? null;
}

/** Returns the newest dispatch first. */
export function listDispatches(sql: SqlConnection, receiptId: string): Promise<Dispatch[]> {
  return sql.getAllAsync<Dispatch>(
    'SELECT * FROM dispatches WHERE receiptId = ? ORDER BY at DESC, rowid DESC',
    [receiptId],
  );
}

export async function findOldestPendingUpload(sql: SqlConnection): Promise<Dispatch | null> {
  const [dispatch] = await sql.getAllAsync<Dispatch>(
    `SELECT * FROM dispatches WHERE ${IS_PENDING_UPLOAD} ORDER BY at, rowid LIMIT 1`,
    [],
  );
  return dispatch ?? null;
}

export async function countPendingUploads(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM dispatches WHERE ${IS_PENDING_UPLOAD}`,
    [],
  );
  return row?.rowCount ?? 0;
}

export async function clearUploadDelays(sql: SqlConnection): Promise<void> {
  await sql.runAsync(`UPDATE dispatches SET nextAttemptAt = NULL WHERE ${IS_PENDING_UPLOAD}`, []);
}

export async function cancelPendingUploads(sql: SqlConnection, receiptId: string): Promise<void> {
  await sql.runAsync(
    `UPDATE dispatches SET status = 'failed', error = 'cancelled', nextAttemptAt = NULL
     WHERE receiptId = ? AND ${IS_PENDING_UPLOAD}`,
    [receiptId],
  );
}
