import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { NextReminderRow } from '@/features/vehicles/components/NextReminderRow';
import type { ReminderDetails } from '@/features/vehicles/schema';
import { useMessages } from '@/i18n/LocaleProvider';

export function NextReminderCard({
  reminder,
}: {
  reminder: ReminderDetails | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const { reminders } = useMessages();

  return (
    <ListCard testID="next-reminder">
      {reminder ? (
        <NextReminderRow reminder={reminder} showsVehicleName />
      ) : (
        <ListRow
          leading={<IconTile icon="construct" color="textMuted" />}
          title={reminders.empty}
          subtitle={reminders.emptyHint}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('VehicleTab')}
        />
      )}
    </ListCard>
  );
}
