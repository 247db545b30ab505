import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import type { Services } from '@/services/serviceContext';

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

/** A run of commits, such as a queue of uploads, reloads the screens at most this often. */
const RELOAD_INTERVAL_MS = 100;

const ServicesContext = createContext<Services | null>(null);

function createQueryClient({ crashReporter }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => crashReporter.reportError(error) }),
    // The data is local: it needs no network and changes only through a commit.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(services));

  useEffect(() => {
    const reloadQueries = throttle(() => void queryClient.invalidateQueries(), RELOAD_INTERVAL_MS);
    return services.database.subscribeToChanges(reloadQueries);
  }, [services, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices: expected a ServicesProvider ancestor');
  return services;
}
