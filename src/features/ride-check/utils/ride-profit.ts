import { calculateTotals } from '@/features/entries/utils/totals';
import { calculateRate, type WorkHistory } from '@/features/statistics/utils/rates';
import { MINUTES_PER_HOUR } from '@/features/work-logs/schema';
import type { DistanceUnit } from '@/utils/distance';

const MIN_DISTANCE_DAY_COUNT = 5;

/** Rates derived from a `WorkHistory`. A value is null without enough data. */
export interface Baseline {
  costCentsPerUnit: number | null;
  hourlyNetCents: number | null;
}

export interface Ride {
  payCents: number;
  /** In the driver's distance unit. */
  distance: number;
  durationMinutes: number | null;
}

export interface RideProfit {
  netCents: number;
  hourlyNetCents: number | null;
}

export function calculateBaseline(history: WorkHistory, distanceUnit: DistanceUnit): Baseline {
  const { expensesCents, netCents } = calculateTotals(history.days);
  const cost = expensesCents > 0 ? calculateRate(expensesCents, distanceUnit, history) : null;
  return {
    costCentsPerUnit:
      cost && cost.loggedDayCount >= MIN_DISTANCE_DAY_COUNT ? cost.centsPerUnit : null,
    hourlyNetCents: calculateRate(netCents, 'hour', history)?.centsPerUnit ?? null,
  };
}

export function calculateRideProfit(
  { payCents, distance, durationMinutes }: Ride,
  costCentsPerUnit: number,
): RideProfit {
  const netCents = payCents - Math.round(distance * costCentsPerUnit);
  const hourlyNetCents =
    durationMinutes === null ? null : Math.round((netCents * MINUTES_PER_HOUR) / durationMinutes);
  return { netCents, hourlyNetCents };
}
