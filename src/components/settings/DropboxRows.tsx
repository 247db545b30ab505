import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { useDropboxStatus } from '@/hooks/sending/useDropbox';
import type { Settings } from '@/interfaces/models';

import { DropboxAccountRow } from './DropboxAccountRow';
import { PendingUploadsRow } from './PendingUploadsRow';
import { SettingRow } from './SettingRow';

export function DropboxRows({ settings }: { settings: Settings }): ReactElement | null {
  const { t } = useTranslation();
  const status = useDropboxStatus();
  if (!status) return null;
  if (status === 'unavailable') {
    return (
      <ListRow
        leading={<Avatar icon="logo-dropbox" tone="neutral" />}
        title={t('dropbox.unavailableTitle')}
        subtitle={t('dropbox.unavailableMessage')}
      />
    );
  }
  return (
    <>
      <DropboxAccountRow status={status} accountName={settings.dropboxAccountName} />
      {status !== 'unlinked' && (
        <>
          <Divider />
          <SettingRow setting="dropboxFolder" settings={settings} />
        </>
      )}
      <PendingUploadsRow isLinked={status === 'linked'} />
    </>
  );
}
