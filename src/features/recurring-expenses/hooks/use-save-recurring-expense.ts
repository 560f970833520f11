import { useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/services-context';

import { findRecurringExpense, upsertRecurringExpense } from '../repository';
import type { RecurringExpense } from '../schema';
import type { RecurringExpenseFormValues } from './use-recurring-expense-form';

export function useSaveRecurringExpense(
  initialRule: RecurringExpense | null,
): (values: RecurringExpenseFormValues) => Promise<void> {
  const database = useDatabase();
  const { clock, generateId } = useServices();
  const { recurringExpenses } = useMessages();
  const { showToast } = useFeedback();

  return async (values) => {
    const { id, createdAt } = initialRule ?? {
      id: generateId(),
      createdAt: clock.getNow().toISOString(),
    };

    await database.runTransaction(async (connection) => {
      // An untouched date is read again, because it advances if midnight passes during the edit.
      const storedRule =
        values.nextDate === initialRule?.nextDate
          ? await findRecurringExpense(connection, id)
          : null;
      const nextDate = storedRule?.nextDate ?? values.nextDate;
      const anchorDate =
        storedRule?.frequency === values.frequency ? storedRule.anchorDate : nextDate;
      await upsertRecurringExpense(connection, { ...values, id, createdAt, anchorDate, nextDate });
    });
    showToast({ message: recurringExpenses.saved });
  };
}
