import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FavouriteCell } from '@/components/favourites/FavouriteCell';
import { FavouritesEmptyState } from '@/components/favourites/FavouritesEmptyState';
import { FavouriteSheet } from '@/components/favourites/FavouriteSheet';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useDeleteFavourite, useFavouriteList } from '@/hooks/favourites/useFavourites';
import { type Favourite, FAVOURITE_KINDS, type FavouriteKind } from '@/interfaces/models';
import { layout } from '@/styles/layout';

const MIN_ROW_COUNT_FOR_SEARCH = 10;

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<FavouriteKind>('person');
  // null until the user searches in this segment.
  const [query, setQuery] = useState<string | null>(null);
  const [sheet, setSheet] = useState<{ favourite?: Favourite } | null>(null);
  const favouriteList = useFavouriteList(kind, query ?? '', useIsFocused());
  const deleteFavourite = useDeleteFavourite();
  const hasSearch = query !== null || (favouriteList.data?.length ?? 0) >= MIN_ROW_COUNT_FOR_SEARCH;
  const addAction = { label: t(`favourites.${kind}.add`), onPress: () => setSheet({}) };

  const editFavourite = useCallback((favourite: Favourite) => setSheet({ favourite }), []);

  const renderCell = useCallback(
    (favourite: Favourite, previousFavourite?: Favourite, nextFavourite?: Favourite) => (
      <FavouriteCell
        favourite={favourite}
        isFirst={!previousFavourite}
        isLast={!nextFavourite}
        onEdit={editFavourite}
        onDelete={deleteFavourite}
      />
    ),
    [deleteFavourite, editFavourite],
  );

  function selectKind(selectedKind: FavouriteKind): void {
    setKind(selectedKind);
    setQuery(null);
  }

  return (
    <>
      <TabHeader
        title={t('favourites.title')}
        trailing={
          <Button
            variant="onHeader"
            isSmall
            icon="add"
            label={t('common.add')}
            aria-label={addAction.label}
            onPress={addAction.onPress}
          />
        }
      >
        <SegmentedControl
          values={FAVOURITE_KINDS}
          selectedValue={kind}
          getLabel={(value) => t(`favourites.${value}.segment`)}
          onSelect={selectKind}
        />
        {hasSearch && (
          <SearchField
            variant="onHeader"
            placeholder={t(`favourites.${kind}.searchPlaceholder`)}
            query={query ?? ''}
            onChange={setQuery}
          />
        )}
      </TabHeader>
      <PagedList
        query={favouriteList}
        filterKey={`${kind} ${query}`}
        contentStyle={layout.tabContent}
        emptyState={
          <FavouritesEmptyState kind={kind} hasQuery={Boolean(query)}>
            <Button icon="add" {...addAction} />
          </FavouritesEmptyState>
        }
        renderItem={renderCell}
      />
      {sheet && (
        <FavouriteSheet
          kind={kind}
          favourite={sheet.favourite}
          onDelete={deleteFavourite}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
