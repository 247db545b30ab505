import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ComponentType, type ReactElement, useEffect, useMemo, useRef } from 'react';
import type { ViewStyle } from 'react-native';

import type { PagedQuery } from '@/hooks/ui/pagedQuery';

import { ListSkeleton } from './ListSkeleton';
import { LoadError } from './LoadError';

/** About two rows on each side of the viewport. A search renders each of them per keystroke. */
export const DRAW_DISTANCE = 160;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  /** The list scrolls to the top when this value changes. */
  filterKey: string;
  emptyState: ReactElement | null;
  Header?: ComponentType;
  contentStyle?: ViewStyle;
  /** With a stable identity, a keystroke renders the rows only once its results arrive. */
  renderItem: (item: Item, previousItem?: Item, nextItem?: Item) => ReactElement;
}

/** A virtualized list with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  filterKey,
  emptyState,
  Header,
  contentStyle,
  renderItem,
}: PagedListProps<Item>): ReactElement | null {
  const { data: items, isEnabled, isError, fetchNextPage } = query;
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  const list = useMemo(
    () => (
      <FlashList
        ref={listRef}
        data={items}
        ListHeaderComponent={Header}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderItem(item, items?.[index - 1], items?.[index + 1])}
        // A hidden list, whose query is disabled, can have no height and is then always at its end.
        onEndReached={() => isEnabled && void fetchNextPage({ cancelRefetch: false })}
        // Otherwise a row that is added at the top would be outside the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
    ),
    [Header, contentStyle, fetchNextPage, isEnabled, items, renderItem],
  );

  if (isError && !query.isFetching) return <LoadError onRetry={query.refetch} />;
  if (isError || !items) return <ListSkeleton />;
  return items.length > 0 ? list : emptyState;
}
