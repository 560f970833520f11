import type { SqlConnection } from '@/services/sql-connection';
import type { DateRange } from '@/utils/dates';
import { normalizeText } from '@/utils/text';

import type { Entry, EntryDetails, EntryKind } from './schema';
import type { DailyTotals } from './utils/totals';

// SQLite pushes an outer WHERE clause into both arms, so the indexes on date still apply.
const ENTRY_DETAILS = `(
  SELECT 'earning' AS kind, earnings.id, amountCents, date, note, earnings.createdAt, updatedAt,
    platformId AS lookupId, NULL AS vehicleId, NULL AS recurringExpenseId,
    platforms.name AS lookupName, colorIndex, NULL AS seedKey, NULL AS vehicleName
  FROM earnings JOIN platforms ON platforms.id = platformId
  UNION ALL
  SELECT 'expense', expenses.id, amountCents, date, note, expenses.createdAt, updatedAt,
    categoryId, vehicleId, recurringExpenseId,
    categories.name, colorIndex, seedKey, vehicles.name
  FROM expenses JOIN categories ON categories.id = categoryId
  LEFT JOIN vehicles ON vehicles.id = vehicleId
)`;

/** Newest first. */
export function listEntries(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<EntryDetails[]> {
  return connection.getAllAsync(
    `SELECT * FROM ${ENTRY_DETAILS} WHERE date BETWEEN ? AND ? ORDER BY date DESC, createdAt DESC`,
    [startDate, endDate],
  );
}

export function findEntry(
  connection: SqlConnection,
  kind: EntryKind,
  id: string,
): Promise<EntryDetails | null> {
  return connection.getFirstAsync(`SELECT * FROM ${ENTRY_DETAILS} WHERE kind = ? AND id = ?`, [
    kind,
    id,
  ]);
}

/** Returns one row per date that has entries, oldest first. */
export function listDailyTotals(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<DailyTotals[]> {
  return connection.getAllAsync(
    `SELECT date, sum(earningsCents) AS earningsCents, sum(expensesCents) AS expensesCents FROM (
       SELECT date, sum(amountCents) AS earningsCents, 0 AS expensesCents FROM earnings
       WHERE date BETWEEN ?1 AND ?2 GROUP BY date
       UNION ALL
       SELECT date, 0, sum(amountCents) FROM expenses
       WHERE date BETWEEN ?1 AND ?2 GROUP BY date
     ) GROUP BY date ORDER BY date`,
    [startDate, endDate],
  );
}

/** Skips the expenses that a recurring expense generated, since the driver did not pick those. */
export async function findLastUsedLookupId(
  connection: SqlConnection,
  kind: EntryKind,
): Promise<string | null> {
  const source =
    kind === 'earning'
      ? 'SELECT platformId AS id FROM earnings'
      : 'SELECT categoryId AS id FROM expenses WHERE recurringExpenseId IS NULL';
  const row = await connection.getFirstAsync<{ id: string }>(
    `${source} ORDER BY rowid DESC LIMIT 1`,
    [],
  );
  return row?.id ?? null;
}

/** Stops counting at `minimumCount`, so the cost does not grow with the ledger. */
export async function hasMinimumEntryCount(
  connection: SqlConnection,
  minimumCount: number,
): Promise<boolean> {
  const row = await connection.getFirstAsync(
    'SELECT 1 FROM earnings UNION ALL SELECT 1 FROM expenses LIMIT 1 OFFSET ?',
    [minimumCount - 1],
  );
  return row !== null;
}

export async function upsertEntry(connection: SqlConnection, entry: Entry): Promise<void> {
  const { id, amountCents, date, note, createdAt, updatedAt, lookupId } = entry;
  const normalizedNote = note && normalizeText(note);
  const values = [id, amountCents, date, note, normalizedNote, updatedAt, createdAt, lookupId];

  if (entry.kind === 'earning') {
    await connection.runAsync(
      `INSERT INTO earnings
         (id, amountCents, date, note, normalizedNote, updatedAt, createdAt, platformId)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
       ON CONFLICT (id) DO UPDATE SET amountCents = ?2, date = ?3, note = ?4,
         normalizedNote = ?5, updatedAt = ?6, platformId = ?8`,
      values,
    );
  } else {
    await connection.runAsync(
      `INSERT INTO expenses (id, amountCents, date, note, normalizedNote, updatedAt, createdAt,
         categoryId, vehicleId, recurringExpenseId)
       VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
       ON CONFLICT (id) DO UPDATE SET amountCents = ?2, date = ?3, note = ?4,
         normalizedNote = ?5, updatedAt = ?6, categoryId = ?8, vehicleId = ?9`,
      [...values, entry.vehicleId, entry.recurringExpenseId],
    );
  }
}

export async function deleteEntry(
  connection: SqlConnection,
  { kind, id }: Pick<Entry, 'kind' | 'id'>,
): Promise<void> {
  const table = kind === 'earning' ? 'earnings' : 'expenses';
  await connection.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
