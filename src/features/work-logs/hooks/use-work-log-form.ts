import { z } from 'zod/v3';

import { useOdometerValidation } from '@/features/vehicles/hooks/use-odometer-validation';
import type { Vehicle } from '@/features/vehicles/schema';
import { allowBlank, useFieldSchemas } from '@/hooks/use-field-schemas';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { convertFromKm, convertToKm } from '@/utils/distance';

import { MAX_DURATION_MINUTES, type WorkLog } from '../schema';
import { useHoursSchema } from './use-hours-schema';
import { useTripDistanceSchema } from './use-trip-distance-schema';
import { combineDuration, splitDuration } from '../utils/duration';

type WorkLogFormInput = Record<
  'hours' | 'minutes' | 'distanceKm' | 'odometerKm' | 'vehicleId',
  string
>;

export interface WorkLogFormValues extends Omit<WorkLog, 'date'> {
  odometerKm: number | null;
  vehicleId: string | null;
}

export function useWorkLogForm(
  workLog: WorkLog | null,
  vehicles: readonly Vehicle[],
): ValidatedForm<WorkLogFormInput, WorkLogFormValues> {
  const { workLogs } = useMessages();
  const { distanceUnit, formatNumber } = useFormatters();
  const { createNumberSchema } = useFieldSchemas();
  const { createDistanceSchema } = useOdometerValidation();
  const distanceKmSchema = useTripDistanceSchema().transform((distance) =>
    Number(convertToKm(distance, distanceUnit).toFixed(3)),
  );
  const hoursSchema = useHoursSchema();

  const schema = z
    .object({
      hours: allowBlank(hoursSchema),
      minutes: allowBlank(
        createNumberSchema({ fractionDigits: 0, minimum: 0, maximum: MAX_DURATION_MINUTES }),
      ),
      distanceKm: allowBlank(distanceKmSchema),
      odometerKm: allowBlank(createDistanceSchema()),
      vehicleId: allowBlank(z.string()),
    })
    .transform(({ hours, minutes, ...values }) => ({
      ...values,
      durationMinutes: combineDuration(hours ?? 0, minutes ?? 0),
    }))
    .refine((values) => values.durationMinutes !== null || values.distanceKm !== null, {
      path: ['hours'],
      message: workLogs.required,
    })
    .refine((values) => (values.durationMinutes ?? 0) <= MAX_DURATION_MINUTES, {
      path: ['hours'],
      message: workLogs.tooLong,
    })
    .refine((values) => values.odometerKm === null || values.vehicleId !== null, {
      path: ['odometerKm'],
      message: workLogs.vehicleRequired,
    });

  const { hours, minutes } = splitDuration(workLog?.durationMinutes ?? 0);
  const onlyVehicle = vehicles.length === 1 ? vehicles[0] : undefined;

  return useValidatedForm(schema, {
    hours: String(hours || ''),
    minutes: String(minutes || ''),
    distanceKm: workLog?.distanceKm
      ? formatNumber(convertFromKm(workLog.distanceKm, distanceUnit))
      : '',
    odometerKm: '',
    vehicleId: onlyVehicle?.id ?? '',
  });
}
