import type { BackupProgress } from '@/interfaces/backup';
import { parseReceiptId } from '@/utils/receiptPaths';

import { BackupError } from './BackupError';

export interface BackupOptions {
  signal: AbortSignal;
  onProgress: (progress: BackupProgress) => void;
}

/** Returns a function to call before each file. It reports the progress and throws on a cancel. */
export function createFileCounter(
  { signal, onProgress }: BackupOptions,
  phase: BackupProgress['phase'],
): (path: string, receiptCount: number) => void {
  const receiptIds = new Set<string>();
  return (path, receiptCount) => {
    if (signal.aborted) throw new BackupError('cancelled');
    const receiptId = parseReceiptId(path);
    if (receiptId) receiptIds.add(receiptId);
    onProgress({ phase, doneCount: receiptIds.size, receiptCount });
  };
}
