import { findDispatch, saveDispatch } from '@/database/dispatchRepository';
import { findReceipt, getReceipt, markReceiptSent } from '@/database/receiptRepository';
import type { Dispatch, DispatchChannel } from '@/interfaces/models';
import type { ServiceContext } from '@/services/serviceContext';

export interface DispatchRequest<Channel extends DispatchChannel = DispatchChannel> {
  receiptId: string;
  channel: Channel;
  /** Set by "Retry", which updates that dispatch instead of adding one. */
  retriedDispatchId?: string;
}

export type DispatchResult = Pick<Dispatch, 'status'> &
  Partial<Pick<Dispatch, 'remotePath' | 'error' | 'attemptCount' | 'nextAttemptAt'>>;

/** Stores a pending dispatch for the receipt's current PDF. */
export function startDispatch(
  { database, system }: ServiceContext,
  { receiptId, channel, retriedDispatchId }: DispatchRequest,
): Promise<Dispatch> {
  return database.write(async (sql) => {
    const { pdfUri, revisionNumber } = await getReceipt(sql, receiptId);
    if (!pdfUri) throw new Error(`startDispatch: pdfUri is null (receiptId=${receiptId})`);
    const dispatch: Dispatch = {
      id: retriedDispatchId ?? system.createUuid(),
      receiptId,
      revisionNumber,
      channel,
      status: 'pending',
      remotePath: null,
      error: null,
      attemptCount: 0,
      nextAttemptAt: null,
      at: new Date().toISOString(),
    };
    await saveDispatch(sql, dispatch);
    return dispatch;
  });
}

/**
 * The dispatch can have been cancelled or deleted since it started. A success is recorded even
 * after a cancel, because the PDF did leave the device.
 */
export function recordDispatchResult(
  { database }: ServiceContext,
  dispatchId: string,
  result: DispatchResult,
): Promise<void> {
  return database.write(async (sql) => {
    const dispatch = await findDispatch(sql, dispatchId);
    if (dispatch && result.status === 'done') {
      const at = new Date().toISOString();
      await saveDispatch(sql, { ...dispatch, error: null, nextAttemptAt: null, at, ...result });
      await markReceiptSent(sql, dispatch.receiptId, dispatch.revisionNumber);
    } else if (dispatch?.status === 'pending') {
      await saveDispatch(sql, { ...dispatch, nextAttemptAt: null, ...result });
    }
  });
}

/** Resolves to `null` if the receipt has no PDF or the file is missing. */
export async function findPdfFile(
  { database, fileStore }: ServiceContext,
  receiptId: string,
): Promise<{ path: string; uri: string } | null> {
  const path = (await database.read((sql) => findReceipt(sql, receiptId)))?.pdfUri;
  const uri = path && (await fileStore.findUri(path));
  return path && uri ? { path, uri } : null;
}

/** Runs `attempt` and records its result. An exception is reported and recorded as a failure. */
export async function runDispatchAttempt(
  context: ServiceContext,
  { id, receiptId, channel }: Dispatch,
  attempt: () => Promise<DispatchResult>,
): Promise<DispatchResult> {
  const result = await attempt().catch((error: unknown): DispatchResult => {
    context.crashReporter.reportError(error, { receiptId, channel });
    return { status: 'failed', error: 'unexpected' };
  });
  await recordDispatchResult(context, id, result);
  return result;
}
