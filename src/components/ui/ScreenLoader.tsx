import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LoadError } from './LoadError';
import { StackHeader } from './StackHeader';

interface ScreenLoaderProps<Data> {
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactElement;
}

/** Renders a stack screen once `query` has data, and a header with Back until then. */
export function ScreenLoader<Data>({ query, children }: ScreenLoaderProps<Data>): ReactElement {
  if (query.data) return children(query.data);
  return (
    <>
      <StackHeader />
      {query.isError && <LoadError onRetry={query.refetch} />}
    </>
  );
}
