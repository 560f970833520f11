export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

export function convertToKm(distance: number, unit: DistanceUnit): number {
  return distance * KM_PER_UNIT[unit];
}

export function convertFromKm(distanceKm: number, unit: DistanceUnit): number {
  return distanceKm / KM_PER_UNIT[unit];
}
