import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { BillingError } from '../domain/access/entitlement';
import { useCore } from '../hooks/useCore';

const createQueryClient = (report) =>
  new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (!(error instanceof BillingError)) report(error);
      },
    }),
    // The data is on the phone: it needs no network, and only our own writes make it stale.
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', staleTime: Infinity },
    },
  });

export function QueryProvider({ children }) {
  const { database, report } = useCore();
  const [client] = useState(() => createQueryClient(report));

  useEffect(() => database.onWrite(() => client.invalidateQueries()), [client, database]);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
