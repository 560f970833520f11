import type { SqlConnection } from '@/services/sql-connection';
import { normalizeText } from '@/utils/text';

import { RECORD_SCHEMAS, TABLE_NAMES, type RecordSet, type TableName } from './record-set';

// Small enough that serializing one chunk does not drop frames on a slow phone.
const CHUNK_SIZE = 2_000;

type Row = Record<string, string | number | boolean | null>;

/** The columns that are rebuilt from another column, and are therefore absent from a backup. */
export const NORMALIZED_COLUMNS: Partial<Record<TableName, { name: string; source: string }>> = {
  platforms: { name: 'normalizedName', source: 'name' },
  categories: { name: 'normalizedName', source: 'name' },
  earnings: { name: 'normalizedNote', source: 'note' },
  expenses: { name: 'normalizedNote', source: 'note' },
};

/** Calls `onChunkInserted` with the row count of each chunk. */
export async function insertRecords(
  connection: SqlConnection,
  records: Partial<RecordSet>,
  onChunkInserted?: (rowCount: number) => void,
): Promise<void> {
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
      onChunkInserted?.(chunk.length);
    }
  }
}

function assignColorIndex(lookup: Row, index: number): Row {
  return { ...lookup, colorIndex: lookup.colorIndex ?? index };
}

/** Binds all rows as one JSON array, since each statement costs three native calls. */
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
    `INSERT INTO ${table} (${quoteColumns(targetColumns)})
     SELECT ${targetColumns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(tuples)],
  );
}

function quoteColumns(columns: readonly string[]): string {
  return columns.map((column) => `"${column}"`).join(', ');
}
