import { Mutex } from 'async-mutex';

import { findNextUpload } from '@/database/uploadRepository';
import type { Dispatch } from '@/interfaces/dispatch';
import type { Unsubscribe } from '@/interfaces/system';
import type { ServiceContext, UploadQueue } from '@/services/serviceContext';
import { createUploadQueueStore } from '@/stores/uploadQueueStore';

import { attemptUpload } from './attemptUpload';
import { runDispatchAttempt } from './dispatches';
import { getDropboxStatus } from './dropboxAccount';

function getRemainingDelayMs({ nextAttemptAt, retryDelayMs }: Dispatch): number {
  const remainingMs = nextAttemptAt ? Date.parse(nextAttemptAt) - Date.now() : 0;
  // More than the whole delay remains only if the clock was set back.
  return remainingMs > retryDelayMs ? 0 : remainingMs;
}

export function createUploadQueue(context: ServiceContext): UploadQueue {
  const { crashReporter, database, dropbox, networkMonitor, system } = context;
  const store = createUploadQueueStore();
  const mutex = new Mutex();
  let isStarted = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function findRunnableUpload(): Promise<Dispatch | null> {
    const dispatch = await database.read(findNextUpload);
    const canUpload =
      dispatch !== null &&
      (await getDropboxStatus(context)) === 'linked' &&
      (await networkMonitor.isConnected());
    return canUpload && isStarted ? dispatch : null;
  }

  async function uploadDueDispatches(): Promise<void> {
    clearTimeout(retryTimer);
    if (!dropbox) return;
    for (;;) {
      const dispatch = await findRunnableUpload();
      if (!dispatch) return;

      // Later uploads wait too: a rate limit or an outage applies to all of them.
      const delayMs = getRemainingDelayMs(dispatch);
      if (delayMs > 0) {
        retryTimer = setTimeout(processUploads, delayMs);
        return;
      }

      store.setState({ activeDispatchId: dispatch.id });
      await runDispatchAttempt(context, [dispatch], () =>
        attemptUpload(context, dropbox, dispatch),
      ).finally(() => store.setState({ activeDispatchId: null }));
    }
  }

  function processUploads(): Promise<void> {
    return mutex.runExclusive(uploadDueDispatches).catch(crashReporter.reportError);
  }

  function startProcessing(): Unsubscribe {
    isStarted = true;
    const unsubscribeFromForeground = system.subscribeToForeground(processUploads);
    const unsubscribeFromNetwork = networkMonitor.subscribe((isConnected) => {
      store.setState({ isConnected });
      if (isConnected) void processUploads();
    });
    void processUploads();

    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribeFromForeground();
      unsubscribeFromNetwork();
    };
  }

  return { store, startProcessing, processUploads };
}
