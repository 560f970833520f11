import type { DailyTotals } from '@/features/entries/utils/totals';
import { MINUTES_PER_HOUR, type WorkLog } from '@/features/work-logs/schema';
import { convertFromKm, type DistanceUnit } from '@/utils/distance';
import { sumBy } from '@/utils/numbers';

type RateUnit = 'hour' | DistanceUnit;

export interface Rate {
  centsPerUnit: number;
  /** The days on which the driver logged this unit. */
  loggedDayCount: number;
  /** The logged days, plus the other days with earnings. */
  workedDayCount: number;
}

export interface WorkHistory {
  days: readonly DailyTotals[];
  workLogs: readonly WorkLog[];
}

function getQuantity({ durationMinutes, distanceKm }: WorkLog, unit: RateUnit): number {
  return unit === 'hour'
    ? (durationMinutes ?? 0) / MINUTES_PER_HOUR
    : convertFromKm(distanceKm ?? 0, unit);
}

/**
 * Divides `totalCents` by the logged hours or distance. The total is first scaled by the logged
 * days' share of earnings, so that unlogged days do not inflate the rate. Returns null when the
 * logged days have no earnings.
 */
export function calculateRate(
  totalCents: number,
  unit: RateUnit,
  { days, workLogs }: WorkHistory,
): Rate | null {
  const relevantLogs = workLogs.filter((workLog) => getQuantity(workLog, unit) > 0);
  const loggedDates = new Set(relevantLogs.map((workLog) => workLog.date));
  const unloggedDays = days.filter((day) => day.earningsCents > 0 && !loggedDates.has(day.date));

  const earningsCents = sumBy(days, (day) => day.earningsCents);
  const loggedEarningsCents = earningsCents - sumBy(unloggedDays, (day) => day.earningsCents);
  if (loggedEarningsCents === 0) return null;

  const scaledCents = (totalCents * loggedEarningsCents) / earningsCents;
  return {
    centsPerUnit: Math.round(
      scaledCents / sumBy(relevantLogs, (workLog) => getQuantity(workLog, unit)),
    ),
    loggedDayCount: loggedDates.size,
    workedDayCount: loggedDates.size + unloggedDays.length,
  };
}
