import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useMessages } from '@/i18n/LocaleProvider';
import { useClockDate } from '@/providers/TodayProvider';

import { NoRemindersRow } from './NoRemindersRow';
import { useCompleteReminder } from '../hooks/use-complete-reminder';
import type { ReminderDetails, Vehicle } from '../schema';
import { DoneReminders } from './DoneReminders';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { OdometerSheet } from './OdometerSheet';
import { OpenReminderRow } from './OpenReminderRow';
import { sortByUrgency } from '../utils/reminder-urgency';

interface Props {
  vehicle: Vehicle;
  reminders: readonly ReminderDetails[];
}

export function ReminderSection({ vehicle, reminders }: Props): ReactNode {
  const navigation = useNavigation();
  const messages = useMessages().reminders;
  const clockDate = useClockDate();
  const completeReminder = useCompleteReminder();
  const { runAction } = useExclusiveAction();
  const [reminderAwaitingOdometer, setReminderAwaitingOdometer] = useState<ReminderDetails | null>(
    null,
  );

  const doneReminders = reminders.filter((reminder) => reminder.status === 'done');
  const openReminders = reminders.filter((reminder) => reminder.status !== 'done');

  function handleMarkDone(reminder: ReminderDetails): void {
    if (reminder.repeatKm === null) runAction(() => completeReminder(reminder, vehicle.odometerKm));
    else setReminderAwaitingOdometer(reminder);
  }

  return (
    <>
      <SectionHeader
        title={messages.title}
        action={{
          label: messages.add,
          onPress: () => navigation.navigate('ReminderForm', { vehicleId: vehicle.id }),
        }}
      />
      {openReminders.length > 0 && <NotificationsOffBanner />}
      <ListCard>
        {sortByUrgency(openReminders, clockDate).map((reminder) => (
          <OpenReminderRow
            key={reminder.id}
            reminder={reminder}
            onMarkDone={() => handleMarkDone(reminder)}
          />
        ))}
        {openReminders.length === 0 && <NoRemindersRow />}
      </ListCard>
      {doneReminders.length > 0 && <DoneReminders reminders={doneReminders} />}
      {reminderAwaitingOdometer && (
        <OdometerSheet
          title={reminderAwaitingOdometer.title}
          hint={messages.completionOdometerHint}
          saveLabel={messages.markDone}
          currentKm={vehicle.odometerKm}
          onSave={(odometerKm) => completeReminder(reminderAwaitingOdometer, odometerKm)}
          onClose={() => setReminderAwaitingOdometer(null)}
        />
      )}
    </>
  );
}
