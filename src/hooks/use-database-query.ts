import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useId } from 'react';

import type { DatabaseTask } from '@/database/database';
import { useDatabase } from '@/providers/DatabaseProvider';

/** Reruns `task` after every commit. When `queryKey` changes, the previous data stays meanwhile. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  task: DatabaseTask<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => database.runQuery(task),
    placeholderData: keepPreviousData,
  });
}

/** Runs `task` once per mount, for the initial values of a form. */
export function useSnapshotQuery<Data>(task: DatabaseTask<Data>): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => database.runQuery(task),
    staleTime: 'static',
    gcTime: 0,
  });
}
