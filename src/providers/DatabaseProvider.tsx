import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode } from 'react';

import type { Database } from '@/database/database';

import { useRequiredContext } from './use-required-context';

const DatabaseContext = createContext<Database | null>(null);

export interface DataSources {
  database: Database;
  queryClient: QueryClient;
}

interface Props extends DataSources {
  children: ReactNode;
}

export function DatabaseProvider({ database, queryClient, children }: Props): ReactNode {
  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
