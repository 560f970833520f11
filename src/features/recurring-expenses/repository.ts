import type { SqlConnection } from '@/services/sql-connection';
import type { CalendarDate } from '@/utils/dates';

import type { RecurringExpense } from './schema';

export function listRecurringExpenses(connection: SqlConnection): Promise<RecurringExpense[]> {
  return connection.getAllAsync('SELECT * FROM recurringExpenses ORDER BY nextDate, rowid', []);
}

export function listDueRecurringExpenses(
  connection: SqlConnection,
  today: CalendarDate,
): Promise<RecurringExpense[]> {
  return connection.getAllAsync('SELECT * FROM recurringExpenses WHERE nextDate <= ?', [today]);
}

export function findRecurringExpense(
  connection: SqlConnection,
  id: string,
): Promise<RecurringExpense | null> {
  return connection.getFirstAsync('SELECT * FROM recurringExpenses WHERE id = ?', [id]);
}

export async function upsertRecurringExpense(
  connection: SqlConnection,
  rule: RecurringExpense,
): Promise<void> {
  const { id, name, amountCents, categoryId, frequency, anchorDate, nextDate, createdAt } = rule;
  await connection.runAsync(
    `INSERT INTO recurringExpenses
       (id, name, amountCents, categoryId, frequency, anchorDate, nextDate, createdAt)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
     ON CONFLICT (id) DO UPDATE SET name = ?2, amountCents = ?3, categoryId = ?4,
       frequency = ?5, anchorDate = ?6, nextDate = ?7`,
    [id, name, amountCents, categoryId, frequency, anchorDate, nextDate, createdAt],
  );
}

export async function deleteRecurringExpense(connection: SqlConnection, id: string): Promise<void> {
  await connection.runAsync('DELETE FROM recurringExpenses WHERE id = ?', [id]);
}
