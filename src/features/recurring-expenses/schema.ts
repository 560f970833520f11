import { z } from 'zod/v3';

import {
  amountCentsSchema,
  calendarDateSchema,
  idSchema,
  nameSchema,
  timestampSchema,
} from '@/utils/value-schemas';

export const FREQUENCIES = ['weekly', 'monthly'] as const;

export const recurringExpenseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  amountCents: amountCentsSchema,
  categoryId: idSchema,
  frequency: z.enum(FREQUENCIES),
  /** Holds the day of the month, which `nextDate` loses in a shorter month. */
  anchorDate: calendarDateSchema,
  /** The first occurrence that has not become an expense yet. */
  nextDate: calendarDateSchema,
  createdAt: timestampSchema,
});

export type RecurringExpense = z.output<typeof recurringExpenseSchema>;
