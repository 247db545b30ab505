import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { ReceiptDispatch } from '@/hooks/sending/useReceiptDispatch';
import type { Dispatch } from '@/interfaces/models';
import { layout } from '@/styles/layout';

import { DispatchRow } from './DispatchRow';

interface DispatchHistoryProps {
  dispatches: Dispatch[];
  revisionNumber: number;
  receiptDispatch: ReceiptDispatch;
}

export function DispatchHistory({
  dispatches,
  revisionNumber,
  receiptDispatch,
}: DispatchHistoryProps): ReactElement {
  const { t } = useTranslation();
  const [newestDispatch] = dispatches;
  return (
    <>
      <SectionTitle title={t('detail.history')} />
      <Card hasRows style={layout.shrink}>
        {newestDispatch ? (
          // The key resets the scroll position, so that a new dispatch is visible.
          <ScrollView
            key={newestDispatch.id}
            role="list"
            aria-label={t('detail.history')}
            tabIndex={0}
          >
            {dispatches.map((dispatch) => (
              <Fragment key={dispatch.id}>
                {dispatch !== newestDispatch && <Divider />}
                <DispatchRow
                  dispatch={dispatch}
                  isCurrentRevision={dispatch.revisionNumber === revisionNumber}
                  receiptDispatch={receiptDispatch}
                />
              </Fragment>
            ))}
          </ScrollView>
        ) : (
          <ListRow
            leading={<Avatar icon="paper-plane-outline" tone="neutral" />}
            title={t('detail.noHistoryTitle')}
            subtitle={t('detail.noHistoryMessage')}
          />
        )}
      </Card>
    </>
  );
}
