import { useStore } from 'zustand';

import type { Translation } from '@/i18n/en';
import type { Dispatch } from '@/interfaces/dispatch';
import { useServices } from '@/providers/ServicesProvider';

import { useDropboxStatus } from './useDropbox';

type DispatchProgress = keyof Translation['dispatch']['progress'];

/** Returns what a pending dispatch is waiting for, or `null` if it is not pending. */
export function useDispatchProgress(dispatch: Dispatch): DispatchProgress | null {
  const { isConnected, activeDispatchId } = useStore(useServices().uploadQueue.store);
  const dropboxStatus = useDropboxStatus();

  if (dispatch.status !== 'pending') return null;
  if (dispatch.channel !== 'dropbox') return 'unconfirmed';
  if (dropboxStatus === 'expired' || dropboxStatus === 'unlinked') return 'needsLink';
  if (dispatch.id === activeDispatchId) return 'uploading';
  if (!isConnected) return 'offline';
  return dispatch.nextAttemptAt ? 'retrying' : 'queued';
}
