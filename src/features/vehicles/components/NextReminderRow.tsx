import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { LinkRow } from '@/components/ui/LinkRow';
import { useMessages } from '@/i18n/LocaleProvider';
import { capitalizeText, joinDetails } from '@/utils/text';

import { useReminderLabels } from '../hooks/use-reminder-labels';
import type { ReminderDetails } from '../schema';
import { getReminderIcon } from './vehicle-icons';

interface Props {
  reminder: ReminderDetails;
  showsVehicleName?: boolean;
}

export function NextReminderRow({ reminder, showsVehicleName }: Props): ReactNode {
  const navigation = useNavigation();
  const { reminders } = useMessages();
  const { formatRemaining } = useReminderLabels();

  return (
    <LinkRow
      {...getReminderIcon(reminder)}
      title={reminder.title}
      subtitle={capitalizeText(
        joinDetails(showsVehicleName && reminder.vehicleName, formatRemaining(reminder)),
      )}
      value={reminder.status === 'due' && <Badge label={reminders.due} tone="warning" />}
      onPress={() => navigation.navigate('VehicleDetail', { vehicleId: reminder.vehicleId })}
    />
  );
}
