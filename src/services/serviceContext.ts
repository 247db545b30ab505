import type { Mutex } from 'async-mutex';

import type { Database } from '@/database/database';
import type { Adapters } from '@/interfaces/adapters';

export interface ServiceContext extends Adapters {
  database: Database;
  /**
   * Held for the whole of a use case that changes a receipt's content or files, so that such use
   * cases take effect in the order in which the user started them.
   */
  receiptMutex: Mutex;
}
