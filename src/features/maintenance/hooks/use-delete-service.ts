import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';

import { deleteServiceRecord } from '../repository';
import type { ServiceRecord } from '../schema';

export function useDeleteService(): (record: ServiceRecord) => Promise<boolean> {
  const database = useDatabase();
  const { common, maintenance } = useMessages();
  const confirmAndDelete = useConfirmedDeletion();

  return ({ id, serviceType }) =>
    confirmAndDelete({
      title: common.deleteTitle(serviceType),
      message: maintenance.deleteMessage,
      deleteRecord: () =>
        database.runTransaction((connection) => deleteServiceRecord(connection, id)),
      toast: { message: maintenance.deleted },
    });
}
