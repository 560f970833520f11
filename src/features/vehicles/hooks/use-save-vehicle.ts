import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/services-context';

import type { Vehicle } from '../schema';
import { upsertVehicle } from '../vehicle-repository';
import { useVehicleTransaction } from './use-vehicle-transaction';

type VehicleValues = Pick<Vehicle, 'name' | 'type' | 'odometerKm'>;

/** The returned function resolves to the id of the saved vehicle. */
export function useSaveVehicle(
  existingVehicle: Vehicle | null,
): (values: VehicleValues) => Promise<string> {
  const { clock, generateId } = useServices();
  const { vehicles } = useMessages();
  const { showToast } = useFeedback();
  const runVehicleTransaction = useVehicleTransaction();

  return async (values) => {
    const identity = existingVehicle ?? {
      id: generateId(),
      createdAt: clock.getNow().toISOString(),
    };
    const vehicle = { ...identity, ...values };
    await runVehicleTransaction((connection) => upsertVehicle(connection, vehicle));
    showToast({ message: vehicles.saved });
    return vehicle.id;
  };
}
