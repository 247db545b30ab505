import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FavouritesEmptyState } from '@/components/favourites/FavouritesEmptyState';
import { Divider } from '@/components/ui/Divider';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { useFavouriteList } from '@/hooks/favourites/useFavourites';
import type { Favourite, FavouriteKind } from '@/interfaces/models';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/theme';

interface FavouriteSearchProps {
  kind: FavouriteKind;
  renderRow: (favourite: Favourite) => ReactElement;
}

/** The search field and the list of a picker sheet. */
export function FavouriteSearch({ kind, renderRow }: FavouriteSearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const favouriteList = useFavouriteList(kind, query);
  return (
    <View style={styles.container}>
      <View style={layout.page}>
        <SearchField
          variant="muted"
          placeholder={t(`favourites.${kind}.searchPlaceholder`)}
          query={query}
          onChange={setQuery}
        />
      </View>
      <PagedList
        query={favouriteList}
        filterKey={query}
        emptyState={<FavouritesEmptyState kind={kind} hasQuery={query !== ''} />}
        renderItem={(favourite, previousFavourite) => (
          <View style={layout.page}>
            {previousFavourite && <Divider />}
            {renderRow(favourite)}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The height does not follow the matches, so the search field stays in position.
  container: {
    flexShrink: 1,
    gap: spacing.sm,
    height: 400,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
});
