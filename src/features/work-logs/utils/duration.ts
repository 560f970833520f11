import { MINUTES_PER_HOUR } from '../schema';

export function splitDuration(durationMinutes: number): { hours: number; minutes: number } {
  return {
    hours: Math.floor(durationMinutes / MINUTES_PER_HOUR),
    minutes: durationMinutes % MINUTES_PER_HOUR,
  };
}
