import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SpacedRow } from '@/components/ui/SpacedRow';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useMessages } from '@/i18n/LocaleProvider';
import { toCalendarDate } from '@/utils/dates';

import { useDeleteReminder } from '../hooks/use-delete-reminder';
import { useVehicleTransaction } from '../hooks/use-vehicle-transaction';
import { upsertReminder } from '../reminder-repository';
import type { Reminder } from '../schema';
import { isRepeatingReminder } from '../utils/reminder-schedule';

export function DoneReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { common, reminders } = useMessages();
  const { formatShortDate } = useDateLabels();
  const { runAction } = useExclusiveAction();
  const deleteReminder = useDeleteReminder();
  const runVehicleTransaction = useVehicleTransaction();

  const { title, completedAt } = reminder;
  // A repeating reminder already has an open successor.
  const canReopen = !isRepeatingReminder(reminder);

  function reopenReminder(): Promise<void> {
    return runVehicleTransaction((connection) =>
      upsertReminder(connection, { ...reminder, status: 'pending', completedAt: null }),
    );
  }

  return (
    <ListRow
      leading={<IconTile icon="checkmark-circle" color="positive" />}
      title={title}
      subtitle={
        completedAt && reminders.doneOn(formatShortDate(toCalendarDate(new Date(completedAt))))
      }
      value={
        <SpacedRow>
          {canReopen && (
            <IconButton
              icon="arrow-undo-outline"
              label={`${reminders.reopen}: ${title}`}
              onPress={() => runAction(reopenReminder)}
            />
          )}
          <IconButton
            icon="trash-outline"
            color="textMuted"
            label={`${common.delete}: ${title}`}
            onPress={() => runAction(() => deleteReminder(reminder))}
          />
        </SpacedRow>
      }
    />
  );
}
