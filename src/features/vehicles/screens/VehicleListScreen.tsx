import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import type { ScreenProps } from '@/config/routes';
import { useMessages } from '@/i18n/LocaleProvider';

import { NotificationsOffBanner } from '../components/NotificationsOffBanner';
import { VehicleCard } from '../components/VehicleCard';
import { useVehicleOverviews } from '../hooks/use-vehicle-overviews';

export function VehicleListScreen({ navigation }: ScreenProps<'VehicleList'>): ReactNode {
  const { vehicles } = useMessages();
  const query = useVehicleOverviews();

  return (
    <Screen
      isTabRoot
      title={vehicles.title}
      footer={
        <Button label={vehicles.add} onPress={() => navigation.navigate('VehicleForm', {})} />
      }
    >
      <ScrollArea>
        {query.data?.some((overview) => overview.nextReminder) && <NotificationsOffBanner />}
        <QueryContent query={query}>
          {(overviews) =>
            overviews.length === 0 ? (
              <EmptyState icon="car-sport" {...vehicles.empty} />
            ) : (
              overviews.map((overview) => <VehicleCard key={overview.vehicle.id} {...overview} />)
            )
          }
        </QueryContent>
      </ScrollArea>
    </Screen>
  );
}
