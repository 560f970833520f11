import { z } from 'zod/v3';

import { allowBlank, useFieldSchemas } from '@/hooks/use-field-schemas';
import { useValidatedForm, type TextForm } from '@/hooks/use-validated-form';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { MAX_TITLE_LENGTH } from '@/utils/text';

import {
  DEFAULT_NOTIFY_DAYS_BEFORE,
  MAX_NOTIFY_DAYS_BEFORE,
  MAX_REPEAT_MONTHS,
  MIN_REPEAT_KM,
  type Reminder,
} from '../schema';
import { useOdometerValidation } from './use-odometer-validation';

export type ReminderFormValues = Pick<
  Reminder,
  'title' | 'dueDate' | 'dueOdometerKm' | 'notifyDaysBefore' | 'repeatMonths' | 'repeatKm'
>;

export function useReminderForm(reminder: Reminder | null): TextForm<ReminderFormValues> {
  const { reminders } = useMessages();
  const { formatDistanceInput } = useFormatters();
  const { createNumberSchema, createTextSchema } = useFieldSchemas();
  const { createDistanceSchema } = useOdometerValidation();

  const schema = z
    .object({
      title: createTextSchema(MAX_TITLE_LENGTH, reminders.titleRequired),
      dueDate: allowBlank(z.string()),
      dueOdometerKm: allowBlank(createDistanceSchema()),
      notifyDaysBefore: createNumberSchema({
        fractionDigits: 0,
        minimum: 0,
        maximum: MAX_NOTIFY_DAYS_BEFORE,
      }),
      repeatMonths: allowBlank(
        createNumberSchema({ fractionDigits: 0, minimum: 1, maximum: MAX_REPEAT_MONTHS }),
      ),
      repeatKm: allowBlank(createDistanceSchema(MIN_REPEAT_KM)),
    })
    .refine((values) => values.dueDate !== null || values.dueOdometerKm !== null, {
      path: ['dueDate'],
      message: reminders.dueRequired,
    });

  return useValidatedForm(schema, {
    title: reminder?.title ?? '',
    dueDate: reminder?.dueDate ?? '',
    dueOdometerKm: formatDistanceInput(reminder?.dueOdometerKm ?? null),
    notifyDaysBefore: String(reminder?.notifyDaysBefore ?? DEFAULT_NOTIFY_DAYS_BEFORE),
    repeatMonths: String(reminder?.repeatMonths ?? ''),
    repeatKm: formatDistanceInput(reminder?.repeatKm ?? null),
  });
}
