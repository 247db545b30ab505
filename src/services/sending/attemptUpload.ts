import { getSettings, updateSettings } from '@/database/settingsRepository';
import type { DropboxClient } from '@/interfaces/dropbox';
import type { Dispatch, TransientUploadError } from '@/interfaces/models';
import type { ServiceContext } from '@/services/serviceContext';

import { type DispatchResult, findPdfFile } from './dispatches';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

function applyBackoff(
  dispatch: Dispatch,
  error: TransientUploadError,
  retryAfterMs = 0,
): DispatchResult {
  const retryDelayMs = RETRY_DELAYS_MS[dispatch.attemptCount];
  const attemptCount = dispatch.attemptCount + 1;
  if (retryDelayMs === undefined) return { status: 'failed', error, attemptCount };

  const nextAttemptAt = new Date(Date.now() + Math.max(retryDelayMs, retryAfterMs)).toISOString();
  return { status: 'pending', error, attemptCount, nextAttemptAt };
}

/** Uploads the stored PDF once and resolves to the next state of `dispatch`. */
export async function attemptUpload(
  context: ServiceContext,
  dropbox: DropboxClient,
  dispatch: Dispatch,
): Promise<DispatchResult> {
  const { database, fileStore, networkMonitor } = context;
  const pdfFile = await findPdfFile(context, dispatch.receiptId);
  if (!pdfFile) return { status: 'failed', error: 'fileMissing' };

  const { dropboxFolder } = await database.read(getSettings);
  const remotePath = `/${dropboxFolder}/${pdfFile.path.split('/').at(-1)}`;
  const result = await dropbox.uploadFile(remotePath, await fileStore.readBytes(pdfFile.path));

  switch (result.outcome) {
    case 'done':
      return { status: 'done', remotePath: result.remotePath };
    case 'permanentFailure':
      return { status: 'failed', error: result.error };
    case 'unauthorized':
      await database.write((sql) => updateSettings(sql, { dropboxLinked: false }));
      return { status: 'pending' };
    case 'transientFailure':
      // An attempt that failed because the device went offline uses no retry.
      if (!(await networkMonitor.isConnected())) return { status: 'pending' };
      return applyBackoff(dispatch, result.error, result.retryAfterMs);
  }
}
