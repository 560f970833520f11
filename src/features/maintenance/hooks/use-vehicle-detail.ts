import type { UseQueryResult } from '@tanstack/react-query';

import { listVehicleReminders } from '@/features/vehicles/reminder-repository';
import type { ReminderDetails, Vehicle } from '@/features/vehicles/schema';
import { findVehicle } from '@/features/vehicles/vehicle-repository';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { sumBy } from '@/utils/numbers';

import { listServiceRecords } from '../repository';
import type { ServiceRecord } from '../schema';

export interface VehicleDetail {
  vehicle: Vehicle;
  reminders: ReminderDetails[];
  serviceRecords: ServiceRecord[];
  lifetimeCostCents: number;
}

/** The data is null when the vehicle was deleted from another tab or by an import. */
export function useVehicleDetail(vehicleId: string): UseQueryResult<VehicleDetail | null> {
  return useDatabaseQuery(['vehicleDetail', vehicleId], async (connection) => {
    const vehicle = await findVehicle(connection, vehicleId);
    if (!vehicle) return null;

    const reminders = await listVehicleReminders(connection, vehicleId);
    const serviceRecords = await listServiceRecords(connection, vehicleId);
    const lifetimeCostCents = sumBy(serviceRecords, (record) => record.costCents);
    return { vehicle, reminders, serviceRecords, lifetimeCostCents };
  });
}
