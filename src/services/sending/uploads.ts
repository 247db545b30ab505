import {
  assignUploadsToLinkedAccount,
  dismissUploads,
  failUploadsForOtherAccount,
  resetUploads,
} from '@/database/uploadRepository';
import type { Revision } from '@/interfaces/revision';
import type { ServiceContext, Services } from '@/services/serviceContext';

import { startDispatches } from './dispatches';

/** Does not wait for the uploads. A revision that is queued already is not queued again. */
export async function queueUploads(services: Services, revisions: Revision[]): Promise<void> {
  await startDispatches(services, 'dropbox', revisions);
  void services.uploadQueue.processUploads();
}

/** Tries the pending and the failed uploads now. That uses none of their automatic retries. */
export async function retryUploads({ database, uploadQueue }: Services): Promise<void> {
  await database.write(resetUploads);
  await uploadQueue.processUploads();
}

export function dismissUploadNotice(
  { database }: ServiceContext,
  status: 'pending' | 'failed',
): Promise<void> {
  return database.write((sql) => dismissUploads(sql, status));
}

/** Decides about the pending uploads that were not queued for the linked account. */
export async function resolveAccountChange(
  { database, uploadQueue }: Services,
  isAgreed: boolean,
): Promise<void> {
  await database.write(isAgreed ? assignUploadsToLinkedAccount : failUploadsForOtherAccount);
  void uploadQueue.processUploads();
}
