import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use, useId } from 'react';

import type { DatabaseTask } from '@/database/database';
import { useDatabase } from '@/providers/DatabaseProvider';
import type { SqlConnection } from '@/services/sql-connection';

/** Reruns `task` after every commit. When `queryKey` changes, the previous data stays meanwhile. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  task: DatabaseTask<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  // Undefined outside a screen.
  const navigation = use(NavigationContext);
  return useQuery({
    queryKey,
    // Every mounted query refetches after a commit, and the focused screen's have priority.
    queryFn: () => database.runQuery(task, () => !navigation?.isFocused()),
    placeholderData: keepPreviousData,
  });
}

/** Runs `task` once per mount, for the initial values of a form. */
export function useSnapshotQuery<Data>(
  task: DatabaseTask<Data>,
  initialData?: Data,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => database.runQuery(task),
    staleTime: 'static',
    gcTime: 0,
    initialData,
  });
}

/** Reads the record that a form edits. Without an `id`, the data is null from the first render. */
export function useRecordSnapshot<Data>(
  id: string | undefined,
  findRecord: (connection: SqlConnection, id: string) => Promise<Data | null>,
): UseQueryResult<Data | null> {
  return useSnapshotQuery(
    async (connection) => (id ? findRecord(connection, id) : null),
    id ? undefined : null,
  );
}
