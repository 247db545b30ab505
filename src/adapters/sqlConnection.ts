import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/interfaces/storage';

export function openSqlConnection(): Promise<SqlConnection> {
  return openDatabaseAsync('tischbeleg.db');
}
