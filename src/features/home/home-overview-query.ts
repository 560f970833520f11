import type { QueryKey } from '@tanstack/react-query';

import { listDailyTotals } from '@/features/entries/repository';
import { getEarningsOnDate, type DailyTotals } from '@/features/entries/utils/totals';
import { listOpenReminders } from '@/features/vehicles/reminder-repository';
import type { ReminderDetails } from '@/features/vehicles/schema';
import { findWorkLog } from '@/features/work-logs/repository';
import type { WorkLog } from '@/features/work-logs/schema';
import type { DataSources } from '@/providers/DatabaseProvider';
import type { SqlConnection } from '@/services/sql-connection';
import {
  getMonthRange,
  toCalendarMonth,
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
} from '@/utils/dates';

export interface HomeOverview {
  range: DateRange;
  days: DailyTotals[];
  todayEarningsCents: number;
  todayWorkLog: WorkLog | null;
  reminders: ReminderDetails[];
}

export async function readHomeOverview(
  connection: SqlConnection,
  month: CalendarMonth,
  today: CalendarDate,
): Promise<HomeOverview> {
  const range = getMonthRange(month);
  const [days, todayTotals, todayWorkLog, reminders] = await Promise.all([
    listDailyTotals(connection, range),
    listDailyTotals(connection, { startDate: today, endDate: today }),
    findWorkLog(connection, today),
    listOpenReminders(connection),
  ]);
  const todayEarningsCents = getEarningsOnDate(todayTotals, today);
  return { range, days, todayEarningsCents, todayWorkLog, reminders };
}

export function getHomeOverviewKey(month: CalendarMonth, today: CalendarDate): QueryKey {
  return ['homeOverview', month, today];
}

/** Lets Home show its figures in its first render. After a failure, Home reads them again. */
export function prefetchHomeOverview(
  { database, queryClient }: DataSources,
  today: CalendarDate,
): Promise<void> {
  const month = toCalendarMonth(today);
  return queryClient.prefetchQuery({
    queryKey: getHomeOverviewKey(month, today),
    queryFn: () => database.runQuery((connection) => readHomeOverview(connection, month, today)),
  });
}
