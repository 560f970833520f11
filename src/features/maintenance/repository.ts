import type { SqlConnection } from '@/services/sql-connection';

import type { ServiceRecord } from './schema';

/** Newest first. */
export function listServiceRecords(
  connection: SqlConnection,
  vehicleId: string,
): Promise<ServiceRecord[]> {
  return connection.getAllAsync(
    `SELECT * FROM serviceRecords WHERE vehicleId = ?
     ORDER BY date DESC, odometerKm DESC, rowid DESC`,
    [vehicleId],
  );
}

export function findServiceRecord(
  connection: SqlConnection,
  id: string,
): Promise<ServiceRecord | null> {
  return connection.getFirstAsync('SELECT * FROM serviceRecords WHERE id = ?', [id]);
}

export async function upsertServiceRecord(
  connection: SqlConnection,
  record: ServiceRecord,
): Promise<void> {
  await connection.runAsync(
    `REPLACE INTO serviceRecords
       (id, vehicleId, date, odometerKm, serviceType, costCents, workshop, note, expenseId)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      record.id,
      record.vehicleId,
      record.date,
      record.odometerKm,
      record.serviceType,
      record.costCents,
      record.workshop,
      record.note,
      record.expenseId,
    ],
  );
}

export async function deleteServiceRecord(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM serviceRecords WHERE id = ?', [id]);
}
