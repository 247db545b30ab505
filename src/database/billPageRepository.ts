import type { BillPage } from '@/interfaces/bill';
import type { SqlConnection } from '@/interfaces/storage';

import { getRow, upsertRow } from './statements';

type BillPageRow = Omit<BillPage, 'pendingEdit'> & { pendingEdit: string | null };

function decodeBillPage(row: BillPageRow): BillPage {
  return { ...row, pendingEdit: row.pendingEdit && JSON.parse(row.pendingEdit) };
}

export function saveBillPage(sql: SqlConnection, page: BillPage): Promise<void> {
  return upsertRow(sql, 'billPages', page);
}

export async function findBillPage(sql: SqlConnection, id: string): Promise<BillPage | null> {
  const row = await sql.getFirstAsync<BillPageRow>('SELECT * FROM billPages WHERE id = ?', [id]);
  return row && decodeBillPage(row);
}

/** Returns the pages in their order, without the removed ones. */
export async function listBillPages(sql: SqlConnection, receiptId: string): Promise<BillPage[]> {
  const rows = await sql.getAllAsync<BillPageRow>(
    'SELECT * FROM billPages WHERE receiptId = ? AND removedAt IS NULL ORDER BY position',
    [receiptId],
  );
  return rows.map(decodeBillPage);
}

export async function listPreparingPages(sql: SqlConnection): Promise<BillPage[]> {
  const rows = await sql.getAllAsync<BillPageRow>(
    "SELECT * FROM billPages WHERE state = 'preparing'",
    [],
  );
  return rows.map(decodeBillPage);
}

/** A removed page keeps its position, so that Undo restores the order. */
export async function getNextPosition(sql: SqlConnection, receiptId: string): Promise<number> {
  const row = await getRow<{ position: number }>(
    sql,
    'SELECT coalesce(max(position) + 1, 0) AS position FROM billPages WHERE receiptId = ?',
    [receiptId],
  );
  return row.position;
}

/** Ends the time for Undo. The caller deletes the unreferenced files. */
export function deleteRemovedPages(sql: SqlConnection): Promise<void> {
  return sql.execAsync(`
    INSERT OR IGNORE INTO unreferencedPaths SELECT path FROM billPages WHERE removedAt IS NOT NULL;
    DELETE FROM billPages WHERE removedAt IS NOT NULL;`);
}
