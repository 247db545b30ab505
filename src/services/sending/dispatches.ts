import pick from 'lodash/pick';

import { findDispatch, insertDispatches, saveDispatch } from '@/database/dispatchRepository';
import { getSettings } from '@/database/settingsRepository';
import type { Dispatch, DispatchChannel } from '@/interfaces/dispatch';
import type { Revision } from '@/interfaces/revision';
import { updateReceipt } from '@/services/receipts/updateReceipt';
import type { ServiceContext } from '@/services/serviceContext';

export type DispatchResult = Pick<Dispatch, 'status'> &
  Partial<
    Pick<
      Dispatch,
      'at' | 'remotePath' | 'error' | 'attemptCount' | 'nextAttemptAt' | 'retryDelayMs'
    >
  >;

/** Stores a pending dispatch for each revision, in one transaction. */
export function startDispatches(
  { database, system }: ServiceContext,
  channel: DispatchChannel,
  revisions: Revision[],
): Promise<Dispatch[]> {
  const batchId = system.createUuid();
  const at = new Date().toISOString();
  return database.write(async (sql) => {
    const { dropboxAccountId } = await getSettings(sql);
    const dispatches = revisions.map(({ id: revisionId, receiptId }): Dispatch => ({
      id: system.createUuid(),
      receiptId,
      revisionId,
      channel,
      status: 'pending',
      error: null,
      at,
      batchId,
      dropboxAccountId: channel === 'dropbox' ? dropboxAccountId : null,
      remotePath: null,
      attemptCount: 0,
      nextAttemptAt: null,
      retryDelayMs: 0,
      dismissedAt: null,
    }));
    await insertDispatches(sql, dispatches);
    return dispatches;
  });
}

/**
 * A dispatch can have been cancelled or deleted since it started. A success is recorded even after
 * a cancel, because the PDF did leave the device.
 */
export function recordDispatchResult(
  { database }: ServiceContext,
  dispatches: Dispatch[],
  result: DispatchResult,
): Promise<void> {
  const isDone = result.status === 'done';
  return database.write(async (sql) => {
    for (const { id } of dispatches) {
      const dispatch = await findDispatch(sql, id);
      if (!dispatch || (dispatch.status !== 'pending' && !isDone)) continue;
      await saveDispatch(sql, {
        ...dispatch,
        error: null,
        nextAttemptAt: null,
        dismissedAt: null,
        ...result,
      });
      if (isDone) await updateReceipt(sql, dispatch.receiptId);
    }
  });
}

/** Runs `attempt` and records its result. An exception is reported and recorded as a failure. */
export async function runDispatchAttempt(
  context: ServiceContext,
  dispatches: Dispatch[],
  attempt: () => Promise<DispatchResult>,
): Promise<DispatchResult> {
  const result = await attempt().catch((error: unknown): DispatchResult => {
    context.crashReporter.reportError(error, pick(dispatches[0], 'receiptId', 'channel'));
    return { status: 'failed', error: 'unexpected' };
  });
  await recordDispatchResult(context, dispatches, result);
  return result;
}
