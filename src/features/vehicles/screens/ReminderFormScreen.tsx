import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import type { ScreenProps } from '@/config/routes';
import { useSnapshotQuery } from '@/hooks/use-database-query';
import { useMessages } from '@/i18n/LocaleProvider';

import { ReminderForm } from '../components/ReminderForm';
import { findReminder } from '../reminder-repository';
import { getVehicle } from '../vehicle-repository';

export function ReminderFormScreen({ route }: ScreenProps<'ReminderForm'>): ReactNode {
  const { vehicleId, reminderId } = route.params;
  const { reminders } = useMessages();
  const query = useSnapshotQuery(async (connection) => ({
    vehicle: await getVehicle(connection, vehicleId),
    reminder: reminderId ? await findReminder(connection, reminderId) : null,
  }));
  const title = reminderId ? reminders.editTitle : reminders.newTitle;

  return (
    <QueryScreen title={title} query={query}>
      {(formData) => <ReminderForm title={title} {...formData} />}
    </QueryScreen>
  );
}
