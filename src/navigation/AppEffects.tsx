import { useReminderSync } from '@/features/vehicles/notifications/use-reminder-sync';

/** Runs the effects that belong to no screen. It mounts once the navigator is ready. */
export function AppEffects(): null {
  useReminderSync();
  return null;
}
