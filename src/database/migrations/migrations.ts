import type { FileStore, SqlConnection } from '@/interfaces/storage';

import { migrateToFormat1 } from './format1';
import { migrateToFormat2 } from './format2';

/** Runs in a transaction. It may read files, but a rollback could not undo a change to them. */
export type Migration = (
  sql: SqlConnection,
  fileStore: Pick<FileStore, 'findFile'>,
) => Promise<void>;

/**
 * The function at index `n` migrates format version `n` to `n + 1`, for the app's database and for
 * the one in a backup. A released migration never changes: append a new one.
 */
export const MIGRATIONS: readonly Migration[] = [migrateToFormat1, migrateToFormat2];

export const FORMAT_VERSION = MIGRATIONS.length;
