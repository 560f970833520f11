import { keepPreviousData, type UseQueryOptions } from '@tanstack/react-query';

import type { Database } from '@/database/database';
import { listDailyTotals } from '@/features/entries/repository';
import { getEarningsOnDate, type DailyTotals } from '@/features/entries/utils/totals';
import { listOpenReminders } from '@/features/vehicles/reminder-repository';
import type { ReminderDetails } from '@/features/vehicles/schema';
import { findWorkLog } from '@/features/work-logs/repository';
import type { WorkLog } from '@/features/work-logs/schema';
import type { SqlConnection } from '@/services/sql-connection';
import {
  getMonthRange,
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

async function readHomeOverview(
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

/** Startup prefetches this query, so Home has its figures in its first render. */
export function createHomeOverviewQuery(
  database: Database,
  month: CalendarMonth,
  today: CalendarDate,
): UseQueryOptions<HomeOverview> {
  return {
    queryKey: ['homeOverview', month, today],
    queryFn: () => database.runQuery((connection) => readHomeOverview(connection, month, today)),
    placeholderData: keepPreviousData,
    // Home reports a failed prefetch, and offers Retry.
    retryOnMount: false,
  };
}
