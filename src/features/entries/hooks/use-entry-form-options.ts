import type { UseQueryResult } from '@tanstack/react-query';

import { listLookups } from '@/features/lookups/repository';
import type { Lookup } from '@/features/lookups/schema';
import type { Vehicle } from '@/features/vehicles/schema';
import { listVehicles } from '@/features/vehicles/vehicle-repository';
import { useDatabaseQuery } from '@/hooks/use-database-query';

import { findLastUsedLookupId } from '../repository';
import { LOOKUP_KINDS, type EntryKind } from '../schema';

export interface EntryFormOptions {
  lookups: Lookup[];
  lastUsedLookupId: string | null;
  /** Empty for an earning. */
  vehicles: Vehicle[];
}

export function useEntryFormOptions(kind: EntryKind): UseQueryResult<EntryFormOptions> {
  return useDatabaseQuery(['entryFormOptions', kind], async (connection) => {
    const [lookups, lastUsedLookupId, vehicles] = await Promise.all([
      listLookups(connection, LOOKUP_KINDS[kind]),
      findLastUsedLookupId(connection, kind),
      kind === 'expense' ? listVehicles(connection) : [],
    ]);
    return { lookups, lastUsedLookupId, vehicles };
  });
}
