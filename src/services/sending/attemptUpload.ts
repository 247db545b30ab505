import { findDispatch } from '@/database/dispatchRepository';
import { getSettings } from '@/database/settingsRepository';
import type { Dispatch, TransientUploadError } from '@/interfaces/dispatch';
import type { DropboxClient } from '@/interfaces/dropbox';
import type { SqlConnection } from '@/interfaces/storage';
import { findCheckedRevision } from '@/services/receipts/receiptDetail';
import type { ServiceContext } from '@/services/serviceContext';
import { changeSettings } from '@/services/settings';

import type { DispatchResult } from './dispatches';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

function applyBackoff(
  dispatch: Dispatch,
  error: TransientUploadError,
  retryAfterMs = 0,
): DispatchResult {
  const backoffMs = RETRY_DELAYS_MS[dispatch.attemptCount];
  const attemptCount = dispatch.attemptCount + 1;
  if (backoffMs === undefined) return { status: 'failed', error, attemptCount };

  const retryDelayMs = Math.max(backoffMs, retryAfterMs);
  const nextAttemptAt = new Date(Date.now() + retryDelayMs).toISOString();
  return { status: 'pending', error, attemptCount, nextAttemptAt, retryDelayMs };
}

/** False after Edit, Delete or Unlink. */
async function isStillRequested(sql: SqlConnection, { id }: Dispatch): Promise<boolean> {
  return (
    (await findDispatch(sql, id))?.status === 'pending' && (await getSettings(sql)).dropboxLinked
  );
}

async function uploadRevision(
  context: ServiceContext,
  dropbox: DropboxClient,
  dispatch: Dispatch,
  signal: AbortSignal,
): Promise<DispatchResult> {
  const { database, fileStore, networkMonitor } = context;
  const revision = await findCheckedRevision(context, dispatch.revisionId);
  if (!revision?.pdfFile.uri)
    return { status: 'failed', error: revision?.pdfFile.fault ?? 'fileMissing' };

  const { dropboxFolder } = await database.read(getSettings);
  const bytes = await fileStore.readBytes(revision.pdfFile.uri);
  const result = await dropbox.uploadFile(`/${dropboxFolder}/${revision.fileName}`, bytes, signal);

  switch (result.outcome) {
    case 'done':
      return { status: 'done', remotePath: result.remotePath, at: new Date().toISOString() };
    case 'permanentFailure':
      return { status: 'failed', error: result.error };
    case 'unauthorized':
      await changeSettings(context, { dropboxLinked: false });
      return { status: 'pending' };
    case 'transientFailure':
      // An attempt that was aborted, or failed because the device went offline, uses no retry.
      if (signal.aborted || !(await networkMonitor.isConnected())) return { status: 'pending' };
      return applyBackoff(dispatch, result.error, result.retryAfterMs);
  }
}

/** Uploads the dispatch's revision once and resolves to the next state of `dispatch`. */
export function attemptUpload(
  context: ServiceContext,
  dropbox: DropboxClient,
  dispatch: Dispatch,
): Promise<DispatchResult> {
  const { database, crashReporter } = context;
  const controller = new AbortController();

  function abortUnlessRequested(): void {
    database
      .read((sql) => isStillRequested(sql, dispatch))
      .then((isRequested) => isRequested || controller.abort(), crashReporter.reportError);
  }

  const unsubscribe = database.subscribeToChanges(abortUnlessRequested);
  abortUnlessRequested();
  return uploadRevision(context, dropbox, dispatch, controller.signal).finally(unsubscribe);
}
