import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useCurrentMonth, useSelectMonth } from '@/providers/SelectedMonthProvider';
import { useServices } from '@/providers/services-context';
import { toCalendarMonth } from '@/utils/dates';

import { upsertEntry } from '../repository';
import type { Entry, EntryKind } from '../schema';
import type { EntryFormValues } from './use-entry-form';

/** The returned function updates `existingEntry`, or inserts an entry when that is null. */
export function useSaveEntry(
  kind: EntryKind,
  existingEntry: Entry | null,
): (values: EntryFormValues) => Promise<void> {
  const database = useDatabase();
  const { clock, generateId } = useServices();
  const { saved, savedOn } = useMessages().entries[kind];
  const { formatDate } = useFormatters();
  const currentMonth = useCurrentMonth();
  const selectMonth = useSelectMonth();
  const { showToast } = useFeedback();

  return async (values) => {
    const now = clock.getNow().toISOString();
    const base = existingEntry ?? {
      kind,
      id: generateId(),
      recurringExpenseId: null,
      createdAt: now,
    };
    await database.runTransaction((connection) =>
      upsertEntry(connection, { ...base, ...values, updatedAt: now }),
    );

    const isInCurrentMonth = toCalendarMonth(values.date) === currentMonth;
    // Staying on a past month would make the save look as if it had failed.
    if (isInCurrentMonth) selectMonth(currentMonth);
    showToast({
      message: isInCurrentMonth ? saved : savedOn(formatDate(values.date, 'dayMonthYear')),
    });
  };
}
