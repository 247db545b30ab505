import { deleteFavourite, saveFavourite } from '@/database/favouriteRepository';
import type { Favourite, FavouriteInput } from '@/interfaces/models';
import type { System } from '@/interfaces/system';
import type { ServiceContext } from '@/services/serviceContext';

export function buildFavourite(system: System, input: FavouriteInput): Favourite {
  return { ...input, id: system.createUuid(), useCount: 0, createdAt: new Date().toISOString() };
}

export function storeFavourite(
  { database }: ServiceContext,
  favourite: Favourite,
): Promise<'saved' | 'duplicate'> {
  return database.write((sql) => saveFavourite(sql, favourite));
}

export function removeFavourite({ database }: ServiceContext, favouriteId: string): Promise<void> {
  return database.write((sql) => deleteFavourite(sql, favouriteId));
}
