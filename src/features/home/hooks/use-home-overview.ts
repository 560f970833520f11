import type { UseQueryResult } from '@tanstack/react-query';

import { listDailyTotals } from '@/features/entries/repository';
import { getEarningsOnDate, type DailyTotals } from '@/features/entries/utils/totals';
import { listOpenReminders } from '@/features/vehicles/reminder-repository';
import type { ReminderDetails } from '@/features/vehicles/schema';
import { sortByUrgency } from '@/features/vehicles/utils/reminder-urgency';
import { findWorkLog } from '@/features/work-logs/repository';
import type { WorkLog } from '@/features/work-logs/schema';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useSelectedMonth } from '@/providers/SelectedMonthProvider';
import { useClockDate, useToday } from '@/providers/TodayProvider';
import { getMonthRange, type DateRange } from '@/utils/dates';

interface HomeOverview {
  range: DateRange;
  days: DailyTotals[];
  todayEarningsCents: number;
  todayWorkLog: WorkLog | null;
  nextReminder: ReminderDetails | undefined;
}

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  const { month } = useSelectedMonth();
  const today = useToday();
  const clockDate = useClockDate();

  return useDatabaseQuery(['homeOverview', month, today, clockDate], async (connection) => {
    const range = getMonthRange(month);
    const [days, todayTotals, todayWorkLog, reminders] = await Promise.all([
      listDailyTotals(connection, range),
      listDailyTotals(connection, { startDate: today, endDate: today }),
      findWorkLog(connection, today),
      listOpenReminders(connection),
    ]);
    const [nextReminder] = sortByUrgency(reminders, clockDate);
    return {
      range,
      days,
      todayEarningsCents: getEarningsOnDate(todayTotals, today),
      todayWorkLog,
      nextReminder,
    };
  });
}
