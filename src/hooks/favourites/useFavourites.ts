import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deleteFavourite,
  FAVOURITE_PAGE_SIZE,
  findDuplicateFavourite,
  incrementUseCount,
  listFavourites,
  saveFavourite,
} from '@/database/favouriteRepository';
import { flattenPages, type PagedQuery } from '@/hooks/ui/pagedQuery';
import { useAction } from '@/hooks/useAction';
import type { Favourite, FavouriteInput, FavouriteKind } from '@/interfaces/models';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/stores/toastStore';

export function useFavouriteList(
  kind: FavouriteKind,
  query: string,
  isEnabled = true,
): PagedQuery<Favourite> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: ['favourites', kind, query],
    queryFn: ({ pageParam }) => database.read((sql) => listFavourites(sql, kind, query, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length === FAVOURITE_PAGE_SIZE ? pages.length : null),
    select: flattenPages,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

export function useIsFavourite(input: FavouriteInput): boolean {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey: ['duplicateFavourite', input],
    queryFn: () => database.read((sql) => findDuplicateFavourite(sql, input)),
    placeholderData: keepPreviousData,
  });
  return Boolean(data);
}

/** Returns a function that counts one use of the favourite with the given id. */
export function useCountFavouriteUse(): (favouriteId: string) => void {
  const { mutate } = useAction(({ database }, favouriteId: string) =>
    database.write((sql) => incrementUseCount(sql, favouriteId)),
  );
  return mutate;
}

/** Returns a function that deletes a favourite and offers Undo. */
export function useDeleteFavourite(): (favourite: Favourite) => void {
  const { t } = useTranslation();
  const { mutate: restoreFavourite } = useAction(({ database }, favourite: Favourite) =>
    database.write((sql) => saveFavourite(sql, favourite)),
  );
  const { mutate } = useAction(async ({ database }, favourite: Favourite) => {
    await database.write((sql) => deleteFavourite(sql, favourite.id));
    showToast(t('favourites.deleted', { label: favourite.label }), {
      label: t('common.undo'),
      onPress: () => restoreFavourite(favourite),
    });
  });
  return mutate;
}
