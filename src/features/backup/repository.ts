import { getSingleRow } from '@/database/get-single-row';
import { runWithoutIndexes } from '@/database/run-without-indexes';
import type { SqlConnection } from '@/services/sql-connection';
import { sumBy } from '@/utils/numbers';
import { normalizeText } from '@/utils/text';

import type { ProgressListener } from './backup-format';
import {
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type RecordSet,
  type Row,
  type TableName,
} from './record-set';

// Small enough that serializing one chunk does not drop frames on a slow phone.
const CHUNK_SIZE = 2_000;

/** The columns that are rebuilt from another column, and are therefore absent from a backup. */
export const NORMALIZED_COLUMNS: Partial<Record<TableName, { name: string; source: string }>> = {
  platforms: { name: 'normalizedName', source: 'name' },
  categories: { name: 'normalizedName', source: 'name' },
  earnings: { name: 'normalizedNote', source: 'note' },
  expenses: { name: 'normalizedNote', source: 'note' },
};

export async function countRecords(connection: SqlConnection): Promise<Record<TableName, number>> {
  const subqueries = TABLE_NAMES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`);
  return getSingleRow(connection, `SELECT ${subqueries.join(', ')}`);
}

/** SQLite builds the JSON array off the JavaScript thread, and returns it as one string. */
export async function readTableAsJson(
  connection: SqlConnection,
  table: TableName,
): Promise<string> {
  const members = Object.keys(RECORD_SCHEMAS[table].shape).map((column) =>
    column === 'archived'
      ? `'archived', json(iif(archived, 'true', 'false'))`
      : `'${column}', "${column}"`,
  );
  const { json } = await getSingleRow<{ json: string }>(
    connection,
    `SELECT json_group_array(json_object(${members.join(', ')})) AS json
     FROM (SELECT * FROM ${table} ORDER BY rowid)`,
  );
  return json;
}

export async function replaceAllRecords(
  connection: SqlConnection,
  records: RecordSet,
  onProgress?: ProgressListener,
): Promise<void> {
  onProgress?.(0);
  await runWithoutIndexes(connection, async () => {
    for (const table of [...TABLE_NAMES].reverse()) {
      await connection.execAsync(`DELETE FROM ${table}`);
    }
    await insertRecords(connection, records, onProgress);
  });
}

export async function insertRecords(
  connection: SqlConnection,
  records: Partial<RecordSet>,
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = sumBy(Object.values(records), (rows) => rows.length);
  let insertedCount = 0;
  const completeRecords = {
    ...records,
    platforms: records.platforms?.map(assignColorIndex),
    categories: records.categories?.map(assignColorIndex),
  };
  for (const table of TABLE_NAMES) {
    const rows: Row[] = completeRecords[table] ?? [];
    for (let offset = 0; offset < rows.length; offset += CHUNK_SIZE) {
      const chunk = rows.slice(offset, offset + CHUNK_SIZE);
      await insertRows(connection, table, chunk);
      insertedCount += chunk.length;
      onProgress?.(insertedCount / totalCount);
    }
  }
}

function assignColorIndex(lookup: Row, index: number): Row {
  return { ...lookup, colorIndex: lookup.colorIndex ?? index };
}

/**
 * Binds all rows as one JSON array, since each statement costs three native calls. Converting a
 * tuple to JSONB parses it once instead of once per column.
 */
async function insertRows(connection: SqlConnection, table: TableName, rows: Row[]): Promise<void> {
  const columns = Object.keys(RECORD_SCHEMAS[table].shape);
  const normalizedColumn = NORMALIZED_COLUMNS[table];

  const tuples = rows.map((row) => {
    const sourceText = normalizedColumn && row[normalizedColumn.source];
    const normalizedText = typeof sourceText === 'string' ? normalizeText(sourceText) : null;
    return [...columns.map((column) => row[column]), normalizedText];
  });

  const targetColumns = normalizedColumn ? [...columns, normalizedColumn.name] : columns;
  await connection.runAsync(
    `WITH tuples AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${table} (${quoteColumns(targetColumns)})
     SELECT ${targetColumns.map((_, index) => `value ->> ${index}`).join(', ')} FROM tuples`,
    [JSON.stringify(tuples)],
  );
}

function quoteColumns(columns: readonly string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}
