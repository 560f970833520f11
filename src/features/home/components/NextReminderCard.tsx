import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { NextReminderRow } from '@/features/vehicles/components/NextReminderRow';
import { NoRemindersRow } from '@/features/vehicles/components/NoRemindersRow';
import type { ReminderDetails } from '@/features/vehicles/schema';

export function NextReminderCard({
  reminder,
}: {
  reminder: ReminderDetails | undefined;
}): ReactNode {
  const navigation = useNavigation();

  return (
    <ListCard testID="next-reminder">
      {reminder ? (
        <NextReminderRow reminder={reminder} showsVehicleName />
      ) : (
        <NoRemindersRow onPress={() => navigation.navigate('VehicleTab')} />
      )}
    </ListCard>
  );
}
