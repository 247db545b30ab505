import type { FileStore } from '@/interfaces/storage';

import { BackupError } from './BackupError';

/** Leaves room for SQLite's journal and for the system. */
const RESERVED_BYTES = 20_000_000;

export async function assertFreeSpace(fileStore: FileStore, byteCount: number): Promise<void> {
  if ((await fileStore.getFreeBytes()) < byteCount + RESERVED_BYTES)
    throw new BackupError('noSpace');
}
