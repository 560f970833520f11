import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/providers/services-context';
import { runBestEffort } from '@/utils/run-best-effort';

import { deleteExpiredRestorePoints } from '../restore-points';
import { RESTORE_POINT_QUERY_KEY } from './use-restore-point';

/** Deletes the copies of the driver's data that exports and imports leave behind. */
export function useFileCleanup(): void {
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function expireRestorePoints(): Promise<void> {
      await runBestEffort('delete expired restore points', deleteExpiredRestorePoints(services));
      await queryClient.invalidateQueries({ queryKey: RESTORE_POINT_QUERY_KEY });
    }

    void runBestEffort('delete shared files', services.files.deleteSharedFiles());
    void expireRestorePoints();
    return services.subscribeToForeground(expireRestorePoints);
  }, [services, queryClient]);
}
