import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { TextButton } from '@/components/ui/TextButton';
import { useMessages } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/dimensions';

import type { Reminder } from '../schema';
import { DoneReminderRow } from './DoneReminderRow';

/** Collapsed at first, so that done reminders do not crowd the open ones. */
export function DoneReminders({ reminders }: { reminders: readonly Reminder[] }): ReactNode {
  const { doneCount } = useMessages().reminders;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <TextButton
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        color="textMuted"
        label={doneCount(reminders.length)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded && (
        <ListCard>
          {reminders.map((reminder) => (
            <DoneReminderRow key={reminder.id} reminder={reminder} />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginTop: -SPACING.md, marginBottom: -SPACING.xs },
});
