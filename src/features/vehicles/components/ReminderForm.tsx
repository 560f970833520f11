import type { ReactNode } from 'react';

import { CalendarField } from '@/components/form/CalendarField';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { Columns } from '@/components/ui/Columns';
import { ListCard } from '@/components/ui/ListCard';
import { useRecordFormActions } from '@/hooks/use-record-form-actions';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';

import { useDeleteReminder } from '../hooks/use-delete-reminder';
import { useReminderForm } from '../hooks/use-reminder-form';
import { useSaveReminder } from '../hooks/use-save-reminder';
import { MAX_NOTIFY_DAYS_BEFORE, type Reminder, type Vehicle } from '../schema';
import { DistanceField } from './DistanceField';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { NOTIFICATION_HOUR } from '../utils/reminder-schedule';

interface Props {
  title: string;
  vehicle: Vehicle;
  reminder: Reminder | null;
}

export function ReminderForm({ title, vehicle, reminder }: Props): ReactNode {
  const { maintenance, reminders } = useMessages();
  const { formatDistance, formatHour } = useFormatters();
  const form = useReminderForm(reminder);
  const { control } = form;

  const actions = useRecordFormActions(form, {
    record: reminder,
    saveRecord: useSaveReminder(vehicle.id, reminder?.id),
    deleteRecord: useDeleteReminder(),
  });

  return (
    <FormScreen title={title} {...actions}>
      <NotificationsOffBanner />
      <TextField
        control={control}
        name="title"
        label={reminders.titleLabel}
        suggestions={maintenance.commonTypes[vehicle.type]}
      />
      <Field hint={reminders.dueHint(formatDistance(vehicle.odometerKm))}>
        <Columns minColumnWidth={160}>
          <CalendarField control={control} name="dueDate" label={reminders.dueDate} isOptional />
          <DistanceField
            control={control}
            name="dueOdometerKm"
            label={reminders.dueOdometer}
            dependentField="dueDate"
          />
        </Columns>
      </Field>
      <ListCard>
        <StepperField
          control={control}
          name="notifyDaysBefore"
          label={reminders.notifyDaysBefore}
          subtitle={reminders.notifyTime(formatHour(NOTIFICATION_HOUR))}
          maximum={MAX_NOTIFY_DAYS_BEFORE}
        />
      </ListCard>
      <Field label={reminders.repeat} hint={reminders.repeatHint}>
        <Columns>
          <TextField
            control={control}
            name="repeatMonths"
            label={reminders.repeatMonths}
            placeholder={reminders.repeatPlaceholder}
            unit={reminders.monthsUnit}
            inputMode="numeric"
            isCompact
          />
          <DistanceField
            control={control}
            name="repeatKm"
            label={reminders.repeatDistance}
            placeholder={reminders.repeatPlaceholder}
            isCompact
          />
        </Columns>
      </Field>
    </FormScreen>
  );
}
