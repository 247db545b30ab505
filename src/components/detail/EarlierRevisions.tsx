import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Chevron } from '@/components/ui/Chevron';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useFormat } from '@/hooks/ui/useFormat';
import type { StoredRevision } from '@/interfaces/revision';
import type { ReceiptDetail } from '@/services/receipts/receiptDetail';

export function EarlierRevisions({ detail }: { detail: ReceiptDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const revisions = detail.revisions.filter(({ id }) => id !== detail.receipt.currentRevisionId);
  if (revisions.length === 0) return null;

  function renderRow(revision: StoredRevision): ReactElement {
    const title = t('detail.revision', { revisionNumber: revision.revisionNumber });
    if (!revision.signedValues) {
      return (
        <ListRow
          leading={<Avatar icon="document-outline" tone="neutral" />}
          title={title}
          subtitle={t('detail.revisionNotKept')}
        />
      );
    }
    return (
      <ListRow
        leading={<Avatar icon="document-text-outline" />}
        title={title}
        subtitle={t('detail.signedAt', { time: formatDate(revision.signedAt, 'dateTime') })}
        trailing={<Chevron />}
        onPress={() => navigation.navigate('Pdf', { revisionId: revision.id, isReplaced: true })}
      />
    );
  }

  return (
    <>
      <SectionTitle title={t('detail.earlierRevisions')} />
      <RowCard items={revisions} renderRow={renderRow} />
    </>
  );
}
