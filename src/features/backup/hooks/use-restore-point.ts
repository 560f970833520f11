import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/providers/services-context';

import { findRestorePoint } from '../restore-points';

export const RESTORE_POINT_QUERY_KEY = ['restorePoint'];

/** Returns the document name behind "Undo last import", while that is available. */
export function useRestorePoint(): string | null {
  const services = useServices();
  const query = useQuery({
    queryKey: RESTORE_POINT_QUERY_KEY,
    queryFn: () => findRestorePoint(services),
    gcTime: 0,
  });
  return query.data ?? null;
}
