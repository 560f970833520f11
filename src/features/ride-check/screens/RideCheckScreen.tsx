import type { ReactNode } from 'react';

import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { useMessages } from '@/i18n/LocaleProvider';

import { RideFieldsCard } from '../components/RideFieldsCard';
import { RideResult } from '../components/RideResult';
import { useRideBaseline } from '../hooks/use-ride-baseline';
import { useRideFields } from '../hooks/use-ride-fields';

export function RideCheckScreen(): ReactNode {
  const { rideCheck } = useMessages();
  const fields = useRideFields();
  const query = useRideBaseline();

  return (
    <Screen title={rideCheck.title}>
      <ScrollArea>
        <RideFieldsCard {...fields} />
        <QueryContent query={query}>
          {(baseline) => <RideResult ride={fields.ride} baseline={baseline} />}
        </QueryContent>
      </ScrollArea>
    </Screen>
  );
}
