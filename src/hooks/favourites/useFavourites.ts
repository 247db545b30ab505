import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  FAVOURITE_PAGE_SIZE,
  findDuplicateFavourite,
  listFavourites,
} from '@/database/favouriteRepository';
import type { PagedQuery } from '@/hooks/ui/pagedQuery';
import { useAction } from '@/hooks/useAction';
import { useServiceQuery } from '@/hooks/useServiceQuery';
import type { Favourite, FavouriteInput, FavouriteKind } from '@/interfaces/models';
import { useServices } from '@/providers/ServicesProvider';
import { removeFavourite, storeFavourite } from '@/services/favourites/favourites';
import { showToast } from '@/stores/toastStore';

function flattenPages({ pages }: InfiniteData<Favourite[]>): Favourite[] {
  return pages.flat();
}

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
  const { data } = useServiceQuery(
    ['duplicateFavourite', input],
    ({ database }) => database.read((sql) => findDuplicateFavourite(sql, input)),
    { placeholderData: keepPreviousData },
  );
  return Boolean(data);
}

/** Returns a function that deletes a favourite and offers Undo. */
export function useDeleteFavourite(): (favourite: Favourite) => void {
  const { t } = useTranslation();
  const { mutate: restoreFavourite } = useAction(storeFavourite);

  const { mutate } = useAction(async (services, favourite: Favourite) => {
    await removeFavourite(services, favourite.id);
    showToast(t('favourites.deleted', { label: favourite.label }), {
      label: t('common.undo'),
      onPress: () => restoreFavourite(favourite),
    });
  });
  return mutate;
}
