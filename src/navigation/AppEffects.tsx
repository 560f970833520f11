import { useFileCleanup } from '@/features/backup/hooks/use-file-cleanup';
import { useRecurringExpenseSync } from '@/features/recurring-expenses/hooks/use-recurring-expense-sync';
import { useReminderSync } from '@/features/vehicles/notifications/use-reminder-sync';

import { useDeepLinks } from './use-deep-links';

/** Runs the effects that belong to no screen. It mounts once the navigator is ready. */
export function AppEffects(): null {
  useDeepLinks();
  useReminderSync();
  useRecurringExpenseSync();
  useFileCleanup();
  return null;
}
