import type { UseQueryResult } from '@tanstack/react-query';

import { listWorkLogs } from '@/features/work-logs/repository';
import type { WorkLog } from '@/features/work-logs/schema';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getMonthRange, type CalendarMonth } from '@/utils/dates';

import { listDailyTotals, listEntries } from '../repository';
import type { EntryDetails } from '../schema';
import type { DailyTotals } from '../utils/totals';

export interface MonthEntries {
  month: CalendarMonth;
  entries: EntryDetails[];
  days: DailyTotals[];
  workLogs: WorkLog[];
}

export function useMonthEntries(month: CalendarMonth): UseQueryResult<MonthEntries> {
  const range = getMonthRange(month);
  return useDatabaseQuery(['monthEntries', month], async (connection) => {
    const [entries, days, workLogs] = await Promise.all([
      listEntries(connection, range),
      listDailyTotals(connection, range),
      listWorkLogs(connection, range),
    ]);
    return { month, entries, days, workLogs };
  });
}
