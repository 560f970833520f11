import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import type { ScreenProps } from '@/config/routes';
import { useRecordSnapshot } from '@/hooks/use-database-query';
import { useMessages } from '@/i18n/LocaleProvider';

import { VehicleForm } from '../components/VehicleForm';
import { findVehicle } from '../vehicle-repository';

export function VehicleFormScreen({ route }: ScreenProps<'VehicleForm'>): ReactNode {
  const { vehicleId } = route.params;
  const { vehicles } = useMessages();
  const query = useRecordSnapshot(vehicleId, findVehicle);
  const title = vehicleId ? vehicles.editTitle : vehicles.newTitle;

  return (
    <QueryScreen title={title} query={query}>
      {(vehicle) => <VehicleForm title={title} vehicle={vehicle} />}
    </QueryScreen>
  );
}
