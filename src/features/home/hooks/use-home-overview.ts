import type { UseQueryResult } from '@tanstack/react-query';

import { listDailyTotals } from '@/features/entries/repository';
import { getEarningsOnDate, type DailyTotals } from '@/features/entries/utils/totals';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useSelectedMonth } from '@/providers/SelectedMonthProvider';
import { useToday } from '@/providers/TodayProvider';
import { getMonthRange, type DateRange } from '@/utils/dates';

interface HomeOverview {
  range: DateRange;
  days: DailyTotals[];
  todayEarningsCents: number;
}

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  const { month, currentMonth } = useSelectedMonth();
  const today = useToday();

  return useDatabaseQuery(['homeOverview', month, today], async (connection) => {
    const range = getMonthRange(month);
    const days = await listDailyTotals(connection, range);
    const daysWithToday =
      month === currentMonth
        ? days
        : await listDailyTotals(connection, { startDate: today, endDate: today });
    return { range, days, todayEarningsCents: getEarningsOnDate(daysWithToday, today) };
  });
}
