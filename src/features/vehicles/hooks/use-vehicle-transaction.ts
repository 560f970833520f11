import type { DatabaseTask } from '@/database/database';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useClockDate } from '@/providers/TodayProvider';
import type { SqlConnection } from '@/services/sql-connection';

import { scheduleFutureNotifications } from '../notifications/notification-steps';
import { useNotifications } from '../notifications/NotificationsProvider';
import { listOpenReminders, updateReminderStatuses } from '../reminder-repository';

async function listNotificationIds(connection: SqlConnection): Promise<string[]> {
  const reminders = await listOpenReminders(connection);
  return reminders.flatMap((reminder) => reminder.notificationId ?? []);
}

/**
 * Every edit of a vehicle or a reminder goes through the returned function. It updates the reminder
 * statuses in the same transaction, and the notifications after the commit.
 */
export function useVehicleTransaction(): (task: DatabaseTask<void>) => Promise<void> {
  const database = useDatabase();
  const clockDate = useClockDate();
  const { enqueueStep } = useNotifications();

  return async (task) => {
    const obsoleteIds = await database.runTransaction(async (connection) => {
      const previousIds = await listNotificationIds(connection);
      await task(connection);
      await updateReminderStatuses(connection, clockDate);
      const currentIds = new Set(await listNotificationIds(connection));
      return previousIds.filter((id) => !currentIds.has(id));
    });

    enqueueStep(({ notifier }) => Promise.all(obsoleteIds.map((id) => notifier.cancel(id))));
    enqueueStep(scheduleFutureNotifications);
  };
}
