import { Mutex } from 'async-mutex';

import { openDatabase } from '@/database/database';
import { listBlankDraftIds } from '@/database/receiptRepository';
import type { Adapters } from '@/interfaces/adapters';
import { memoizeSuccess } from '@/utils/memoizeSuccess';

import { recoverPendingPhoto } from './bill/photos';
import { deleteUnreferencedFiles } from './files/receiptFiles';
import { discardUntouchedDraft } from './receipts/drafts';
import { deleteOrphanedToken } from './sending/dropboxAccount';
import { createUploadQueue } from './sending/uploadQueue';
import type { ServiceContext, Services } from './serviceContext';

async function discardUntouchedDrafts(context: ServiceContext): Promise<void> {
  for (const receiptId of await context.database.read(listBlankDraftIds)) {
    await discardUntouchedDraft(context, receiptId);
  }
}

/** Finishes what the previous run left behind. A failing step does not prevent the start. */
async function recoverPreviousRun(context: ServiceContext): Promise<void> {
  const { reportError } = context.crashReporter;
  // First, because the later steps would delete the photo's temporary file and its blank draft.
  await recoverPendingPhoto(context).catch(reportError);
  await discardUntouchedDrafts(context).catch(reportError);
  await context.receiptMutex.runExclusive(() => deleteUnreferencedFiles(context));
  await context.fileStore.deleteTemporaryFiles().catch(reportError);
  await deleteOrphanedToken(context).catch(reportError);
}

export async function startServices(adapters: Adapters): Promise<Services> {
  const database = await openDatabase(await adapters.openSqlConnection());
  const context: ServiceContext = { ...adapters, database, receiptMutex: new Mutex() };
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
    return services;
  });
}
