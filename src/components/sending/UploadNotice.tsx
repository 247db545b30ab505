import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import {
  useDropboxStatus,
  useLinkDropbox,
  useRetryUploads,
  useUploadSummary,
} from '@/hooks/sending/useDropbox';
import { useAction } from '@/hooks/useAction';
import { dismissUploadNotice } from '@/services/sending/uploads';

interface UploadNoticeProps {
  /** Shown if the uploads need no attention. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Reports uploads that wait for a sign-in, or else those that failed. */
export function UploadNotice({ fallback, style }: UploadNoticeProps): ReactNode {
  const { t } = useTranslation();
  const status = useDropboxStatus();
  const summary = useUploadSummary();
  const linking = useLinkDropbox();
  const retrying = useRetryUploads();
  const { mutate: dismissNotice } = useAction(dismissUploadNotice);
  if (!summary || !status) return null;

  const { pendingCount, undismissedPendingCount, failedCount, latestFailure } = summary;
  const appearance = { tone: 'danger', icon: 'cloud-offline-outline', style } as const;

  if ((status === 'expired' || status === 'unlinked') && undismissedPendingCount > 0) {
    return (
      <Notice
        {...appearance}
        message={t(`dropbox.${status}.waiting`, { count: pendingCount })}
        action={{ label: t(`dropbox.${status}.action`), onPress: linking.runOnce }}
        onDismiss={() => dismissNotice('pending')}
      />
    );
  }
  if (latestFailure) {
    return (
      <Notice
        {...appearance}
        message={t('dropbox.failedUploads', {
          count: failedCount,
          cause: t(`dispatch.error.${latestFailure}`),
        })}
        action={{ label: t('common.retry'), onPress: retrying.runOnce }}
        onDismiss={() => dismissNotice('failed')}
      />
    );
  }
  return fallback;
}
