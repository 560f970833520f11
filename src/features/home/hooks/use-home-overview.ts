import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useSelectedMonth } from '@/providers/SelectedMonthProvider';
import { useToday } from '@/providers/TodayProvider';

import { getHomeOverviewKey, readHomeOverview, type HomeOverview } from '../home-overview-query';

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  const month = useSelectedMonth();
  const today = useToday();
  return useDatabaseQuery(getHomeOverviewKey(month, today), (connection) =>
    readHomeOverview(connection, month, today),
  );
}
