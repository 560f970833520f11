import { z } from 'zod/v3';

import { useOdometerValidation } from '@/features/vehicles/hooks/use-odometer-validation';
import { allowBlank, useFieldSchemas } from '@/hooks/use-field-schemas';
import { useValidatedForm, type ValidatedForm } from '@/hooks/use-validated-form';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/utils/text';

import type { ServiceRecord } from '../schema';

type EditableFields = Omit<ServiceRecord, 'id' | 'vehicleId' | 'expenseId'>;
type ServiceFormInput = Record<keyof EditableFields, string> & { addToExpenses: boolean };
export type ServiceFormValues = EditableFields & { addToExpenses: boolean };

export function useServiceForm(
  initialValues: Partial<ServiceFormValues>,
): ValidatedForm<ServiceFormInput, ServiceFormValues> {
  const { maintenance } = useMessages();
  const { formatAmountInput, formatDistanceInput } = useFormatters();
  const fields = useFieldSchemas();
  const { createDistanceSchema } = useOdometerValidation();
  const today = useToday();

  const schema = z.object({
    serviceType: fields.createTextSchema(MAX_TITLE_LENGTH, maintenance.typeRequired),
    date: fields.createPastDateSchema(),
    odometerKm: createDistanceSchema(),
    costCents: allowBlank(fields.createAmountSchema(0)).transform((cents) => cents ?? 0),
    workshop: allowBlank(fields.createTextSchema(MAX_TITLE_LENGTH)),
    note: allowBlank(fields.createTextSchema(MAX_NOTE_LENGTH)),
    addToExpenses: z.boolean(),
  });

  return useValidatedForm(schema, {
    serviceType: initialValues.serviceType ?? '',
    date: initialValues.date ?? today,
    odometerKm: formatDistanceInput(initialValues.odometerKm ?? null),
    costCents: formatAmountInput(initialValues.costCents ?? null),
    workshop: initialValues.workshop ?? '',
    note: initialValues.note ?? '',
    addToExpenses: initialValues.addToExpenses ?? false,
  });
}
