import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import type { Services } from '@/services/serviceContext';

/** Reads through the services, and again after each commit unless `staleTime` is "static". */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  readData: (services: Services) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'staleTime'>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => readData(services), ...options });
}
