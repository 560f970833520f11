import type { UseQueryResult } from '@tanstack/react-query';

import { listWorkLogs } from '@/features/work-logs/repository';
import type { WorkLog } from '@/features/work-logs/schema';
import { useDatabaseQuery } from '@/hooks/use-database-query';

import { searchEntries, type EntrySearch } from '../repository';
import type { EntryDetails } from '../schema';

interface SearchResults {
  entries: EntryDetails[];
  workLogs: WorkLog[];
  hasMore: boolean;
}

/** Returns `limit` matches plus the rest of the last day, so that every day's subtotal is whole. */
export function useEntrySearch(
  search: Pick<EntrySearch, 'text' | 'filter' | 'limit'>,
): UseQueryResult<SearchResults> {
  return useDatabaseQuery(['entrySearch', search], async (connection) => {
    const page = await searchEntries(connection, search);
    const endDate = page[0]?.date;
    const startDate = page.at(-1)?.date;
    if (!startDate || !endDate) return { entries: [], workLogs: [], hasMore: false };

    const workLogs = await listWorkLogs(connection, { startDate, endDate });
    const hasMore = page.length === search.limit;
    if (!hasMore) return { entries: page, workLogs, hasMore };

    const lastDayEntries = await searchEntries(connection, {
      ...search,
      limit: undefined,
      range: { startDate, endDate: startDate },
    });
    return {
      entries: [...page.filter((entry) => entry.date > startDate), ...lastDayEntries],
      workLogs,
      hasMore,
    };
  });
}
