import type { CalendarDate } from '@/utils/dates';

import type { EntryDetails, EntryFilter } from '../schema';
import { getSignedCents } from './totals';

interface DayItem {
  type: 'day';
  key: string;
  date: CalendarDate;
  subtotalCents: number;
}

interface EntryItem {
  type: 'entry';
  key: string;
  entry: EntryDetails;
  isFirst: boolean;
  isLast: boolean;
}

export type EntryListItem = DayItem | EntryItem;

/** Puts a header with the subtotal before each date's entries. `entries` is sorted by date. */
export function buildEntryListItems(
  entries: readonly EntryDetails[],
  filter: EntryFilter,
): EntryListItem[] {
  const visibleEntries = entries.filter((entry) => filter === 'all' || entry.kind === filter);
  const items: EntryListItem[] = [];
  let dayItem: DayItem | undefined;

  visibleEntries.forEach((entry, index) => {
    const { date } = entry;
    if (dayItem?.date !== date) {
      dayItem = { type: 'day', key: date, date, subtotalCents: 0 };
      items.push(dayItem);
    }
    dayItem.subtotalCents += getSignedCents(entry);
    items.push({
      type: 'entry',
      key: `${entry.kind}:${entry.id}`,
      entry,
      isFirst: visibleEntries[index - 1]?.date !== date,
      isLast: visibleEntries[index + 1]?.date !== date,
    });
  });
  return items;
}
