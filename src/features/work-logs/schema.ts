import { z } from 'zod/v3';

import { calendarDateSchema, createOptionalSchema } from '@/utils/value-schemas';

export const MINUTES_PER_HOUR = 60;
export const MAX_DURATION_MINUTES = 24 * MINUTES_PER_HOUR;
export const MAX_DAILY_DISTANCE_KM = 2_000;

export const workLogSchema = z.object({
  date: calendarDateSchema,
  durationMinutes: createOptionalSchema(z.number().int().positive().max(MAX_DURATION_MINUTES)),
  distanceKm: createOptionalSchema(z.number().min(0.1).max(MAX_DAILY_DISTANCE_KM)),
});

/** One per day, not per platform, because the time spent on several platforms overlaps. */
export type WorkLog = z.output<typeof workLogSchema>;
