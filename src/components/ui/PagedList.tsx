import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';

import type { PagedQuery } from '@/hooks/pagedQuery';

import { ListSkeleton } from './ListSkeleton';
import { LoadError } from './LoadError';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** The list scrolls to the top when this value changes. */
  filterKey: string;
  emptyState: ReactElement | null;
  contentStyle?: ViewStyle;
  renderItem: (item: Item, previousItem?: Item, nextItem?: Item) => ReactElement;
}

/** A virtualized list with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  filterKey,
  emptyState,
  contentStyle,
  renderItem,
}: PagedListProps<Item>): ReactElement | null {
  const { data: items, isError, isFetching, hasNextPage, fetchNextPage, refetch } = query;
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  if (isError && !isFetching) return <LoadError onRetry={refetch} />;
  if (isError || !items) return <ListSkeleton />;
  if (items.length === 0) return emptyState;
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderItem(item, items[index - 1], items[index + 1])}
      onEndReached={() => hasNextPage && void fetchNextPage()}
      // Otherwise a row that is added at the top would be outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}
