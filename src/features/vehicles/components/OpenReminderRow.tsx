import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowWithAction } from '@/components/ui/RowWithAction';
import { Text } from '@/components/ui/Text';
import { useMessages } from '@/i18n/LocaleProvider';
import { capitalizeText, joinDetails } from '@/utils/text';

import { useReminderLabels } from '../hooks/use-reminder-labels';
import type { ReminderDetails } from '../schema';
import { getReminderIcon } from './vehicle-icons';

interface Props {
  reminder: ReminderDetails;
  onMarkDone: () => void;
}

export function OpenReminderRow({ reminder, onMarkDone }: Props): ReactNode {
  const navigation = useNavigation();
  const { reminders } = useMessages();
  const { formatRemaining, formatDuePoint, formatRepetition } = useReminderLabels();
  const isDue = reminder.status === 'due';
  const scheduleLine = `\n${joinDetails(formatDuePoint(reminder), formatRepetition(reminder))}`;

  return (
    <RowWithAction
      action={
        <Button
          variant="secondary"
          size="small"
          label={reminders.markDone}
          aria-label={`${reminders.markDone}: ${reminder.title}`}
          onPress={onMarkDone}
        />
      }
    >
      <ListRow
        leading={<IconTile {...getReminderIcon(reminder)} />}
        title={reminder.title}
        subtitle={
          <>
            <Text variant="captionStrong" color={isDue ? 'warning' : 'textMuted'}>
              {capitalizeText(joinDetails(isDue && reminders.due, formatRemaining(reminder)))}
            </Text>
            {scheduleLine}
          </>
        }
        onPress={() =>
          navigation.navigate('ReminderForm', {
            vehicleId: reminder.vehicleId,
            reminderId: reminder.id,
          })
        }
      />
    </RowWithAction>
  );
}
