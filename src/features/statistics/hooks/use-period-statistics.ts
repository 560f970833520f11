import type { UseQueryResult } from '@tanstack/react-query';

import { listDailyTotals } from '@/features/entries/repository';
import { calculateTotals, type Totals } from '@/features/entries/utils/totals';
import { listWorkLogs } from '@/features/work-logs/repository';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useToday } from '@/providers/TodayProvider';

import { listLookupTotals, type LookupTotal } from '../repository';
import { calculateChangePercent } from '../utils/indicators';
import { getComparisonRange, type Period } from '../utils/periods';
import type { WorkHistory } from '../utils/rates';

export interface PeriodStatistics extends WorkHistory {
  period: Period;
  totals: Totals;
  changePercent: number | null;
  platformTotals: LookupTotal[];
  categoryTotals: LookupTotal[];
}

export function usePeriodStatistics(period: Period): UseQueryResult<PeriodStatistics> {
  const today = useToday();

  return useDatabaseQuery(['periodStatistics', period, today], async (connection) => {
    const [days, previousDays, workLogs, platformTotals, categoryTotals] = await Promise.all([
      listDailyTotals(connection, period),
      listDailyTotals(connection, getComparisonRange(period, today)),
      listWorkLogs(connection, period),
      listLookupTotals(connection, 'platform', period),
      listLookupTotals(connection, 'category', period),
    ]);
    const elapsedDays = days.filter((day) => day.date <= today);
    return {
      period,
      days,
      totals: calculateTotals(days),
      changePercent: calculateChangePercent(
        calculateTotals(elapsedDays).netCents,
        calculateTotals(previousDays).netCents,
      ),
      workLogs,
      platformTotals,
      categoryTotals,
    };
  });
}
