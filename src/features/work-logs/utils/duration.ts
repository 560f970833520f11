import { MINUTES_PER_HOUR } from '../schema';

export function splitDuration(durationMinutes: number): { hours: number; minutes: number } {
  return {
    hours: Math.floor(durationMinutes / MINUTES_PER_HOUR),
    minutes: durationMinutes % MINUTES_PER_HOUR,
  };
}

/** Returns the total minutes, or null for a total of zero. `hours` may be fractional. */
export function combineDuration(hours: number, minutes: number): number | null {
  const durationMinutes = Math.round(hours * MINUTES_PER_HOUR) + minutes;
  return durationMinutes === 0 ? null : durationMinutes;
}
