import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useMessages } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/dimensions';
import { toCalendarDate } from '@/utils/dates';

import { useDeleteReminder } from '../hooks/use-delete-reminder';
import type { Reminder } from '../schema';

/** Collapsed at first, so that done reminders do not crowd the open ones. */
export function DoneReminders({ reminders }: { reminders: readonly Reminder[] }): ReactNode {
  const { common, reminders: messages } = useMessages();
  const { formatShortDate } = useDateLabels();
  const { runAction } = useExclusiveAction();
  const deleteReminder = useDeleteReminder();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <TextButton
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        color="textMuted"
        label={messages.doneCount(reminders.length)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded && (
        <ListCard>
          {reminders.map((reminder) => (
            <ListRow
              key={reminder.id}
              leading={<IconTile icon="checkmark-circle" color="positive" />}
              title={reminder.title}
              subtitle={
                reminder.completedAt &&
                messages.doneOn(formatShortDate(toCalendarDate(new Date(reminder.completedAt))))
              }
              value={
                <IconButton
                  icon="trash-outline"
                  color="textMuted"
                  label={`${common.delete}: ${reminder.title}`}
                  onPress={() => runAction(() => deleteReminder(reminder))}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginTop: -SPACING.md, marginBottom: -SPACING.xs },
});
