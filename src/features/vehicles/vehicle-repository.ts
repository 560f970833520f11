import { getSingleRow } from '@/database/get-single-row';
import type { SqlConnection } from '@/services/sql-connection';

import type { Vehicle } from './schema';

interface DependentCounts {
  serviceRecordCount: number;
  reminderCount: number;
}

export function listVehicles(connection: SqlConnection): Promise<Vehicle[]> {
  return connection.getAllAsync('SELECT * FROM vehicles ORDER BY rowid', []);
}

export function findVehicle(connection: SqlConnection, id: string): Promise<Vehicle | null> {
  return connection.getFirstAsync('SELECT * FROM vehicles WHERE id = ?', [id]);
}

export async function getVehicle(connection: SqlConnection, id: string): Promise<Vehicle> {
  const vehicle = await findVehicle(connection, id);
  if (!vehicle) throw new Error(`No vehicle has the id ${id}`);
  return vehicle;
}

/** Counts the records that deleting the vehicle would also delete. */
export function countDependents(connection: SqlConnection, id: string): Promise<DependentCounts> {
  return getSingleRow(
    connection,
    `SELECT (SELECT count(*) FROM serviceRecords WHERE vehicleId = ?1) AS serviceRecordCount,
       (SELECT count(*) FROM reminders WHERE vehicleId = ?1) AS reminderCount`,
    [id],
  );
}

export async function upsertVehicle(connection: SqlConnection, vehicle: Vehicle): Promise<void> {
  await connection.runAsync(
    `INSERT INTO vehicles (id, name, type, odometerKm, createdAt) VALUES (?1, ?2, ?3, ?4, ?5)
     ON CONFLICT (id) DO UPDATE SET name = ?2, type = ?3, odometerKm = ?4`,
    [vehicle.id, vehicle.name, vehicle.type, vehicle.odometerKm, vehicle.createdAt],
  );
}

/** Ignores an `odometerKm` below the stored value. */
export async function raiseOdometer(
  connection: SqlConnection,
  id: string,
  odometerKm: number,
): Promise<void> {
  await connection.runAsync('UPDATE vehicles SET odometerKm = max(odometerKm, ?) WHERE id = ?', [
    odometerKm,
    id,
  ]);
}

/** The foreign keys delete the vehicle's service records and reminders, and unlink its expenses. */
export async function deleteVehicle(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM vehicles WHERE id = ?', [id]);
}
