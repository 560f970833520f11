import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { NextReminderRow } from '@/features/vehicles/components/NextReminderRow';
import { NoRemindersRow } from '@/features/vehicles/components/NoRemindersRow';
import type { ReminderDetails } from '@/features/vehicles/schema';
import { sortByUrgency } from '@/features/vehicles/utils/reminder-urgency';
import { useClockDate } from '@/providers/TodayProvider';

export function NextReminderCard({ reminders }: { reminders: ReminderDetails[] }): ReactNode {
  const navigation = useNavigation();
  const [reminder] = sortByUrgency(reminders, useClockDate());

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
