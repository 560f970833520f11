import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useToday } from '@/providers/TodayProvider';

import type { RecurringExpenseFormValues } from './use-recurring-expense-form';
import { calculateDueOccurrences } from '../utils/recurrence';

/** Asks before a backdated rule inserts several expenses, since ending it does not remove them. */
export function useConfirmPastPayments(): (values: RecurringExpenseFormValues) => Promise<boolean> {
  const { pastPayments } = useMessages().recurringExpenses;
  const { formatMoney } = useFormatters();
  const { requestConfirmation } = useFeedback();
  const today = useToday();

  return async ({ amountCents, frequency, nextDate }) => {
    const { dueDates } = calculateDueOccurrences(
      { frequency, anchorDate: nextDate, nextDate },
      today,
    );
    if (dueDates.length <= 1) return true;
    const message = pastPayments.message(
      dueDates.length,
      formatMoney(dueDates.length * amountCents),
    );
    return requestConfirmation({ ...pastPayments, tone: 'warning', message });
  };
}
