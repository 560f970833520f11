import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';

import type { Database } from '@/database/database';

import { useRequiredContext } from './use-required-context';

const DatabaseContext = createContext<Database | null>(null);

// The default scheduler is a zero-delay timer, which can hold a result back by a frame.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

function createQueryClient(): QueryClient {
  // The default networkMode pauses queries while the phone is offline.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
  });
}

interface Props {
  database: Database;
  children: ReactNode;
}

/** Refetches every mounted query after each commit, so no mutation lists query keys. */
export function DatabaseProvider({ database, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.subscribeToChanges(() => {
        // A screen that mounts later must not start from outdated rows.
        queryClient.removeQueries({ type: 'inactive' });
        void queryClient.invalidateQueries();
      }),
    [database, queryClient],
  );

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
