import type { UseQueryResult } from '@tanstack/react-query';

import { findEntry } from '@/features/entries/repository';
import type { Entry } from '@/features/entries/schema';
import type { Vehicle } from '@/features/vehicles/schema';
import { getVehicle } from '@/features/vehicles/vehicle-repository';
import { useSnapshotQuery } from '@/hooks/use-database-query';

import { findServiceRecord } from '../repository';
import type { ServiceRecord } from '../schema';

export interface ServiceFormData {
  vehicle: Vehicle;
  /** Null for a new service record. */
  record: ServiceRecord | null;
  linkedExpense: Entry | null;
}

export function useServiceFormData(
  vehicleId: string,
  recordId?: string,
): UseQueryResult<ServiceFormData> {
  return useSnapshotQuery(async (connection) => {
    const record = recordId ? await findServiceRecord(connection, recordId) : null;
    return {
      vehicle: await getVehicle(connection, vehicleId),
      record,
      linkedExpense: record?.expenseId
        ? await findEntry(connection, 'expense', record.expenseId)
        : null,
    };
  });
}
