import { useConfirmedDeletion } from '@/hooks/use-confirmed-deletion';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';

import { deleteEntry, upsertEntry } from '../repository';
import type { Entry } from '../schema';

export function useDeleteEntry(): (entry: Entry) => Promise<boolean> {
  const database = useDatabase();
  const { common, entries } = useMessages();
  const { formatMoney } = useFormatters();
  const { runAction } = useExclusiveAction();
  const confirmAndDelete = useConfirmedDeletion();

  function restoreEntry(entry: Entry): void {
    runAction(() => database.runTransaction((connection) => upsertEntry(connection, entry)));
  }

  return (entry) =>
    confirmAndDelete({
      title: entries[entry.kind].deleteTitle,
      message: entries.deleteMessage(formatMoney(entry.amountCents)),
      deleteRecord: () => database.runTransaction((connection) => deleteEntry(connection, entry)),
      toast: {
        message: entries[entry.kind].deleted,
        action: { label: common.undo, onPress: () => restoreEntry(entry) },
      },
    });
}
