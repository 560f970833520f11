import type { SqlConnection } from '@/services/sql-connection';
import type { CalendarDate } from '@/utils/dates';

import type { Reminder, ReminderDetails } from './schema';

const DUE_MARGIN_KM = 500;

const SELECT_DETAILS = `
  SELECT reminders.*, vehicles.name AS vehicleName, vehicles.odometerKm AS vehicleOdometerKm
  FROM reminders JOIN vehicles ON vehicles.id = vehicleId`;

/** Returns the pending and due reminders of all vehicles. */
export function listOpenReminders(connection: SqlConnection): Promise<ReminderDetails[]> {
  return connection.getAllAsync(`${SELECT_DETAILS} WHERE status IN ('pending', 'due')`, []);
}

/** Includes done reminders, the most recently completed first. */
export function listVehicleReminders(
  connection: SqlConnection,
  vehicleId: string,
): Promise<ReminderDetails[]> {
  return connection.getAllAsync(`${SELECT_DETAILS} WHERE vehicleId = ? ORDER BY completedAt DESC`, [
    vehicleId,
  ]);
}

export function findReminder(
  connection: SqlConnection,
  id: string,
): Promise<ReminderDetails | null> {
  return connection.getFirstAsync(`${SELECT_DETAILS} WHERE reminders.id = ?`, [id]);
}

export async function upsertReminder(connection: SqlConnection, reminder: Reminder): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO reminders (id, vehicleId, title, dueDate, dueOdometerKm, notifyDaysBefore,
       repeatMonths, repeatKm, status, notificationId, notifiedAt, completedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      reminder.id,
      reminder.vehicleId,
      reminder.title,
      reminder.dueDate,
      reminder.dueOdometerKm,
      reminder.notifyDaysBefore,
      reminder.repeatMonths,
      reminder.repeatKm,
      reminder.status,
      reminder.notificationId,
      reminder.notifiedAt,
      reminder.completedAt,
    ],
  );
}

export async function deleteReminder(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM reminders WHERE id = ?', [id]);
}

export async function updateNotificationState(
  connection: SqlConnection,
  { id, notificationId, notifiedAt }: Pick<Reminder, 'id' | 'notificationId' | 'notifiedAt'>,
): Promise<void> {
  await connection.runAsync(
    'UPDATE reminders SET notificationId = ?, notifiedAt = ? WHERE id = ?',
    [notificationId, notifiedAt, id],
  );
}

/** Works in both directions: correcting a mistyped odometer makes a due reminder pending again. */
export async function updateReminderStatuses(
  connection: SqlConnection,
  clockDate: CalendarDate,
): Promise<void> {
  const expectedStatus = `iif(dueDate <= ?1 OR odometerKm >= dueOdometerKm - ?2, 'due', 'pending')`;
  await connection.runAsync(
    `UPDATE reminders SET status = ${expectedStatus} FROM vehicles
     WHERE vehicles.id = vehicleId AND status NOT IN ('done', ${expectedStatus})`,
    [clockDate, DUE_MARGIN_KM],
  );
}
