import type { Lookup } from '@/features/lookups/schema';
import type { Vehicle } from '@/features/vehicles/schema';

/** Prefers the last used lookup, then the first active one. */
export function findDefaultLookup(
  lookups: readonly Lookup[],
  lastUsedId: string | null,
): Lookup | undefined {
  const activeLookups = lookups.filter((lookup) => !lookup.archived);
  return activeLookups.find((lookup) => lookup.id === lastUsedId) ?? activeLookups[0];
}

/** Fuel and Maintenance belong to the driver's vehicle when there is exactly one. */
export function findDefaultVehicle(
  category: Lookup | undefined,
  vehicles: readonly Vehicle[],
): Vehicle | undefined {
  const isVehicleCategory = category?.seedKey === 'fuel' || category?.seedKey === 'maintenance';
  return isVehicleCategory && vehicles.length === 1 ? vehicles[0] : undefined;
}
