import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { SpacedRow } from '@/components/ui/SpacedRow';
import { TextButton } from '@/components/ui/TextButton';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { joinDetails } from '@/utils/text';

import { NextReminderRow } from './NextReminderRow';
import { NoRemindersRow } from './NoRemindersRow';
import { VEHICLE_ICONS } from './vehicle-icons';
import type { VehicleOverview } from '../hooks/use-vehicle-overviews';

export function VehicleCard({ vehicle, nextReminder }: VehicleOverview): ReactNode {
  const navigation = useNavigation();
  const { common, maintenance, vehicles } = useMessages();
  const { formatDistance } = useFormatters();
  const routeParams = { vehicleId: vehicle.id };

  return (
    <ListCard>
      <LinkRow
        leading={<IconTile icon={VEHICLE_ICONS[vehicle.type]} color="seriesBlue" size="large" />}
        title={vehicle.name}
        titleVariant="metric"
        subtitle={joinDetails(vehicles.types[vehicle.type], formatDistance(vehicle.odometerKm))}
        onPress={() => navigation.navigate('VehicleDetail', routeParams)}
      />
      {nextReminder ? (
        <NextReminderRow reminder={nextReminder} />
      ) : (
        <NoRemindersRow onPress={() => navigation.navigate('ReminderForm', routeParams)} />
      )}
      <SpacedRow>
        <TextButton
          icon="add-circle-outline"
          label={maintenance.add}
          onPress={() => navigation.navigate('ServiceForm', routeParams)}
        />
        <TextButton
          icon="create-outline"
          label={common.edit}
          onPress={() => navigation.navigate('VehicleForm', routeParams)}
        />
      </SpacedRow>
    </ListCard>
  );
}
