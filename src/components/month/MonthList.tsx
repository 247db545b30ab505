import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UploadNotice } from '@/components/sending/UploadNotice';
import { CardCell } from '@/components/ui/CardCell';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { DRAW_DISTANCE } from '@/components/ui/PagedList';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { MonthSelection } from '@/hooks/sending/useMonth';
import { findDelivery, type MonthOverview } from '@/services/sending/monthOverview';
import { layout } from '@/styles/layout';

import { MonthRow } from './MonthRow';
import { UnsignedNotice } from './UnsignedNotice';

interface MonthListProps {
  overview: MonthOverview;
  selection: MonthSelection;
}

export function MonthList({
  overview: { revisions, unsignedReceipts },
  selection,
}: MonthListProps): ReactElement {
  const { t } = useTranslation();
  const { selectedRevisions, isAllSelected, toggleRevision, toggleAll } = selection;

  return (
    <FlashList
      data={revisions}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={layout.scrollContent}
      ListHeaderComponent={
        <View style={layout.page}>
          <View style={layout.stack}>
            <UploadNotice />
            <UnsignedNotice receipts={unsignedReceipts} />
            {revisions.length > 0 && revisions.every(findDelivery) && (
              <Notice tone="success" message={t('month.allSent')} />
            )}
          </View>
          <SectionTitle
            title={t('month.signedReceipts')}
            trailing={
              <LinkButton
                label={isAllSelected ? t('month.selectNone') : t('month.selectAll')}
                onPress={toggleAll}
              />
            }
          />
        </View>
      }
      renderItem={({ item: revision, index }) => (
        <View style={layout.page}>
          <CardCell isFirst={index === 0} isLast={index === revisions.length - 1}>
            <MonthRow
              revision={revision}
              isSelected={selectedRevisions.includes(revision)}
              onToggle={() => toggleRevision(revision)}
            />
          </CardCell>
        </View>
      )}
    />
  );
}
