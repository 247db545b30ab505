import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;
