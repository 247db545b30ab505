import { Mutex } from 'async-mutex';

import type { FileStore, SqlConnection } from '@/interfaces/storage';
import type { Unsubscribe } from '@/interfaces/system';

import { type Migration, MIGRATIONS } from './migrations/migrations';
import { getRow } from './statements';

type Operation<Result> = (sql: SqlConnection) => Promise<Result>;

/**
 * Runs one operation at a time, because all share one connection: overlapping transactions would
 * roll each other back, and a read would see uncommitted rows.
 */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  /** Calls `listener` after each commit and on `notifyListeners`. */
  subscribeToChanges(listener: () => void): Unsubscribe;
  /** For a change to the stored files that comes without a commit. */
  notifyListeners(): void;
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

async function getFormatVersion(sql: SqlConnection): Promise<number> {
  return (await getRow<{ user_version: number }>(sql, 'PRAGMA user_version')).user_version;
}

async function migrateSchema(
  sql: SqlConnection,
  migrations: readonly Migration[],
  fileStore: FileStore,
): Promise<void> {
  const formatVersion = await getFormatVersion(sql);
  if (formatVersion > migrations.length) {
    throw new NewerFormatError(
      `migrateSchema: expected user_version <= ${migrations.length}, got ${formatVersion}`,
    );
  }
  if (formatVersion === migrations.length) return;

  await runTransaction(sql, async () => {
    for (const runMigration of migrations.slice(formatVersion)) await runMigration(sql, fileStore);
    await sql.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

export async function openDatabase(
  sql: SqlConnection,
  fileStore: FileStore,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  // Android gives SQLite no directory for temporary files. A migration replaces tables, which
  // must not delete the rows that refer to them.
  await sql.execAsync('PRAGMA temp_store = MEMORY; PRAGMA foreign_keys = OFF');
  await migrateSchema(sql, migrations, fileStore);
  await sql.execAsync('PRAGMA foreign_keys = ON');

  const mutex = new Mutex();
  const changeListeners = new Set<() => void>();
  function notifyListeners(): void {
    changeListeners.forEach((listener) => listener());
  }

  return {
    notifyListeners,
    read: (operation) => mutex.runExclusive(() => operation(sql)),
    async write(operation) {
      const result = await mutex.runExclusive(() => runTransaction(sql, operation));
      notifyListeners();
      return result;
    },
    subscribeToChanges(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
  };
}
