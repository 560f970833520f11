import type { Lookup } from '@/features/lookups/schema';

/** Prefers the last used lookup, then the first active one. */
export function findDefaultLookup(
  lookups: readonly Lookup[],
  lastUsedId: string | null,
): Lookup | undefined {
  const activeLookups = lookups.filter((lookup) => !lookup.archived);
  return activeLookups.find((lookup) => lookup.id === lastUsedId) ?? activeLookups[0];
}
