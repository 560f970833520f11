import { upsertEntry } from '@/features/entries/repository';
import type { AppServices } from '@/services/app-services';
import type { SqlConnection } from '@/services/sql-connection';
import type { CalendarDate } from '@/utils/dates';

import { listDueRecurringExpenses, upsertRecurringExpense } from './repository';
import { calculateDueOccurrences } from './utils/recurrence';

/** Run it in a transaction: advancing `nextDate` with the inserts makes each happen exactly once. */
export async function insertDueExpenses(
  connection: SqlConnection,
  today: CalendarDate,
  { clock, generateId }: AppServices,
): Promise<void> {
  const now = clock.getNow().toISOString();

  for (const rule of await listDueRecurringExpenses(connection, today)) {
    const { dueDates, nextDate } = calculateDueOccurrences(rule, today);
    for (const date of dueDates) {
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
    }
    await upsertRecurringExpense(connection, { ...rule, nextDate });
  }
}
