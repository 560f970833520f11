import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';

import { listLookups } from '../repository';
import type { Lookup, LookupKind } from '../schema';

export function useLookups(kind: LookupKind): UseQueryResult<Lookup[]> {
  return useDatabaseQuery(['lookups', kind], (connection) => listLookups(connection, kind));
}
