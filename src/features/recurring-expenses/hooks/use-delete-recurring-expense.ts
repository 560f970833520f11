import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';

import { deleteRecurringExpense } from '../repository';
import type { RecurringExpense } from '../schema';

export function useDeleteRecurringExpense(): (rule: RecurringExpense) => Promise<boolean> {
  const database = useDatabase();
  const { common, recurringExpenses } = useMessages();
  const confirmAndDelete = useConfirmedDeletion();

  return ({ id, name }) =>
    confirmAndDelete({
      title: common.deleteTitle(name),
      message: recurringExpenses.deleteMessage,
      deleteRecord: () =>
        database.runTransaction((connection) => deleteRecurringExpense(connection, id)),
      toast: { message: recurringExpenses.deleted },
    });
}
