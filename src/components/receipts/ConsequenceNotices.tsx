import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ReceiptDetail } from '@/services/receipts/receiptDetail';
import { isSent } from '@/utils/receiptStatus';

interface ConsequenceNoticesProps {
  action: 'delete' | 'edit';
  detail: ReceiptDetail;
}

/** Says what is at stake for this receipt, beyond the action's general message. */
export function ConsequenceNotices({
  action,
  detail: { receipt, revisions, dispatches, isBackedUp },
}: ConsequenceNoticesProps): ReactElement {
  const { t } = useTranslation();
  const [latestRevision] = revisions;
  const isUnsent = !latestRevision || !isSent(latestRevision.id, dispatches);
  const unsentPart = revisions.some(({ id }) => isSent(id, dispatches)) ? 'revision' : 'receipt';
  const isOnlyCopy = action === 'delete' && !isBackedUp;
  const hasEarlierRevisions = revisions.some(({ id }) => id !== receipt.currentRevisionId);
  const hasPendingUpload = dispatches.some(
    ({ channel, status }) => channel === 'dropbox' && status === 'pending',
  );

  return (
    <>
      {isUnsent && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t(`receipts.${isOnlyCopy ? 'onlyCopy' : 'unsent'}.${unsentPart}`)}
        />
      )}
      {action === 'delete' && hasEarlierRevisions && (
        <Notice tone="warning" icon="documents-outline" message={t('receipts.deletesRevisions')} />
      )}
      {hasPendingUpload && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('receipts.cancelsUpload')} />
      )}
    </>
  );
}
