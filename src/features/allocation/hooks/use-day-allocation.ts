import type { UseQueryResult } from '@tanstack/react-query';

import { listDailyTotals } from '@/features/entries/repository';
import { getEarningsOnDate } from '@/features/entries/utils/totals';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getMonthRange, toCalendarMonth, type CalendarDate } from '@/utils/dates';
import { sumBy } from '@/utils/numbers';

import { listBuckets } from '../repository';
import type { Bucket } from '../schema';
import { calculateAllocation } from '../utils/allocation';

export interface AllocatedBucket extends Bucket {
  dayCents: number;
  /** The sum of the daily splits, which rounding can make differ from a split of the month. */
  monthCents: number;
}

interface DayAllocation {
  date: CalendarDate;
  earningsCents: number;
  buckets: AllocatedBucket[];
}

export function useDayAllocation(date: CalendarDate): UseQueryResult<DayAllocation> {
  return useDatabaseQuery(['dayAllocation', date], async (connection) => {
    const buckets = await listBuckets(connection);
    const days = await listDailyTotals(connection, getMonthRange(toCalendarMonth(date)));

    const earningsCents = getEarningsOnDate(days, date);
    const dayAllocation = calculateAllocation(earningsCents, buckets);
    const monthAllocations = days.map((day) => calculateAllocation(day.earningsCents, buckets));
    return {
      date,
      earningsCents,
      buckets: buckets.map((bucket) => ({
        ...bucket,
        dayCents: dayAllocation[bucket.key],
        monthCents: sumBy(monthAllocations, (allocation) => allocation[bucket.key]),
      })),
    };
  });
}
