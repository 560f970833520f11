import type { WorkLog } from '@/features/work-logs/schema';
import type { CalendarDate } from '@/utils/dates';
import { sumBy } from '@/utils/numbers';

import type { EntryDetails } from '../schema';
import { getSignedCents } from './totals';

interface DayItem {
  type: 'day';
  key: string;
  date: CalendarDate;
  subtotalCents: number;
  workLog: WorkLog | undefined;
}

interface EntryItem {
  type: 'entry';
  key: string;
  entry: EntryDetails;
  isFirst: boolean;
  isLast: boolean;
}

export type EntryListItem = DayItem | EntryItem;

/** Returns a header and the entries of each date, newest first. `extraDates` may have no entries. */
export function buildEntryListItems(
  entries: readonly EntryDetails[],
  workLogs: readonly WorkLog[],
  extraDates: readonly CalendarDate[] = [],
): EntryListItem[] {
  const workLogsByDate = new Map(workLogs.map((workLog) => [workLog.date, workLog]));
  const entriesByDate = new Map<CalendarDate, EntryDetails[]>(extraDates.map((date) => [date, []]));
  for (const entry of entries) {
    const dayEntries = entriesByDate.get(entry.date) ?? [];
    dayEntries.push(entry);
    entriesByDate.set(entry.date, dayEntries);
  }

  return [...entriesByDate]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? 1 : -1))
    .flatMap(([date, dayEntries]): EntryListItem[] => [
      {
        type: 'day',
        key: date,
        date,
        subtotalCents: sumBy(dayEntries, getSignedCents),
        workLog: workLogsByDate.get(date),
      },
      ...dayEntries.map(buildEntryItem),
    ]);
}

function buildEntryItem(entry: EntryDetails, index: number, dayEntries: EntryDetails[]): EntryItem {
  return {
    type: 'entry',
    key: `${entry.kind}:${entry.id}`,
    entry,
    isFirst: index === 0,
    isLast: index === dayEntries.length - 1,
  };
}
