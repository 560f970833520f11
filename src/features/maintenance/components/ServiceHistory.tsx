import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { joinDetails } from '@/utils/text';

import type { VehicleDetail } from '../hooks/use-vehicle-detail';

const PAGE_SIZE = 20;

export function ServiceHistory({ vehicle, serviceRecords }: VehicleDetail): ReactNode {
  const navigation = useNavigation();
  const { maintenance } = useMessages();
  const { formatDistance, formatMoney } = useFormatters();
  const { formatShortDate } = useDateLabels();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function openForm(recordId?: string): void {
    navigation.navigate('ServiceForm', { vehicleId: vehicle.id, recordId });
  }

  return (
    <>
      <SectionHeader
        title={maintenance.title}
        action={{ label: maintenance.add, onPress: () => openForm() }}
      />
      <ListCard>
        {serviceRecords.slice(0, visibleCount).map((record) => (
          <ListRow
            key={record.id}
            title={record.serviceType}
            subtitle={joinDetails(
              formatShortDate(record.date),
              formatDistance(record.odometerKm),
              record.workshop,
            )}
            value={
              <Text variant="label" isNumeric>
                {formatMoney(record.costCents)}
              </Text>
            }
            onPress={() => openForm(record.id)}
          />
        ))}
        {serviceRecords.length === 0 && (
          <ListRow
            leading={<IconTile icon="construct" color="textMuted" />}
            {...maintenance.empty}
          />
        )}
        {serviceRecords.length > visibleCount && (
          <TextButton
            label={maintenance.showOlder}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  );
}
