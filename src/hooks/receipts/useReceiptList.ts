import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { listReceipts, type ReceiptCursor } from '@/database/receiptListRepository';
import type { PagedQuery } from '@/hooks/ui/pagedQuery';
import type { ReceiptFilter, ReceiptListItem } from '@/interfaces/models';
import { useServices } from '@/providers/ServicesProvider';

function listItems({ pages }: InfiniteData<{ items: ReceiptListItem[] }>): ReceiptListItem[] {
  return pages.flatMap(({ items }) => items);
}

export function useReceiptList(filter: ReceiptFilter): PagedQuery<ReceiptListItem> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['receipts', filter],
    queryFn: ({ pageParam }) => database.read((sql) => listReceipts(sql, filter, pageParam)),
    initialPageParam: null as ReceiptCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listItems,
    placeholderData: keepPreviousData,
    // A covered list does not reload after every autosave, but once when it is shown again.
    enabled: useIsFocused(),
  });
}
