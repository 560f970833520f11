import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/ui/QueryScreen';
import type { ScreenProps } from '@/config/routes';
import { useLookups } from '@/features/lookups/hooks/use-lookups';
import { useRecordSnapshot } from '@/hooks/use-database-query';
import { useMessages } from '@/i18n/LocaleProvider';

import { RecurringExpenseForm } from '../components/RecurringExpenseForm';
import { findRecurringExpense } from '../repository';

export function RecurringExpenseFormScreen({
  route,
}: ScreenProps<'RecurringExpenseForm'>): ReactNode {
  const { ruleId } = route.params;
  const { recurringExpenses } = useMessages();
  const categoriesQuery = useLookups('category');
  const ruleQuery = useRecordSnapshot(ruleId, findRecurringExpense);
  const title = ruleId ? recurringExpenses.editTitle : recurringExpenses.newTitle;

  return (
    <QueryScreen title={title} query={ruleQuery}>
      {(rule) => (
        <QueryScreen title={title} query={categoriesQuery}>
          {(categories) => (
            <RecurringExpenseForm title={title} rule={rule} categories={categories} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
