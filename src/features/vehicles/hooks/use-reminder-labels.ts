import { useDateLabels } from '@/hooks/use-date-labels';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useClockDate } from '@/providers/TodayProvider';

import type { Reminder, ReminderDetails } from '../schema';
import type { DuePoint } from '../utils/reminder-schedule';
import { getRemainingInterval } from '../utils/reminder-urgency';

interface ReminderLabels {
  /** "400 km left" or "3 days overdue" */
  formatRemaining: (reminder: ReminderDetails) => string;
  /** "Mar 14 or 15,000 km" */
  formatDuePoint: (duePoint: DuePoint) => string;
  /** "every 12 months or 4,000 km"; null for a reminder that does not repeat. */
  formatRepetition: (reminder: Reminder) => string | null;
}

export function useReminderLabels(): ReminderLabels {
  const { reminders } = useMessages();
  const { formatDistance } = useFormatters();
  const { formatShortDate } = useDateLabels();
  const clockDate = useClockDate();

  function joinAlternatives(...alternatives: (string | false)[]): string {
    return alternatives.filter(Boolean).join(` ${reminders.or} `);
  }

  return {
    formatRemaining(reminder) {
      const { unit, amount } = getRemainingInterval(reminder, clockDate);
      if (unit === 'days' && amount === 0) return reminders.dueToday;
      const magnitude = Math.abs(amount);
      const interval = unit === 'km' ? formatDistance(magnitude) : reminders.dayCount(magnitude);
      return amount < 0 ? reminders.overdue(interval) : reminders.remaining(interval);
    },
    formatDuePoint: ({ dueDate, dueOdometerKm }) =>
      joinAlternatives(
        dueDate !== null && formatShortDate(dueDate),
        dueOdometerKm !== null && formatDistance(dueOdometerKm),
      ),
    formatRepetition({ repeatMonths, repeatKm }) {
      const interval = joinAlternatives(
        repeatMonths !== null && reminders.monthCount(repeatMonths),
        repeatKm !== null && formatDistance(repeatKm),
      );
      return interval === '' ? null : reminders.repetition(interval);
    },
  };
}
