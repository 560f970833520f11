import { useNavigation } from '@react-navigation/native';

import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/services-context';
import { useClockDate } from '@/providers/TodayProvider';

import { upsertReminder } from '../reminder-repository';
import { NEW_REMINDER_STATE, type Reminder } from '../schema';
import { calculateNextDuePoint } from '../utils/reminder-schedule';
import { raiseOdometer } from '../vehicle-repository';
import { useReminderLabels } from './use-reminder-labels';
import { useVehicleTransaction } from './use-vehicle-transaction';

/** The returned function marks a reminder done, repeats it if needed, and offers to log the service. */
export function useCompleteReminder(): (reminder: Reminder, odometerKm: number) => Promise<void> {
  const navigation = useNavigation();
  const { clock, generateId } = useServices();
  const { doneDialog } = useMessages().reminders;
  const { formatDuePoint } = useReminderLabels();
  const { requestConfirmation } = useFeedback();
  const clockDate = useClockDate();
  const runVehicleTransaction = useVehicleTransaction();

  return async (reminder, odometerKm) => {
    const { vehicleId, title } = reminder;
    const completedAt = clock.getNow().toISOString();
    const nextDuePoint = calculateNextDuePoint(reminder, clockDate, odometerKm);

    await runVehicleTransaction(async (connection) => {
      await raiseOdometer(connection, vehicleId, odometerKm);
      await upsertReminder(connection, {
        ...reminder,
        status: 'done',
        notificationId: null,
        completedAt,
      });
      if (!nextDuePoint) return;
      await upsertReminder(connection, {
        ...reminder,
        ...nextDuePoint,
        ...NEW_REMINDER_STATE,
        id: generateId(),
      });
    });

    const shouldLogService = await requestConfirmation({
      ...doneDialog,
      tone: 'success',
      message: nextDuePoint
        ? doneDialog.repeatMessage(formatDuePoint(nextDuePoint))
        : doneDialog.message,
    });
    if (shouldLogService)
      navigation.navigate('ServiceForm', { vehicleId, serviceType: title, odometerKm });
  };
}
