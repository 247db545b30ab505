import type { Services } from '@/services/serviceContext';

import { type DispatchRequest, startDispatch } from './dispatches';
import { getDropboxStatus } from './dropboxAccount';
import { handOverPdf, type HandoverPrompt } from './handover';

/** What the user has to be asked before a dispatch can go on. */
export type DispatchPrompt =
  HandoverPrompt | { type: 'linkDropbox'; request: DispatchRequest } | { type: 'relinkDropbox' };

/** An upload is only queued: this function does not wait for it. */
export async function sendReceipt(
  services: Services,
  request: DispatchRequest,
): Promise<DispatchPrompt | null> {
  const { channel } = request;
  if (channel !== 'dropbox') return handOverPdf(services, { ...request, channel });

  const status = await getDropboxStatus(services);
  if (status === 'unlinked') return { type: 'linkDropbox', request };
  await startDispatch(services, request);
  void services.uploadQueue.processUploads();
  return status === 'expired' ? { type: 'relinkDropbox' } : null;
}
