import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';

import type { Vehicle } from '../schema';
import { countDependents, deleteVehicle } from '../vehicle-repository';
import { useVehicleTransaction } from './use-vehicle-transaction';

export function useDeleteVehicle(): (vehicle: Vehicle) => Promise<boolean> {
  const database = useDatabase();
  const { common, vehicles } = useMessages();
  const confirmAndDelete = useConfirmedDeletion();
  const runVehicleTransaction = useVehicleTransaction();

  return async ({ id, name }) => {
    const counts = await database.runQuery((connection) => countDependents(connection, id));
    return confirmAndDelete({
      title: common.deleteTitle(name),
      message: vehicles.deleteMessage(counts.serviceRecordCount, counts.reminderCount),
      deleteRecord: () => runVehicleTransaction((connection) => deleteVehicle(connection, id)),
      toast: { message: vehicles.deleted },
    });
  };
}
