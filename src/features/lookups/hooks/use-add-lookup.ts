import { useDatabase } from '@/providers/DatabaseProvider';
import { useServices } from '@/providers/services-context';

import { findOrInsertLookup } from '../repository';
import type { LookupKind } from '../schema';

/** The returned function resolves to the id of the new or existing lookup with that name. */
export function useAddLookup(kind: LookupKind): (name: string) => Promise<string> {
  const database = useDatabase();
  const { clock, generateId } = useServices();

  return (name) => {
    const lookup = { kind, id: generateId(), name, createdAt: clock.getNow().toISOString() };
    return database.runTransaction((connection) => findOrInsertLookup(connection, lookup));
  };
}
