import { useMessages } from '@/i18n/LocaleProvider';
import { useFeedback } from '@/providers/FeedbackProvider';
import { useServices } from '@/providers/services-context';

import { requestPermissionOnce } from '../notifications/notification-steps';
import { useNotifications } from '../notifications/NotificationsProvider';
import { findReminder, upsertReminder } from '../reminder-repository';
import { NEW_REMINDER_STATE } from '../schema';
import type { ReminderFormValues } from './use-reminder-form';
import { useVehicleTransaction } from './use-vehicle-transaction';
import { hasSameNotificationTime } from '../utils/reminder-schedule';

export function useSaveReminder(
  vehicleId: string,
  existingId: string | undefined,
): (values: ReminderFormValues) => Promise<void> {
  const { generateId } = useServices();
  const { reminders } = useMessages();
  const { showToast } = useFeedback();
  const { enqueueStep } = useNotifications();
  const runVehicleTransaction = useVehicleTransaction();

  return async (values) => {
    const id = existingId ?? generateId();
    await runVehicleTransaction(async (connection) => {
      const stored = await findReminder(connection, id);
      // Only a new notification time notifies the driver again.
      const state = stored && hasSameNotificationTime(stored, values) ? stored : NEW_REMINDER_STATE;
      await upsertReminder(connection, { ...state, ...values, id, vehicleId });
    });
    enqueueStep(requestPermissionOnce);
    showToast({ message: reminders.saved });
  };
}
