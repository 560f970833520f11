import { z } from 'zod/v3';

import { odometerKmSchema } from '@/features/vehicles/schema';
import { MAX_AMOUNT_CENTS } from '@/utils/money';
import {
  calendarDateSchema,
  createOptionalSchema,
  idSchema,
  noteSchema,
  titleSchema,
} from '@/utils/value-schemas';

export const serviceRecordSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  date: calendarDateSchema,
  odometerKm: odometerKmSchema,
  serviceType: titleSchema,
  costCents: z.number().int().min(0).max(MAX_AMOUNT_CENTS),
  workshop: noteSchema,
  note: noteSchema,
  /** The expense that mirrors the cost. The driver may have deleted it since. */
  expenseId: createOptionalSchema(idSchema),
});

export type ServiceRecord = z.output<typeof serviceRecordSchema>;
