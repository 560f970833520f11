import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { getMonthRange, type CalendarMonth } from '@/utils/dates';

import { listDailyTotals, listEntries } from '../repository';
import type { EntryDetails } from '../schema';
import type { DailyTotals } from '../utils/totals';

interface MonthEntries {
  month: CalendarMonth;
  entries: EntryDetails[];
  days: DailyTotals[];
}

export function useMonthEntries(month: CalendarMonth): UseQueryResult<MonthEntries> {
  const range = getMonthRange(month);
  return useDatabaseQuery(['monthEntries', month], async (connection) => ({
    month,
    entries: await listEntries(connection, range),
    days: await listDailyTotals(connection, range),
  }));
}
