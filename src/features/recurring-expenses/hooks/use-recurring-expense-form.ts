import { z } from 'zod/v3';

import { useFieldSchemas } from '@/hooks/use-field-schemas';
import { useValidatedForm, type TextForm } from '@/hooks/use-validated-form';
import { useFormatters, useMessages } from '@/i18n/LocaleProvider';
import { useToday } from '@/providers/TodayProvider';
import {
  addCalendarDays,
  addCalendarMonths,
  MONTHS_PER_YEAR,
  type CalendarDate,
} from '@/utils/dates';
import { MAX_NAME_LENGTH } from '@/utils/text';

import { FREQUENCIES, type RecurringExpense } from '../schema';

export type RecurringExpenseFormValues = Omit<RecurringExpense, 'id' | 'anchorDate' | 'createdAt'>;

interface RecurringExpenseForm extends TextForm<RecurringExpenseFormValues> {
  minimumDate: CalendarDate;
}

export function useRecurringExpenseForm(
  rule: RecurringExpense | null,
  defaultCategoryId = '',
): RecurringExpenseForm {
  const { lookups, recurringExpenses } = useMessages();
  const { formatAmountInput, formatDate } = useFormatters();
  const { createAmountSchema, createTextSchema } = useFieldSchemas();
  const today = useToday();

  // Moving an existing rule into the past would repeat the expenses that it already generated.
  const minimumDate = rule ? addCalendarDays(today, 1) : addCalendarMonths(today, -MONTHS_PER_YEAR);

  const schema = z.object({
    amountCents: createAmountSchema(),
    name: createTextSchema(MAX_NAME_LENGTH),
    frequency: z.string().pipe(z.enum(FREQUENCIES)),
    nextDate: z
      .string()
      .refine(
        (date) => date === rule?.nextDate || date >= minimumDate,
        recurringExpenses.dateTooEarly(formatDate(minimumDate, 'dayMonthYear')),
      ),
    categoryId: z.string().min(1, lookups.category.required),
  });

  const form = useValidatedForm(schema, {
    amountCents: formatAmountInput(rule?.amountCents ?? null),
    name: rule?.name ?? '',
    frequency: rule?.frequency ?? 'monthly',
    nextDate: rule?.nextDate ?? today,
    categoryId: rule?.categoryId ?? defaultCategoryId,
  });
  return { ...form, minimumDate };
}
