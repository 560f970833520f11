import type { UseQueryResult } from '@tanstack/react-query';

import type { Vehicle } from '@/features/vehicles/schema';
import { listVehicles } from '@/features/vehicles/vehicle-repository';
import { useSnapshotQuery } from '@/hooks/use-database-query';

import { findEntry, findLastUsedLookupId } from '../repository';
import type { Entry, EntryKind } from '../schema';

export interface EntryFormData {
  /** Null for a new entry. */
  entry: Entry | null;
  lastUsedLookupId: string | null;
  /** Empty for an earning. */
  vehicles: Vehicle[];
}

export function useEntryFormData(kind: EntryKind, entryId?: string): UseQueryResult<EntryFormData> {
  return useSnapshotQuery(async (connection) => ({
    entry: entryId ? await findEntry(connection, kind, entryId) : null,
    lastUsedLookupId: await findLastUsedLookupId(connection, kind),
    vehicles: kind === 'expense' ? await listVehicles(connection) : [],
  }));
}
