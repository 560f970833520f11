import type { UseQueryResult } from '@tanstack/react-query';

import { useSnapshotQuery } from '@/hooks/use-database-query';

import { findEntry, findLastUsedLookupId } from '../repository';
import type { Entry, EntryKind } from '../schema';

export interface EntryFormData {
  /** Null for a new entry. */
  entry: Entry | null;
  lastUsedLookupId: string | null;
}

export function useEntryFormData(kind: EntryKind, entryId?: string): UseQueryResult<EntryFormData> {
  return useSnapshotQuery(async (connection) => ({
    entry: entryId ? await findEntry(connection, kind, entryId) : null,
    lastUsedLookupId: await findLastUsedLookupId(connection, kind),
  }));
}
