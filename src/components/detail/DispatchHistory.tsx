import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Sending } from '@/hooks/sending/useSending';
import type { ReceiptDetail } from '@/services/receipts/receiptDetail';

import { DispatchRow } from './DispatchRow';

interface DispatchHistoryProps {
  detail: ReceiptDetail;
  sending: Sending;
}

export function DispatchHistory({ detail, sending }: DispatchHistoryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t('detail.history')} />
      {detail.dispatches.length > 0 ? (
        <RowCard
          role="list"
          items={detail.dispatches}
          renderRow={(dispatch) => (
            <DispatchRow dispatch={dispatch} detail={detail} sending={sending} />
          )}
        />
      ) : (
        <Card hasRows>
          <ListRow
            leading={<Avatar icon="paper-plane-outline" tone="neutral" />}
            title={t('detail.noHistoryTitle')}
            subtitle={t('detail.noHistoryMessage')}
          />
        </Card>
      )}
    </>
  );
}
