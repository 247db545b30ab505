import type { Mutex } from 'async-mutex';

import type { Database } from '@/database/database';
import type { Adapters } from '@/interfaces/adapters';
import type { Unsubscribe } from '@/interfaces/system';
import type { UploadQueueStore } from '@/stores/uploadQueueStore';

export interface ServiceContext extends Adapters {
  database: Database;
  /** See `withReceiptLock`. */
  receiptMutex: Mutex;
  /** Orders the slow work on bill pages. Its holder may take the receipt lock, but not vice versa. */
  billMutex: Mutex;
}

/** Uploads the pending Dropbox dispatches one at a time, oldest first. */
export interface UploadQueue {
  store: UploadQueueStore;
  /** Processes the queue now, on every return to the foreground and on every network change. */
  startProcessing(): Unsubscribe;
  /** Resolves when no upload is due. Never rejects. */
  processUploads(): Promise<void>;
}

export interface Services extends ServiceContext {
  uploadQueue: UploadQueue;
}

type UseCase<Parameters extends unknown[], Result> = (
  context: ServiceContext,
  ...parameters: Parameters
) => Promise<Result>;

/**
 * Wraps a use case that changes a receipt's content or files, so that such use cases take effect in
 * the order in which they were started. The lock is not reentrant: one must not call another.
 */
export function withReceiptLock<Parameters extends unknown[], Result>(
  useCase: UseCase<Parameters, Result>,
): UseCase<Parameters, Result> {
  return (context, ...parameters) =>
    context.receiptMutex.runExclusive(() => useCase(context, ...parameters));
}
