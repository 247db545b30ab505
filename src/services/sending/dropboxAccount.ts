import { getSettings, updateSettings } from '@/database/settingsRepository';
import type { LinkResult } from '@/interfaces/dropbox';
import type { ServiceContext, Services } from '@/services/serviceContext';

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
export async function linkDropbox({
  database,
  dropbox,
  uploadQueue,
}: Services): Promise<LinkResult['outcome']> {
  if (!dropbox) return 'failed';
  // Stops the queue, which would otherwise use the new token before its account is known.
  await database.write((sql) => updateSettings(sql, { dropboxLinked: false }));
  const result = await dropbox.linkAccount();
  if (result.outcome === 'linked') {
    await database.write((sql) =>
      updateSettings(sql, {
        dropboxLinked: true,
        dropboxAccountId: result.accountId,
        dropboxAccountName: result.accountName,
      }),
    );
    void uploadQueue.processUploads();
  }
  return result.outcome;
}

export async function unlinkDropbox({ database, dropbox }: ServiceContext): Promise<void> {
  await database.write((sql) =>
    updateSettings(sql, { dropboxLinked: false, dropboxAccountName: '' }),
  );
  await dropbox?.unlinkAccount();
}

/** The iOS keychain outlives the app, so a new installation can find an earlier one's token. */
export async function deleteOrphanedToken({ database, dropbox }: ServiceContext): Promise<void> {
  const { dropboxLinked } = await database.read(getSettings);
  if (!dropboxLinked) await dropbox?.unlinkAccount();
}
