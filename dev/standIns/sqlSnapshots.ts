import {
  backupDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { SqlSnapshots } from '@/interfaces/storage';

import { fileStore } from './fileStore';

/** SQLite's files are private to its worker in a browser, so a snapshot passes through memory. */
export const sqlSnapshots: SqlSnapshots = {
  async createSnapshot(sql) {
    await sql.execAsync('VACUUM');
    const bytes = await (sql as SQLiteDatabase).serializeAsync();
    return URL.createObjectURL(new Blob([bytes.slice()]));
  },

  async openSnapshot(uri) {
    const sourceDatabase = await deserializeDatabaseAsync(await fileStore.readBytes(uri));
    const destDatabase = await openDatabaseAsync('snapshot.db');
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    await sourceDatabase.closeAsync();
    return destDatabase;
  },
};
