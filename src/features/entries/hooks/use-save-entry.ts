import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useSelectedMonth } from '@/providers/SelectedMonthProvider';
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
  const { month, currentMonth } = useSelectedMonth();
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

    const entryMonth = toCalendarMonth(values.date);
    const isInAnotherMonth = entryMonth !== month || entryMonth !== currentMonth;
    showToast({
      message: isInAnotherMonth ? savedOn(formatDate(values.date, 'dayMonthYear')) : saved,
    });
  };
}
