import type { SqlConnection } from '@/interfaces/storage';

export async function addUnreferencedPath(sql: SqlConnection, path: string): Promise<void> {
  await sql.runAsync('INSERT OR IGNORE INTO unreferencedPaths (path) VALUES (?)', [path]);
}

export async function removeUnreferencedPath(sql: SqlConnection, path: string): Promise<void> {
  await sql.runAsync('DELETE FROM unreferencedPaths WHERE path = ?', [path]);
}

export async function listUnreferencedPaths(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ path: string }>('SELECT path FROM unreferencedPaths', []);
  return rows.map(({ path }) => path);
}
