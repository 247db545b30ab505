import { getRow, IN_JSON_ARRAY } from '@/database/statements';
import type { SqlConnection } from '@/interfaces/storage';

export async function listRevisionIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>('SELECT id FROM revisions', []);
  return rows.map(({ id }) => id);
}

export async function addBackedUpRevisions(
  sql: SqlConnection,
  revisionIds: string[],
): Promise<void> {
  await sql.runAsync(
    `INSERT OR IGNORE INTO backedUpRevisions SELECT id FROM revisions WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(revisionIds)],
  );
}

export async function isRevisionBackedUp(sql: SqlConnection, revisionId: string): Promise<boolean> {
  const row = await sql.getFirstAsync('SELECT 1 FROM backedUpRevisions WHERE revisionId = ?', [
    revisionId,
  ]);
  return row !== null;
}

/** Counts the signed receipts whose current revision is in no backup. */
export async function countReceiptsWithoutBackup(sql: SqlConnection): Promise<number> {
  const row = await getRow<{ receiptCount: number }>(
    sql,
    `SELECT count(currentRevisionId) AS receiptCount FROM receipts
     WHERE currentRevisionId NOT IN (SELECT revisionId FROM backedUpRevisions)`,
  );
  return row.receiptCount;
}
