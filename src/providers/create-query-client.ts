import { notifyManager, QueryClient } from '@tanstack/react-query';

import type { Database } from '@/database/database';

// The default scheduler is a zero-delay timer, which can hold a result back by a frame.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

/** The client refetches every mounted query after each commit, so no mutation lists query keys. */
export function createQueryClient(database: Database): QueryClient {
  // The default networkMode pauses queries while the phone is offline.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity } },
  });

  database.subscribeToChanges(() => {
    // A screen that mounts later must not start from outdated rows.
    queryClient.removeQueries({ type: 'inactive' });
    void queryClient.invalidateQueries();
  });
  return queryClient;
}
