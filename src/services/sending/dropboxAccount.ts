import { getSettings } from '@/database/settingsRepository';
import type { LinkResult } from '@/interfaces/dropbox';
import type { ServiceContext, Services } from '@/services/serviceContext';
import { changeSettings } from '@/services/settings';

/** `expired`: an account was linked, but Dropbox refuses its token or the token is lost. */
export type DropboxStatus = 'unavailable' | 'unlinked' | 'expired' | 'linked';

export async function getDropboxStatus({
  database,
  dropbox,
}: ServiceContext): Promise<DropboxStatus> {
  if (!dropbox) return 'unavailable';
  const { dropboxLinked, dropboxAccountName } = await database.read(getSettings);
  if (dropboxLinked && (await dropbox.hasToken())) return 'linked';
  return dropboxAccountName ? 'expired' : 'unlinked';
}

/** Signs in and resumes the pending uploads. */
export async function linkDropbox(services: Services): Promise<LinkResult['outcome']> {
  const { dropbox, uploadQueue } = services;
  if (!dropbox) return 'failed';
  // Stops the queue, which would otherwise use the new token before its account is known.
  await changeSettings(services, { dropboxLinked: false });
  const result = await dropbox.linkAccount();
  if (result.outcome === 'linked') {
    await changeSettings(services, {
      dropboxLinked: true,
      dropboxAccountId: result.accountId,
      dropboxAccountName: result.accountName,
    });
    void uploadQueue.processUploads();
  }
  return result.outcome;
}

export async function unlinkDropbox(context: ServiceContext): Promise<void> {
  await changeSettings(context, { dropboxLinked: false, dropboxAccountName: '' });
  await context.dropbox?.unlinkAccount();
}

/** The iOS keychain outlives the app, so a new installation can find an earlier one's token. */
export async function deleteOrphanedToken({ database, dropbox }: ServiceContext): Promise<void> {
  const { dropboxLinked } = await database.read(getSettings);
  if (!dropboxLinked) await dropbox?.unlinkAccount();
}
