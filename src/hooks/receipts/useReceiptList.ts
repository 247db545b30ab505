import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { listReceipts, RECEIPT_PAGE_SIZE, type ReceiptCursor } from '@/database/receiptRepository';
import { flattenPages, type PagedQuery } from '@/hooks/ui/pagedQuery';
import type { ReceiptFilter, ReceiptSummary } from '@/interfaces/models';
import { useServices } from '@/providers/ServicesProvider';

export function useReceiptList(filter: ReceiptFilter): PagedQuery<ReceiptSummary> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['receipts', filter],
    queryFn: ({ pageParam }) => database.read((sql) => listReceipts(sql, filter, pageParam)),
    initialPageParam: null as ReceiptCursor | null,
    getNextPageParam: (page) => page[RECEIPT_PAGE_SIZE - 1],
    select: flattenPages,
    placeholderData: keepPreviousData,
    // A covered list does not reload after every autosave, but once when it is shown again.
    enabled: useIsFocused(),
  });
}
