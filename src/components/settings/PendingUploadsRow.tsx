import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { useRetryUploads, useUploadSummary } from '@/hooks/sending/useDropbox';

export function PendingUploadsRow({ isLinked }: { isLinked: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { pendingCount = 0, failedCount = 0 } = useUploadSummary() ?? {};
  const retrying = useRetryUploads();
  const hasUploads = pendingCount + failedCount > 0;
  if (!isLinked && !hasUploads) return null;

  return (
    <>
      <Divider />
      <ListRow
        leading={
          <Avatar icon="cloud-upload-outline" tone={failedCount > 0 ? 'danger' : 'success'} />
        }
        overline={t('dropbox.pendingUploads')}
        title={String(pendingCount)}
        warning={failedCount > 0 ? t('dropbox.failedCount', { failedCount }) : undefined}
        trailing={
          isLinked &&
          hasUploads && (
            <Button
              isSmall
              label={t('dropbox.retryNow')}
              isBusy={retrying.isPending}
              onPress={retrying.runOnce}
            />
          )
        }
      />
    </>
  );
}
