import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Columns } from '@/components/ui/Columns';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { DistanceField } from '@/features/vehicles/components/DistanceField';
import { VehicleField } from '@/features/vehicles/components/VehicleField';
import { useOdometerValidation } from '@/features/vehicles/hooks/use-odometer-validation';
import type { Vehicle } from '@/features/vehicles/schema';
import { useDateLabels } from '@/hooks/use-date-labels';
import { useRecordFormActions } from '@/hooks/use-record-form-actions';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import type { CalendarDate } from '@/utils/dates';

import { useDeleteWorkLog } from '../hooks/use-delete-work-log';
import { useSaveWorkLog } from '../hooks/use-save-work-log';
import { useWorkLogForm } from '../hooks/use-work-log-form';
import type { WorkLog } from '../schema';

interface Props {
  date: CalendarDate;
  workLog: WorkLog | null;
  vehicles: readonly Vehicle[];
}

export function WorkLogForm({ date, workLog, vehicles }: Props): ReactNode {
  const { workLogs } = useMessages();
  const { formatDistance } = useFormatters();
  const { formatRelativeDate } = useDateLabels();
  const { confirmReading } = useOdometerValidation();
  const form = useWorkLogForm(workLog, vehicles);
  const { control } = form;
  const vehicleId = useWatch({ control, name: 'vehicleId' });
  const vehicle = vehicles.find(({ id }) => id === vehicleId);

  const actions = useRecordFormActions(form, {
    record: workLog,
    confirmSave: ({ odometerKm }) => confirmReading(vehicle?.odometerKm ?? 0, odometerKm ?? 0),
    saveRecord: useSaveWorkLog(date),
    deleteRecord: useDeleteWorkLog(),
  });

  return (
    <FormScreen title={workLogs.title} {...actions}>
      <ListCard variant="summary">
        <ListRow
          leading={<IconTile icon="time" color="accent" size="large" />}
          title={formatRelativeDate(date)}
          titleVariant="metric"
          subtitle={workLogs.hint}
        />
      </ListCard>
      <Columns>
        <TextField
          control={control}
          name="hours"
          label={workLogs.hours}
          unit={workLogs.hourUnit}
          inputMode="decimal"
          autoFocus={!workLog}
        />
        <TextField
          control={control}
          name="minutes"
          label={workLogs.minutes}
          unit={workLogs.minuteUnit}
          inputMode="numeric"
          dependentField="hours"
        />
      </Columns>
      <DistanceField
        control={control}
        name="distanceKm"
        label={workLogs.distance}
        inputMode="decimal"
        dependentField="hours"
      />
      {vehicles.length > 0 && (
        <DistanceField
          control={control}
          name="odometerKm"
          label={workLogs.odometer}
          hint={vehicle && workLogs.odometerHint(vehicle.name, formatDistance(vehicle.odometerKm))}
        />
      )}
      {vehicles.length > 1 && (
        <VehicleField control={control} name="vehicleId" vehicles={vehicles} />
      )}
    </FormScreen>
  );
}
