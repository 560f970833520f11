import { upsertEntry } from '@/features/entries/repository';
import type { AppServices } from '@/services/app-services';
import type { SqlConnection } from '@/services/sql-connection';
import type { CalendarDate } from '@/utils/dates';

import { listDueRecurringExpenses, upsertRecurringExpense } from './repository';
import { getOccurrenceAfter } from './utils/recurrence';

/** Run it in a transaction: advancing `nextDate` with the inserts makes each happen exactly once. */
export async function insertDueExpenses(
  connection: SqlConnection,
  today: CalendarDate,
  { clock, generateId }: AppServices,
): Promise<void> {
  const now = clock.getNow().toISOString();

  for (const rule of await listDueRecurringExpenses(connection, today)) {
    let date = rule.nextDate;
    while (date <= today) {
      await upsertEntry(connection, {
        kind: 'expense',
        id: generateId(),
        amountCents: rule.amountCents,
        date,
        lookupId: rule.categoryId,
        vehicleId: null,
        recurringExpenseId: rule.id,
        note: rule.name,
        createdAt: now,
        updatedAt: now,
      });
      date = getOccurrenceAfter(rule, date);
    }
    await upsertRecurringExpense(connection, { ...rule, nextDate: date });
  }
}
