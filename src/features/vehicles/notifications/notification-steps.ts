import type { Database } from '@/database/database';
import type { Notifier } from '@/services/notifier';

import { findReminder, listOpenReminders, updateNotificationState } from '../reminder-repository';
import type { ReminderDetails } from '../schema';
import { getNotificationTime } from '../utils/reminder-schedule';

// iOS keeps 64 pending requests and silently drops the rest.
const MAX_SCHEDULED_COUNT = 60;

export interface NotificationDependencies {
  database: Database;
  notifier: Notifier;
  /** When the step was enqueued, so a time that passes during the wait still gets its notification. */
  now: Date;
  formatBody: (reminder: ReminderDetails) => string;
}

interface PlannedNotification {
  reminder: ReminderDetails;
  fireAt: Date;
}

/** Prompts unless the driver has already answered. */
export async function requestPermissionOnce(dependencies: NotificationDependencies): Promise<void> {
  const { notifier } = dependencies;
  if ((await notifier.getPermission()) !== 'undetermined') return;
  if ((await notifier.requestPermission()) === 'granted')
    await scheduleFutureNotifications(dependencies);
}

/** Rebuilds the system's schedule from the database. A failed call leaves `notificationId` null. */
export async function scheduleFutureNotifications(
  dependencies: NotificationDependencies,
): Promise<void> {
  const { database, notifier, now } = dependencies;
  await notifier.cancelAll();

  const notifications = (await listPlannedNotifications(dependencies))
    .filter(({ fireAt }) => fireAt > now)
    .slice(0, MAX_SCHEDULED_COUNT);

  const errors: unknown[] = [];
  for (const { reminder, fireAt } of notifications) {
    const notificationId = await sendNotification(dependencies, reminder, fireAt).catch(
      (error: unknown) => {
        errors.push(error);
        return null;
      },
    );
    if (notificationId === reminder.notificationId) continue;
    await database.runTransaction((connection) =>
      updateNotificationState(connection, { ...reminder, notificationId }),
    );
  }
  if (errors.length > 0) throw errors[0];
}

/** Delivers each past notification that is not known to have arrived: the system may have dropped it. */
export async function deliverMissedNotifications(
  dependencies: NotificationDependencies,
): Promise<void> {
  const { database, now } = dependencies;

  for (const { reminder, fireAt } of await listPlannedNotifications(dependencies)) {
    if (fireAt > now) continue;
    const notificationId = await sendNotification(dependencies, reminder, now);
    const state = { id: reminder.id, notificationId, notifiedAt: now.toISOString() };
    await database.runTransaction((connection) => updateNotificationState(connection, state));
  }
}

/** Ignores a notification from before an edit that moved the notification time into the future. */
export function markReminderNotified(
  database: Database,
  reminderId: string,
  now: Date,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const reminder = await findReminder(connection, reminderId);
    const fireAt = reminder && getNotificationTime(reminder);
    if (!reminder || !fireAt || fireAt > now) return;
    await updateNotificationState(connection, { ...reminder, notifiedAt: now.toISOString() });
  });
}

/** Returns the notifications that the driver has yet to receive, earliest first. */
async function listPlannedNotifications({
  database,
  notifier,
}: NotificationDependencies): Promise<PlannedNotification[]> {
  if ((await notifier.getPermission()) !== 'granted') return [];

  const reminders = await database.runQuery(listOpenReminders);
  return reminders
    .flatMap((reminder) => {
      const fireAt = getNotificationTime(reminder);
      return fireAt && reminder.notifiedAt === null ? [{ reminder, fireAt }] : [];
    })
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
}

function sendNotification(
  { notifier, formatBody }: NotificationDependencies,
  reminder: ReminderDetails,
  fireAt: Date,
): Promise<string> {
  const data = { reminderId: reminder.id, vehicleId: reminder.vehicleId };
  return notifier.schedule(reminder.id, fireAt, reminder.title, formatBody(reminder), data);
}
