import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { clearUploadDelays, countPendingUploads } from '@/database/dispatchRepository';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/stores/toastStore';

export function PendingUploadsRow({ isLinked }: { isLinked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const { data: pendingCount = 0 } = useQuery({
    queryKey: ['pendingUploadCount'],
    queryFn: () => database.read(countPendingUploads),
  });
  const retry = useAction(async ({ networkMonitor, uploadQueue }) => {
    await database.write(clearUploadDelays);
    if (await networkMonitor.isConnected()) await uploadQueue.processUploads();
    else showToast(t('dropbox.offline'));
  });

  return (
    <ListRow
      leading={<Avatar icon="cloud-upload-outline" />}
      overline={t('dropbox.pendingUploads')}
      title={String(pendingCount)}
      trailing={
        isLinked &&
        pendingCount > 0 && (
          <Button
            isSmall
            label={t('dropbox.retryNow')}
            isBusy={retry.isPending}
            onPress={retry.runOnce}
          />
        )
      }
    />
  );
}
