import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function flattenPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}
