import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { AmountField } from '@/components/form/AmountField';
import { CalendarField } from '@/components/form/CalendarField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LookupField } from '@/features/lookups/components/LookupField';
import type { Lookup } from '@/features/lookups/schema';
import { useRecordFormActions } from '@/hooks/use-record-form-actions';
import { useMessages } from '@/i18n/LocaleProvider';

import { useConfirmPastPayments } from '../hooks/use-confirm-past-payments';
import { useDeleteRecurringExpense } from '../hooks/use-delete-recurring-expense';
import { useRecurringExpenseForm } from '../hooks/use-recurring-expense-form';
import { useSaveRecurringExpense } from '../hooks/use-save-recurring-expense';
import { FREQUENCIES, type RecurringExpense } from '../schema';

interface Props {
  title: string;
  rule: RecurringExpense | null;
  categories: readonly Lookup[];
}

export function RecurringExpenseForm({ title, rule, categories }: Props): ReactNode {
  const { common, recurringExpenses: messages } = useMessages();
  const feesCategory = categories.find(({ seedKey, archived }) => seedKey === 'fees' && !archived);
  const form = useRecurringExpenseForm(rule, feesCategory?.id);
  const { control } = form;
  const { field: frequencyField } = useController({ control, name: 'frequency' });

  const actions = useRecordFormActions(form, {
    record: rule,
    confirmSave: useConfirmPastPayments(),
    saveRecord: useSaveRecurringExpense(rule),
    deleteRecord: useDeleteRecurringExpense(),
  });

  return (
    <FormScreen title={title} {...actions}>
      <AmountField control={control} name="amountCents" label={common.amount} autoFocus={!rule} />
      <TextField
        control={control}
        name="name"
        label={common.name}
        suggestions={messages.commonNames}
      />
      <SegmentedControl
        label={messages.frequency}
        options={FREQUENCIES.map((value) => ({ value, label: messages.frequencies[value] }))}
        value={frequencyField.value}
        onChange={frequencyField.onChange}
      />
      <CalendarField
        control={control}
        name="nextDate"
        minimumDate={form.minimumDate}
        {...(rule ? messages.nextPayment : messages.firstPayment)}
      />
      <LookupField control={control} name="categoryId" kind="category" lookups={categories} />
    </FormScreen>
  );
}
