import type { DailyTotals, Totals } from '@/features/entries/utils/totals';
import { getWeekdayIndex, type CalendarDate } from '@/utils/dates';

interface WeekdayAverage {
  /** Any date that falls on the weekday. */
  date: CalendarDate;
  averageEarningsCents: number;
}

/** Returns null against a net of zero or less, where a percentage has no meaning. */
export function calculateChangePercent(netCents: number, previousNetCents: number): number | null {
  if (previousNetCents <= 0) return null;
  return Math.round(((netCents - previousNetCents) * 100) / previousNetCents);
}

/** Returns the share of earnings that was kept: 0 on a loss, and null without earnings. */
export function calculateMarginPercent({ earningsCents, netCents }: Totals): number | null {
  if (earningsCents === 0) return null;
  return Math.round((Math.max(netCents, 0) * 100) / earningsCents);
}

/** Averages over the days with earnings, so that days off and a fifth Friday do not skew it. */
export function findBestWeekday(days: readonly DailyTotals[]): WeekdayAverage | undefined {
  const weekdays = new Map<number, { date: CalendarDate; totalCents: number; dayCount: number }>();
  for (const { date, earningsCents } of days) {
    if (earningsCents === 0) continue;
    const weekdayIndex = getWeekdayIndex(date);
    const { totalCents = 0, dayCount = 0 } = weekdays.get(weekdayIndex) ?? {};
    weekdays.set(weekdayIndex, {
      date,
      totalCents: totalCents + earningsCents,
      dayCount: dayCount + 1,
    });
  }

  return [...weekdays.values()]
    .map(({ date, totalCents, dayCount }) => ({
      date,
      averageEarningsCents: Math.round(totalCents / dayCount),
    }))
    .sort((first, second) => second.averageEarningsCents - first.averageEarningsCents)[0];
}
