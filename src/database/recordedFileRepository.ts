import type { SqlConnection } from '@/interfaces/storage';

import { getRow } from './statements';

/** A file to which a row refers. */
export interface RecordedFile {
  path: string;
  /** `null` if it is not known. */
  size: number | null;
}

const RECORDED_FILES = `(
  SELECT receiptId, pdfUri AS path, pdfSize AS size FROM revisions WHERE pdfUri IS NOT NULL
  UNION ALL SELECT receiptId, path, size FROM billPages)`;

/** The files of one receipt are adjacent. */
export function listRecordedFiles(sql: SqlConnection): Promise<RecordedFile[]> {
  return sql.getAllAsync(`SELECT path, size FROM ${RECORDED_FILES} ORDER BY path`, []);
}

/**
 * Returns the receipts whose files fit into `maxBytes` together with the database. Unsent receipts
 * have priority over sent ones, and new ones over old ones.
 */
export async function listReceiptIdsWithinQuota(
  sql: SqlConnection,
  maxBytes: number,
): Promise<string[]> {
  const databaseBytes = await getDatabaseBytes(sql);
  // HAVING skips a receipt that exceeds the quota by itself, and so would displace all others.
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM (
       SELECT id, sum(sum(size))
         OVER (ORDER BY status = 'sent', mealDate DESC, createdAt DESC, id) AS cumulativeBytes
       FROM receipts JOIN ${RECORDED_FILES} ON receiptId = id GROUP BY id HAVING sum(size) <= ?1
     ) WHERE cumulativeBytes <= ?1`,
    [maxBytes - databaseBytes],
  );
  return rows.map(({ id }) => id);
}

export async function getDatabaseBytes(sql: SqlConnection): Promise<number> {
  const query = 'SELECT page_count * page_size AS size FROM pragma_page_count, pragma_page_size';
  return (await getRow<{ size: number }>(sql, query)).size;
}
