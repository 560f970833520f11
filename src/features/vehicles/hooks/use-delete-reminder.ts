import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useMessages } from '@/i18n/LocaleProvider';

import { deleteReminder } from '../reminder-repository';
import type { Reminder } from '../schema';
import { useVehicleTransaction } from './use-vehicle-transaction';

export function useDeleteReminder(): (reminder: Reminder) => Promise<boolean> {
  const { common, reminders } = useMessages();
  const confirmAndDelete = useConfirmedDeletion();
  const runVehicleTransaction = useVehicleTransaction();

  return ({ id, title }) =>
    confirmAndDelete({
      title: common.deleteTitle(title),
      message: reminders.deleteMessage,
      deleteRecord: () => runVehicleTransaction((connection) => deleteReminder(connection, id)),
      toast: { message: reminders.deleted },
    });
}
