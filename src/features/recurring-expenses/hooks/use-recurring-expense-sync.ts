import { useEffect, useEffectEvent } from 'react';

import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { useMessages } from '@/i18n/LocaleProvider';
import { useDatabase } from '@/providers/DatabaseProvider';
import { useServices } from '@/providers/services-context';
import { useToday } from '@/providers/TodayProvider';

import { insertDueExpenses } from '../insert-due-expenses';
import { listDueRecurringExpenses } from '../repository';

/** Inserts expenses whenever a rule is due: at start, on a new day, and after a save or an import. */
export function useRecurringExpenseSync(): void {
  const database = useDatabase();
  const services = useServices();
  const today = useToday();
  const { runAction } = useExclusiveAction(useMessages().recurringExpenses.syncFailed);
  const { data: dueRules, isError } = useDatabaseQuery(
    ['dueRecurringExpenses', today],
    (connection) => listDueRecurringExpenses(connection, today),
  );

  const handleDueRules = useEffectEvent(() => {
    runAction(() =>
      database.runTransaction((connection) => insertDueExpenses(connection, today, services)),
    );
  });

  useEffect(() => {
    if (!isError && !dueRules?.length) return;
    handleDueRules();
    // Still subscribed only after a failed read or write, which the next app open retries.
    return services.subscribeToForeground(handleDueRules);
  }, [dueRules, isError, services]);
}
