import type { CalendarMonth } from '@/utils/dates';

import { useEntryFormOptions } from '../hooks/use-entry-form-options';
import { useMonthEntries } from '../hooks/use-month-entries';

/** Keeps the queries of the entry form and the list mounted, so both open with their content. */
export function EntryDataPrefetch({ month }: { month: CalendarMonth }): null {
  useEntryFormOptions('earning');
  useEntryFormOptions('expense');
  useMonthEntries(month);
  return null;
}
