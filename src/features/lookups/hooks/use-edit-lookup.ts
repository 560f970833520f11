import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';

import { deleteLookup, renameLookup, setLookupArchived } from '../repository';
import type { Lookup } from '../schema';

interface LookupActions {
  /** Resolves to false, with nothing changed, when another lookup has that name. */
  saveLookup: (changes: Pick<Lookup, 'name' | 'archived'>) => Promise<boolean>;
  requestDeletion: () => Promise<boolean>;
}

export function useEditLookup(lookup: Lookup): LookupActions {
  const database = useDatabase();
  const { common, lookups } = useMessages();
  const confirmAndDelete = useConfirmedDeletion();

  return {
    saveLookup: ({ name, archived }) =>
      database.runTransaction(async (connection) => {
        const isRenamed = await renameLookup(connection, lookup, name);
        if (isRenamed) await setLookupArchived(connection, lookup, archived);
        return isRenamed;
      }),
    requestDeletion: () =>
      confirmAndDelete({
        title: common.deleteTitle(lookup.name),
        message: lookups.deleteMessage,
        deleteRecord: () =>
          database.runTransaction((connection) => deleteLookup(connection, lookup)),
        toast: { message: lookups[lookup.kind].deleted },
      }),
  };
}
