import type { UseQueryResult } from '@tanstack/react-query';

import { listDailyTotals } from '@/features/entries/repository';
import { listWorkLogs } from '@/features/work-logs/repository';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useSettings } from '@/providers/SettingsProvider';
import { useToday } from '@/providers/TodayProvider';
import { addCalendarDays } from '@/utils/dates';

import { calculateBaseline, type Baseline } from '../utils/ride-profit';

const HISTORY_DAY_COUNT = 90;

export function useRideBaseline(): UseQueryResult<Baseline> {
  const { distanceUnit } = useSettings();
  const today = useToday();

  return useDatabaseQuery(['baseline', today, distanceUnit], async (connection) => {
    const range = { startDate: addCalendarDays(today, 1 - HISTORY_DAY_COUNT), endDate: today };
    const days = await listDailyTotals(connection, range);
    const workLogs = await listWorkLogs(connection, range);
    return calculateBaseline({ days, workLogs }, distanceUnit);
  });
}
