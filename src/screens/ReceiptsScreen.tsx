import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListNotice } from '@/components/receipts/ListNotice';
import { NoReceipts } from '@/components/receipts/NoReceipts';
import { renderReceiptCell } from '@/components/receipts/ReceiptCell';
import { StatusFilter } from '@/components/receipts/StatusFilter';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { useReceiptList } from '@/hooks/receipts/useReceiptList';
import { isFilterActive, useReceiptFilterStore } from '@/stores/receiptFilterStore';
import { layout } from '@/styles/layout';

export function ReceiptsScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, status, setQuery, clearFilter } = useReceiptFilterStore();
  const receiptList = useReceiptList({ query, status });
  // Placeholder data is the result of the previous filter.
  const isFiltered = isFilterActive({ query, status }) || receiptList.isPlaceholderData;
  const hasNoReceipts = !isFiltered && receiptList.data?.length === 0;

  const noMatch = (
    <EmptyState
      illustration="search"
      title={t('receipts.noMatchTitle')}
      message={t('receipts.noMatchMessage')}
    >
      <Button variant="secondary" label={t('receipts.clearFilters')} onPress={clearFilter} />
    </EmptyState>
  );

  return (
    <>
      <TabHeader title={t('receipts.title')} leading={<Logo size={40} />}>
        {!hasNoReceipts && (
          <>
            <SearchField
              variant="onHeader"
              placeholder={t('receipts.searchPlaceholder')}
              query={query}
              onChange={setQuery}
            />
            <StatusFilter />
          </>
        )}
      </TabHeader>
      <PagedList
        query={receiptList}
        filterKey={`${status} ${query}`}
        emptyState={hasNoReceipts ? <NoReceipts /> : noMatch}
        Header={ListNotice}
        contentStyle={layout.tabContent}
        renderItem={renderReceiptCell}
      />
    </>
  );
}
