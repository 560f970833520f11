import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';

import { deleteWorkLog } from '../repository';
import type { WorkLog } from '../schema';

export function useDeleteWorkLog(): (workLog: WorkLog) => Promise<boolean> {
  const database = useDatabase();
  const { workLogs } = useMessages();
  const confirmAndDelete = useConfirmedDeletion();

  return ({ date }) =>
    confirmAndDelete({
      title: workLogs.deleteTitle,
      message: workLogs.deleteMessage,
      deleteRecord: () => database.runTransaction((connection) => deleteWorkLog(connection, date)),
      toast: { message: workLogs.deleted },
    });
}
