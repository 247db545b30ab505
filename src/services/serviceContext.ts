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
