import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type ActionResult, useAction } from '@/hooks/useAction';
import { useServices } from '@/providers/ServicesProvider';
import {
  type DropboxStatus,
  getDropboxStatus,
  linkDropbox,
} from '@/services/sending/dropboxAccount';
import { showToast } from '@/stores/toastStore';

/** `undefined` while loading. */
export function useDropboxStatus(): DropboxStatus | undefined {
  const services = useServices();
  return useQuery({ queryKey: ['dropboxStatus'], queryFn: () => getDropboxStatus(services) }).data;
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
