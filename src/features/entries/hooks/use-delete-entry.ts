import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useFeedback } from '@/providers/FeedbackProvider';

import { deleteEntry, upsertEntry } from '../repository';
import type { Entry } from '../schema';

/** The returned function asks, deletes and offers Undo. It resolves to whether it deleted. */
export function useDeleteEntry(): (entry: Entry) => Promise<boolean> {
  const database = useDatabase();
  const { common, entries } = useMessages();
  const { formatMoney } = useFormatters();
  const { requestConfirmation, showToast } = useFeedback();
  const { runAction } = useExclusiveAction();

  function restoreEntry(entry: Entry): void {
    runAction(() => database.runTransaction((connection) => upsertEntry(connection, entry)));
  }

  return async (entry) => {
    const isConfirmed = await requestConfirmation({
      tone: 'destructive',
      title: entries[entry.kind].deleteTitle,
      message: entries.deleteMessage(formatMoney(entry.amountCents)),
      confirmLabel: common.delete,
    });
    if (!isConfirmed) return false;

    await database.runTransaction((connection) => deleteEntry(connection, entry));
    showToast({
      message: entries[entry.kind].deleted,
      action: { label: common.undo, onPress: () => restoreEntry(entry) },
    });
    return true;
  };
}
