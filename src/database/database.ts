import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/interfaces/storage';
import type { Unsubscribe } from '@/interfaces/system';

import { MIGRATIONS } from './migrations';

type Operation<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * Runs one operation at a time, because all share one connection: overlapping transactions would
 * roll each other back, and a read would see uncommitted rows.
 */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  subscribeToCommits(listener: () => void): Unsubscribe;
}

export class NewerFormatError extends Error {
  override name = 'NewerFormatError';
}

async function runTransaction<Result>(
  sql: SqlConnection,
  operation: Operation<Result>,
): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already, and ROLLBACK then fails.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function migrateSchema(sql: SqlConnection, migrations: readonly string[]): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const formatVersion = row?.user_version ?? 0;
  if (formatVersion > migrations.length) {
    throw new NewerFormatError(
      `migrateSchema: expected user_version <= ${migrations.length}, got ${formatVersion}`,
    );
  }
  if (formatVersion === migrations.length) return;

  await runTransaction(sql, async () => {
    for (const script of migrations.slice(formatVersion)) await sql.execAsync(script);
    await sql.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

export async function openDatabase(
  sql: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  await migrateSchema(sql, migrations);
  await sql.execAsync('PRAGMA foreign_keys = ON');

  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();
  return {
    read: (operation) => mutex.runExclusive(() => operation(sql)),
    async write(operation) {
      const result = await mutex.runExclusive(() => runTransaction(sql, operation));
      commitListeners.forEach((listener) => listener());
      return result;
    },
    subscribeToCommits(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
  };
}
