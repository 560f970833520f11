import type { UseQueryResult } from '@tanstack/react-query';

import { listLookups } from '@/features/lookups/repository';
import type { Lookup } from '@/features/lookups/schema';
import type { Vehicle } from '@/features/vehicles/schema';
import { listVehicles } from '@/features/vehicles/vehicle-repository';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import type { SqlConnection } from '@/services/sql-connection';

import { findLastUsedLookupId } from '../repository';
import { LOOKUP_KINDS, type EntryKind } from '../schema';

export interface EntryFormOptions {
  lookups: Lookup[];
  lastUsedLookupId: string | null;
  /** Empty for an earning. */
  vehicles: Vehicle[];
}

async function readOptions(connection: SqlConnection, kind: EntryKind): Promise<EntryFormOptions> {
  const [lookups, lastUsedLookupId, vehicles] = await Promise.all([
    listLookups(connection, LOOKUP_KINDS[kind]),
    findLastUsedLookupId(connection, kind),
    kind === 'expense' ? listVehicles(connection) : [],
  ]);
  return { lookups, lastUsedLookupId, vehicles };
}

/** Reads both kinds, so that the preloaded form can open as either without waiting. */
export function useEntryFormOptions(): UseQueryResult<Record<EntryKind, EntryFormOptions>> {
  return useDatabaseQuery(['entryFormOptions'], async (connection) => {
    const [earning, expense] = await Promise.all([
      readOptions(connection, 'earning'),
      readOptions(connection, 'expense'),
    ]);
    return { earning, expense };
  });
}
