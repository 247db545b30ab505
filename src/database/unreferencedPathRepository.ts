import type { SqlConnection } from '@/interfaces/storage';

import { IN_JSON_ARRAY, insertRows } from './statements';

export function addUnreferencedPaths(sql: SqlConnection, paths: string[]): Promise<void> {
  const rows = paths.map((path) => ({ path }));
  return insertRows(sql, 'unreferencedPaths', rows, 'ON CONFLICT DO NOTHING');
}

export async function removeUnreferencedPaths(sql: SqlConnection, paths: string[]): Promise<void> {
  await sql.runAsync(`DELETE FROM unreferencedPaths WHERE path ${IN_JSON_ARRAY}`, [
    JSON.stringify(paths),
  ]);
}

/** Unlists the files and receipt directories to which a row refers by now. */
export function removeReferencedPaths(sql: SqlConnection): Promise<void> {
  return sql.execAsync(
    `DELETE FROM unreferencedPaths AS listed
     WHERE EXISTS (SELECT 1 FROM revisions WHERE pdfUri = listed.path)
       OR EXISTS (SELECT 1 FROM billPages WHERE path = listed.path)
       OR EXISTS (SELECT 1 FROM receipts WHERE id = replace(listed.path, 'receipts/', ''))`,
  );
}

export async function listUnreferencedPaths(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ path: string }>('SELECT path FROM unreferencedPaths', []);
  return rows.map(({ path }) => path);
}
