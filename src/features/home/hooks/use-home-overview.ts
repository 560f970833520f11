import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from '@/providers/DatabaseProvider';
import { useSelectedMonth } from '@/providers/SelectedMonthProvider';
import { useToday } from '@/providers/TodayProvider';

import { createHomeOverviewQuery, type HomeOverview } from '../home-overview-query';

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  return useQuery(createHomeOverviewQuery(useDatabase(), useSelectedMonth(), useToday()));
}
