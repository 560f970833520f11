import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/providers/services-context';
import { useClockDate } from '@/providers/TodayProvider';
import { countDaysBetween } from '@/utils/dates';

interface EventDate {
  /** Infinity when the event has never happened; undefined while loading. */
  daysAgo: number | undefined;
  recordEvent: () => Promise<void>;
}

/** Tracks when something last happened on this phone. These dates are not part of a backup. */
export function useEventDate(
  storageKey: 'lastExportDate' | 'exportPromptDismissalDate',
): EventDate {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const clockDate = useClockDate();
  const { data: date } = useQuery({
    queryKey: [storageKey],
    queryFn: () => storage.getItem(storageKey),
    staleTime: 'static',
  });

  async function recordEvent(): Promise<void> {
    await storage.setItem(storageKey, clockDate);
    queryClient.setQueryData([storageKey], clockDate);
  }

  if (date === undefined) return { daysAgo: undefined, recordEvent };
  return { daysAgo: date === null ? Infinity : countDaysBetween(date, clockDate), recordEvent };
}
