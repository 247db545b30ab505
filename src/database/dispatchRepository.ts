import type { Dispatch } from '@/interfaces/dispatch';
import type { SqlConnection } from '@/interfaces/storage';

import { IN_JSON_ARRAY, insertRows, upsertRow } from './statements';

export function saveDispatch(sql: SqlConnection, dispatch: Dispatch): Promise<void> {
  return upsertRow(sql, 'dispatches', dispatch);
}

/** Skips an upload whose revision has a pending one. */
export function insertDispatches(sql: SqlConnection, dispatches: Dispatch[]): Promise<void> {
  return insertRows(sql, 'dispatches', dispatches, 'ON CONFLICT DO NOTHING');
}

export function findDispatch(sql: SqlConnection, id: string): Promise<Dispatch | null> {
  return sql.getFirstAsync('SELECT * FROM dispatches WHERE id = ?', [id]);
}

/** Returns the newest dispatch first. */
export function listDispatches(sql: SqlConnection, receiptIds: string[]): Promise<Dispatch[]> {
  return sql.getAllAsync(
    `SELECT * FROM dispatches WHERE receiptId ${IN_JSON_ARRAY} ORDER BY at DESC, rowid DESC`,
    [JSON.stringify(receiptIds)],
  );
}

/** Returns the dispatches whose system dialog has no known outcome, newest first. */
export function listUnconfirmedDispatches(sql: SqlConnection): Promise<Dispatch[]> {
  return sql.getAllAsync(
    "SELECT * FROM dispatches WHERE status = 'pending' AND channel <> 'dropbox' ORDER BY at DESC",
    [],
  );
}
