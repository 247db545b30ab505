import { Mutex } from 'async-mutex';

import { deleteRemovedPages, listPreparingPages } from '@/database/billPageRepository';
import { openDatabase } from '@/database/database';
import { listDraftIdsWithoutPlace } from '@/database/receiptRepository';
import type { Adapters } from '@/interfaces/adapters';
import { memoizeSuccess } from '@/utils/memoizeSuccess';

import { recoverPickedPictures } from './bill/addPages';
import { resumePreparations } from './bill/preparePages';
import { limitCloudBackup } from './files/limitCloudBackup';
import { deleteUnreferencedFiles } from './files/storedFiles';
import { discardUntouchedDraft } from './receipts/drafts';
import { deleteOrphanedToken } from './sending/dropboxAccount';
import { createUploadQueue } from './sending/uploadQueue';
import type { ServiceContext, Services } from './serviceContext';
import { withReceiptLock } from './withReceiptLock';

const deleteStaleData = withReceiptLock(async (context): Promise<void> => {
  await context.database.write(async (sql) => {
    await deleteRemovedPages(sql);
    for (const receiptId of await listDraftIdsWithoutPlace(sql))
      await discardUntouchedDraft(sql, receiptId);
  });
  await deleteUnreferencedFiles(context);
});

/** Finishes what the previous run left behind. A failing step does not prevent the start. */
async function recoverPreviousRun(context: ServiceContext): Promise<void> {
  const { reportError } = context.crashReporter;
  const interruptedPages = await context.database.read(listPreparingPages);
  // First, because the later steps would delete the pictures' temporary files and their draft.
  await recoverPickedPictures(context).catch(reportError);
  await context.fileStore.deleteTemporaryFiles().catch(reportError);
  await deleteStaleData(context).catch(reportError);
  await resumePreparations(context, interruptedPages).catch(reportError);
  await deleteOrphanedToken(context).catch(reportError);
}

export async function startServices(adapters: Adapters): Promise<Services> {
  const database = await openDatabase(await adapters.openSqlConnection(), adapters.fileStore);
  const context: ServiceContext = {
    ...adapters,
    database,
    receiptMutex: new Mutex(),
    billMutex: new Mutex(),
  };
  await recoverPreviousRun(context);
  return { ...context, uploadQueue: createUploadQueue(context) };
}

/**
 * Returns a function that starts the services and the upload queue once. Also a repeat after a
 * failure reuses the connection: on Android, two connections to one file share a native object,
 * which closes when the first of them is garbage-collected.
 */
export function createServiceLoader(adapters: Adapters): () => Promise<Services> {
  const openSqlConnection = memoizeSuccess(adapters.openSqlConnection);
  return memoizeSuccess(async () => {
    const services = await startServices({ ...adapters, openSqlConnection });
    services.uploadQueue.startProcessing();
    // The system backs up an app only while it is in the background.
    adapters.system.subscribeToBackground(() =>
      limitCloudBackup(services).catch(adapters.crashReporter.reportError),
    );
    return services;
  });
}
