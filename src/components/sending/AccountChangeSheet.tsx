import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useDropboxStatus, useUploadSummary } from '@/hooks/sending/useDropbox';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { resolveAccountChange } from '@/services/sending/uploads';

/** Appears while uploads wait that were not queued for the linked Dropbox account. */
export function AccountChangeSheet(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUploadSummary()?.otherAccountCount;
  const isLinked = useDropboxStatus() === 'linked';
  const accountName = useSettings().data?.dropboxAccountName;
  const { runOnce: recordAnswer } = useAction(resolveAccountChange, { channel: 'dropbox' });
  if (!count || !isLinked) return null;

  return (
    <ConfirmationSheet
      icon="logo-dropbox"
      tone="warning"
      title={t('dropbox.accountChangeTitle')}
      message={t('dropbox.accountChangeMessage', { count, accountName })}
      confirmAction={{ label: t('dropbox.upload'), onPress: () => recordAnswer(true) }}
      declineAction={{ label: t('dropbox.doNotUpload'), onPress: () => recordAnswer(false) }}
      onClose={() => recordAnswer(false)}
    />
  );
}
