import type { SqlConnection } from '@/services/sql-connection';
import type { DateRange } from '@/utils/dates';
import { normalizeText } from '@/utils/text';

import type { Entry, EntryDetails, EntryFilter, EntryKind } from './schema';
import type { DailyTotals } from './utils/totals';

export interface EntrySearch {
  /** Each of its words must occur in the note, or in the name of the platform or category. */
  text: string;
  filter: EntryFilter;
  range?: DateRange;
  limit?: number;
}

const ALL_DATES: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };
const NO_LIMIT = -1;

/** Newest first. CROSS JOIN fixes the join order, so that SQLite walks the indexes on date. */
function buildDetailsQuery(earningCondition: string, expenseCondition = earningCondition): string {
  return `
    SELECT 'earning' AS kind, entry.id, amountCents, date, note, entry.createdAt AS createdAt,
      updatedAt, platformId AS lookupId, NULL AS vehicleId, NULL AS recurringExpenseId,
      platforms.name AS lookupName, colorIndex, NULL AS seedKey, NULL AS vehicleName
    FROM earnings AS entry CROSS JOIN platforms ON platforms.id = platformId
    WHERE ${earningCondition}
    UNION ALL
    SELECT 'expense' AS kind, entry.id, amountCents, date, note, entry.createdAt,
      updatedAt, categoryId AS lookupId, vehicleId, recurringExpenseId,
      categories.name, colorIndex, seedKey, vehicles.name
    FROM expenses AS entry CROSS JOIN categories ON categories.id = categoryId
    LEFT JOIN vehicles ON vehicles.id = vehicleId
    WHERE ${expenseCondition}
    ORDER BY date DESC, createdAt DESC`;
}

export function listEntries(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<EntryDetails[]> {
  return connection.getAllAsync(buildDetailsQuery('date BETWEEN ?1 AND ?2'), [startDate, endDate]);
}

export function findEntry(
  connection: SqlConnection,
  kind: EntryKind,
  id: string,
): Promise<EntryDetails | null> {
  return connection.getFirstAsync(buildDetailsQuery('kind = ?1 AND entry.id = ?2'), [kind, id]);
}

export function searchEntries(
  connection: SqlConnection,
  { text, filter, range = ALL_DATES, limit = NO_LIMIT }: EntrySearch,
): Promise<EntryDetails[]> {
  const parameters = [limit, filter, range.startDate, range.endDate];
  const words = normalizeText(text).split(' ');
  const wordPlaceholders = words.map((_, index) => `?${parameters.length + index + 1}`);

  function buildCondition(lookupTable: string): string {
    const wordConditions = wordPlaceholders.map(
      (word) => `(instr(normalizedNote, ${word})
        OR lookupId IN (SELECT id FROM ${lookupTable} WHERE instr(normalizedName, ${word})))`,
    );
    return ["?2 IN ('all', kind)", 'date BETWEEN ?3 AND ?4', ...wordConditions].join(' AND ');
  }

  const source = buildDetailsQuery(buildCondition('platforms'), buildCondition('categories'));
  return connection.getAllAsync(`${source} LIMIT ?1`, [...parameters, ...words]);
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

/** Skips the expenses of recurring rules and services, whose category the driver did not pick. */
export async function findLastUsedLookupId(
  connection: SqlConnection,
  kind: EntryKind,
): Promise<string | null> {
  const source =
    kind === 'earning'
      ? 'SELECT platformId AS id FROM earnings'
      : `SELECT categoryId AS id FROM expenses WHERE recurringExpenseId IS NULL
         AND NOT EXISTS (SELECT 1 FROM serviceRecords WHERE expenseId = expenses.id)`;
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
