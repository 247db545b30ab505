import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getUploadSummary } from '@/database/uploadRepository';
import { type ActionResult, useAction } from '@/hooks/useAction';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { UploadSummary } from '@/interfaces/dispatch';
import {
  type DropboxStatus,
  getDropboxStatus,
  linkDropbox,
} from '@/services/sending/dropboxAccount';
import { retryUploads } from '@/services/sending/uploads';
import { showToast } from '@/stores/toastStore';

/** `undefined` while loading. */
export function useDropboxStatus(): DropboxStatus | undefined {
  return useServiceQuery(['dropboxStatus'], getDropboxStatus).data;
}

/** `undefined` while loading. */
export function useUploadSummary(): UploadSummary | undefined {
  return useServiceQuery(['uploadSummary'], ({ database }) => database.read(getUploadSummary)).data;
}

/** Calls `onExpiry` if the sign-in expires while the screen is in front. */
export function useDropboxExpiry(onExpiry: () => unknown): void {
  const navigation = useNavigation();
  const status = useDropboxStatus();
  const previousStatusRef = useRef(status);
  const handleExpiry = useEffectEvent(() => navigation.isFocused() && onExpiry());

  useEffect(() => {
    if (previousStatusRef.current === 'linked' && status === 'expired') handleExpiry();
    previousStatusRef.current = status;
  }, [status]);
}

export function useRetryUploads(): ActionResult {
  const { t } = useTranslation();

  return useAction(
    async (services) => {
      await retryUploads(services);
      if (!(await services.networkMonitor.isConnected())) showToast(t('dropbox.offline'));
    },
    { channel: 'dropbox' },
  );
}

export function useLinkDropbox(onLinked?: () => void): ActionResult {
  const { t } = useTranslation();
  return useAction(
    async (services) => {
      const outcome = await linkDropbox(services);
      if (outcome === 'failed') showToast(t('dropbox.linkFailed'));
      if (outcome === 'linked') onLinked?.();
    },
    { channel: 'dropbox' },
  );
}
