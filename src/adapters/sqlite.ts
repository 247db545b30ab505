import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlSnapshots } from '@/interfaces/storage';

import { createCacheFile } from './fileStore';

export function openSqlConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('tischbeleg.db');
}

function toFileSystemPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export const sqlSnapshots: SqlSnapshots = {
  async createSnapshot(sql) {
    const { uri } = createCacheFile(null);
    // backupDatabaseAsync would also copy the free pages, which hold deleted receipts.
    await sql.runAsync('VACUUM INTO ?', [toFileSystemPath(uri)]);
    return uri;
  },

  openSnapshot(uri) {
    const path = toFileSystemPath(uri);
    const nameOffset = path.lastIndexOf('/') + 1;
    return openDatabaseAsync(path.slice(nameOffset), {}, path.slice(0, nameOffset));
  },
};
