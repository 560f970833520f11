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
  const { data: dueRules } = useDatabaseQuery(['dueRecurringExpenses', today], (connection) =>
    listDueRecurringExpenses(connection, today),
  );

  const handleDueRules = useEffectEvent(() => {
    runAction(() =>
      database.runTransaction((connection) => insertDueExpenses(connection, today, services)),
    );
  });

  useEffect(() => {
    if (!dueRules?.length) return;
    handleDueRules();
    // Rules stay due after a failed transaction, and are retried at the next app open.
    return services.subscribeToForeground(handleDueRules);
  }, [dueRules, services]);
}
