import type { SqlConnection } from '@/services/sql-connection';
import type { CalendarDate, DateRange } from '@/utils/dates';

import type { WorkLog } from './schema';

export function listWorkLogs(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<WorkLog[]> {
  return connection.getAllAsync('SELECT * FROM workLogs WHERE date BETWEEN ? AND ?', [
    startDate,
    endDate,
  ]);
}

export function findWorkLog(
  connection: SqlConnection,
  date: CalendarDate,
): Promise<WorkLog | null> {
  return connection.getFirstAsync('SELECT * FROM workLogs WHERE date = ?', [date]);
}

export async function upsertWorkLog(connection: SqlConnection, workLog: WorkLog): Promise<void> {
  await connection.runAsync(
    'REPLACE INTO workLogs (date, durationMinutes, distanceKm) VALUES (?, ?, ?)',
    [workLog.date, workLog.durationMinutes, workLog.distanceKm],
  );
}

export async function deleteWorkLog(connection: SqlConnection, date: CalendarDate): Promise<void> {
  await connection.runAsync('DELETE FROM workLogs WHERE date = ?', [date]);
}
