import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import type { ScreenProps } from '@/config/routes';
import { ReminderSection } from '@/features/vehicles/components/ReminderSection';
import { useMessages } from '@/i18n/LocaleProvider';

import { OdometerCard } from '../components/OdometerCard';
import { ServiceHistory } from '../components/ServiceHistory';
import { useVehicleDetail } from '../hooks/use-vehicle-detail';

export function VehicleDetailScreen({
  navigation,
  route,
}: ScreenProps<'VehicleDetail'>): ReactNode {
  const { vehicleId } = route.params;
  const { vehicles } = useMessages();
  const query = useVehicleDetail(vehicleId);

  return (
    <Screen
      title={query.data?.vehicle.name}
      accessory={
        query.data && (
          <IconButton
            icon="create-outline"
            label={vehicles.editTitle}
            onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
          />
        )
      }
    >
      {/* A notification can replace vehicleId, and open sheets must not carry over. */}
      <ScrollArea key={vehicleId}>
        <QueryContent query={query}>
          {(detail) =>
            detail ? (
              <>
                <OdometerCard {...detail} />
                <ReminderSection vehicle={detail.vehicle} reminders={detail.reminders} />
                <ServiceHistory {...detail} />
              </>
            ) : (
              <EmptyState
                icon="car-sport"
                title={vehicles.deleted}
                action={{ label: vehicles.goBack, onPress: navigation.goBack }}
              />
            )
          }
        </QueryContent>
      </ScrollArea>
    </Screen>
  );
}
